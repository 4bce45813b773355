import type { Route } from "../http/route";
import type { JobHandler } from "../jobs/job";

/** What a module contributes to the running server. */
export interface ServerModule {
  routes: Route[];
  jobHandlers?: JobHandler[];
}
