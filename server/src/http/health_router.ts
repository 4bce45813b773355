import { Router } from "express";
import type { ServerContext } from "../context";
import { ApiError } from "./api_error";

/** Probes for supervisors and for the app's reachability check. They are not logged or limited. */
export function createHealthRouter(context: ServerContext): Router {
  const router = Router();
  router.get("/health", (_request, response) => {
    response.sendStatus(204);
  });
  router.get("/ready", async (_request, response) => {
    await context.pool.query("SELECT 1").catch(() => {
      throw new ApiError("SERVICE_UNAVAILABLE", "the database did not answer");
    });
    response.sendStatus(204);
  });
  return router;
}
