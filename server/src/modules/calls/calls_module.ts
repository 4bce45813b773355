import type { ServerModule } from "../server_module";
import { callServerEvents } from "./call_events";
import { callJobHandlers } from "./call_jobs";
import { callClientEvents, callRoutes } from "./call_router";
import { meetingRoutes } from "./meeting_router";
import { meetingReminderHandler } from "./meeting_service";

export const callsModule: ServerModule = {
  routes: [...callRoutes, ...meetingRoutes],
  jobHandlers: [...callJobHandlers, meetingReminderHandler],
  clientEvents: callClientEvents,
  serverEvents: callServerEvents
};
