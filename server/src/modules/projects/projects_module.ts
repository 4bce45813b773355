import type { ServerModule } from "../server_module";
import { libraryRoutes } from "./library_router";
import { projectRoutes } from "./project_router";
import { sendDueTaskReminders } from "./task_notifications";
import { taskRoutes } from "./task_router";

export const projectsModule: ServerModule = {
  routes: [...projectRoutes, ...taskRoutes, ...libraryRoutes],
  jobHandlers: [
    { name: "sendDueTaskReminders", schedule: "*/5 * * * *", run: sendDueTaskReminders }
  ]
};
