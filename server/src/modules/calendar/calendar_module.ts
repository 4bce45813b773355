import type { ServerModule } from "../server_module";
import { calendarRoutes } from "./calendar_router";
import { sendDueEventReminders } from "./event_service";

export const calendarModule: ServerModule = {
  routes: calendarRoutes,
  jobHandlers: [
    { name: "sendDueEventReminders", schedule: "* * * * *", run: sendDueEventReminders }
  ]
};
