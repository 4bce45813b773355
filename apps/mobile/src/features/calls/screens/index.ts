export { CallHistoryScreen } from "./CallHistoryScreen";
export { ScheduleMeetingScreen } from "./ScheduleMeetingScreen";
