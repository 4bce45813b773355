import axios from "axios";
import type { Connectivity } from "../../platform/connectivity";
import type { ServerClock } from "../serverClock";
import { getProblem, toRequestError } from "./requestError";
import type { ApiClient, HttpMethod, TransportOptions } from "./types";

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest extends TransportOptions {
  method: HttpMethod;
  pathTemplate: string;
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  accessToken?: string;
}

/** Resolves with the response body, or rejects with a RequestError. */
export type SendRequest = (request: ApiRequest) => Promise<unknown>;

export function createTransport(
  apiUrl: string,
  connectivity: Connectivity,
  clock: ServerClock
): SendRequest {
  const http = axios.create({ baseURL: apiUrl, transitional: { clarifyTimeoutError: true } });
  return async ({ method, pathTemplate, path = {}, query, body, accessToken, ...options }) => {
    try {
      const response = await http.request({
        method,
        url: pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
          encodeURIComponent(path[name] ?? "")
        ),
        params: query,
        data: body,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          "Content-Type": body instanceof FormData ? "multipart/form-data" : "application/json"
        },
        signal: options.signal,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        onUploadProgress:
          options.onUploadProgress && (event => options.onUploadProgress?.(event.progress ?? 0))
      });
      clock.recordServerTime(response.headers["x-server-time"]);
      return response.data;
    } catch (error) {
      const requestError = toRequestError(error);
      const problem = getProblem(requestError);
      if (problem?.status === 0 && problem.code !== "CANCELLED") connectivity.checkNow();
      throw requestError;
    }
  };
}

export function createApiClient(sendRequest: SendRequest): ApiClient {
  function bindMethod(
    method: HttpMethod
  ): (pathTemplate: string, options: object) => Promise<unknown> {
    return (pathTemplate, options) => sendRequest({ ...options, method, pathTemplate });
  }
  return {
    get: bindMethod("get"),
    post: bindMethod("post"),
    put: bindMethod("put"),
    patch: bindMethod("patch"),
    delete: bindMethod("delete")
  } as ApiClient;
}
