import { MAX_JSON_BODY_BYTES } from "@tradehall/shared";
import express, { type Express } from "express";
import helmet from "helmet";
import type { ServerContext } from "./context";
import { ApiError } from "./http/api_error";
import { handleError } from "./http/error_handler";
import { createHealthRouter } from "./http/health_router";
import { createRateLimiters } from "./http/rate_limit";
import { createRequestLogger } from "./http/request_logger";
import { createApiRouter } from "./http/api_router";
import { ROUTES } from "./modules";

export function createApiServer(context: ServerContext): Express {
  const app = express();
  app.set("trust proxy", context.config.TRUSTED_PROXY_COUNT);
  app.set("etag", false);

  app.use(helmet());
  app.use((_request, response, next) => {
    // Devices stamp sales with their own clock plus its offset from X-Server-Time.
    response.set({
      "Cache-Control": "no-store",
      "X-Server-Time": context.clock.getNow().toISOString()
    });
    next();
  });
  app.use(createHealthRouter(context));
  app.use(createRequestLogger(context.logger));
  app.use(
    createRateLimiters(context, "all", {
      limit: context.config.REQUESTS_PER_IP_PER_MINUTE,
      windowSeconds: 60
    })
  );
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createApiRouter(context, ROUTES));
  app.use(request => {
    throw new ApiError("NOT_FOUND", `no route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
