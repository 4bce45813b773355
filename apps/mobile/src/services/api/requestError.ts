import type { ErrorCode } from "@tradehall/shared";
import { isAxiosError } from "axios";
import type { Schemas } from "./types";

export type RequestErrorCode = ErrorCode | "NO_CONNECTION" | "TIMEOUT" | "CANCELLED";

/** The server's problem, or the transport failure that prevented one. Its status is then 0. */
export type RequestProblem = Omit<Schemas["Problem"], "code"> & { code: RequestErrorCode };

export class RequestError extends Error {
  constructor(readonly problem: RequestProblem) {
    super(`${problem.code}: ${problem.detail}`);
  }
}

export function getProblem(error: unknown): RequestProblem | null {
  return error instanceof RequestError ? error.problem : null;
}

export function toRequestError(error: unknown): unknown {
  if (!isAxiosError<Schemas["Problem"]>(error)) return error;
  const { response, message: detail } = error;
  if (response?.data?.code) return new RequestError(response.data);
  // A response without a problem comes from a proxy or a captive portal, not from the server.
  if (response?.status) {
    return new RequestError({
      status: 0,
      code: response.status === 413 ? "BODY_TOO_LARGE" : "SERVICE_UNAVAILABLE",
      detail
    });
  }
  if (error.code === "ETIMEDOUT") return new RequestError({ status: 0, code: "TIMEOUT", detail });
  return new RequestError({
    status: 0,
    code: error.code === "ERR_CANCELED" ? "CANCELLED" : "NO_CONNECTION",
    detail
  });
}
