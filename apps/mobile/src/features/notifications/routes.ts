import type { RouteTable } from "../../navigation/types";
import { NotificationSettingsScreen } from "./screens/NotificationSettingsScreen";
import { NotificationsScreen } from "./screens/NotificationsScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationRoutes = {
  Notifications: { path: "notifications", component: NotificationsScreen },
  NotificationSettings: { path: "settings/notifications", component: NotificationSettingsScreen }
} satisfies RouteTable;
