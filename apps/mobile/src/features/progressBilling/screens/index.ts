export { BillProgressScreen } from "./BillProgressScreen";
export { EditScheduleScreen } from "./EditScheduleScreen";
export { ReleaseRetentionScreen } from "./ReleaseRetentionScreen";
export { ScheduleListScreen } from "./ScheduleListScreen";
export { ScheduleScreen } from "./ScheduleScreen";
