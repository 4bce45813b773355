import type { RequestHandler } from "express";
import { rateLimit, type Options } from "express-rate-limit";
import { RedisStore, type RedisReply } from "rate-limit-redis";
import type { ServerContext } from "../context";
import { ApiError } from "./api_error";

export interface RateLimit {
  limit: number;
  windowSeconds: number;
}

/**
 * Limits requests by client IP address. Instances share the count under `name` through Redis, and
 * each keeps its own too, so that a limit still holds while Redis is unreachable.
 */
export function createRateLimiters(
  { redis, logger }: ServerContext,
  name: string,
  { limit, windowSeconds }: RateLimit
): RequestHandler[] {
  const options: Partial<Options> = {
    limit,
    windowMs: windowSeconds * 1000,
    standardHeaders: true,
    legacyHeaders: false,
    handler(_request, _response, next) {
      next(new ApiError("RATE_LIMITED", `limit is ${limit} requests in ${windowSeconds} seconds`));
    }
  };
  if (!redis) return [rateLimit(options)];

  const store = new RedisStore({
    prefix: `tradehall:rateLimit:${name}:`,
    sendCommand: (command = "", ...values) => redis.call(command, values) as Promise<RedisReply>
  });
  // The Redis client logs an outage once, instead of once for each request.
  const logStoreError = (error: unknown): void =>
    logger.debug({ err: error }, "rate limit store failed");
  const sharedLimiter = rateLimit({
    ...options,
    store,
    passOnStoreError: true,
    logger: { error: logStoreError, warn: logStoreError }
  });
  return [rateLimit(options), sharedLimiter];
}
