export { NotificationSettingsScreen } from "./NotificationSettingsScreen";
export { NotificationsScreen } from "./NotificationsScreen";
