import type { Route } from "../http/route";
import type { JobHandler } from "../jobs/job";
import type { ClientEvent, PresenceListener, ServerEvent } from "../websocket/events";

/** What a module contributes to the running server. */
export interface ServerModule {
  routes: Route[];
  jobHandlers?: JobHandler[];
  clientEvents?: ClientEvent[];
  serverEvents?: ServerEvent[];
  onPresenceChange?: PresenceListener;
}
