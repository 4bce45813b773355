import type { ServerModule } from "../server_module";
import { notificationRoutes } from "./notification_router";

export const notificationsModule: ServerModule = { routes: notificationRoutes };
