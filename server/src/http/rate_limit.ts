import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { ApiError } from "./api_error";

export interface RateLimit {
  limit: number;
  windowSeconds: number;
}

/** Limits requests by client IP address. */
export function createRateLimiter({ limit, windowSeconds }: RateLimit): RequestHandler {
  return rateLimit({
    limit,
    windowMs: windowSeconds * 1000,
    standardHeaders: true,
    legacyHeaders: false,
    handler(_request, _response, next) {
      next(new ApiError("RATE_LIMITED", `limit is ${limit} requests in ${windowSeconds} seconds`));
    }
  });
}
