import type { ErrorRequestHandler } from "express";
import { ApiError } from "./api_error";

function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  // Express and its body parser throw errors that carry a 4xx status.
  if (!(error instanceof Error && "status" in error && typeof error.status === "number"))
    return null;
  if (error.status === 413) {
    return new ApiError(
      "BODY_TOO_LARGE",
      `request body exceeds ${"limit" in error ? `${error.limit} bytes` : "its limit"}`
    );
  }
  return error.status < 500 ? new ApiError("MALFORMED_REQUEST", error.message) : null;
}

export const handleError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const apiError = toApiError(error);
  // pino-http logs response.err with the request's completion entry.
  if (!apiError) response.err = error;
  const { problem } =
    apiError ?? new ApiError("INTERNAL_ERROR", `requestId ${String(request.id)} failed`);
  response.status(problem.status).type("application/problem+json").json(problem);
};
