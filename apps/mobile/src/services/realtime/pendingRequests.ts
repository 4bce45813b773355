import { RequestError } from "../api/requestError";
import type { ServerFrame } from "./types";

const REQUEST_TIMEOUT_MS = 10_000;

export interface PendingRequests {
  addRequest(): { requestId: number; response: Promise<unknown> };
  acknowledgeRequest(frame: ServerFrame): void;
  rejectAll(error: RequestError): void;
}

/** Matches acknowledgements to requests. Calls `onTimeout` when one is overdue. */
export function createPendingRequests(onTimeout: () => void): PendingRequests {
  const settlers = new Map<number | undefined, (error: Error | null, payload?: unknown) => void>();
  let lastRequestId = 0;

  return {
    addRequest() {
      const requestId = ++lastRequestId;
      const response = new Promise((resolve, reject) => {
        const timer = setTimeout(onTimeout, REQUEST_TIMEOUT_MS);
        settlers.set(requestId, (error, payload) => {
          clearTimeout(timer);
          settlers.delete(requestId);
          if (error) reject(error);
          else resolve(payload);
        });
      });
      return { requestId, response };
    },
    acknowledgeRequest({ requestId, problem, payload }) {
      settlers.get(requestId)?.(problem ? new RequestError(problem) : null, payload);
    },
    rejectAll: error => settlers.forEach(settle => settle(error))
  };
}
