import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const notificationRoutes = {
  Notifications: { path: "notifications", getComponent: () => loadScreens().NotificationsScreen },
  NotificationSettings: {
    path: "settings/notifications",
    getComponent: () => loadScreens().NotificationSettingsScreen
  }
} satisfies RouteTable;
