export { ClassListScreen } from "./ClassListScreen";
export { EditClassScreen, NewClassScreen } from "./ClassFormScreens";
export { ClassScreen } from "./ClassScreen";
export { EnrolPupilScreen } from "./EnrolPupilScreen";
export { FeesScreen } from "./FeesScreen";
export { OverdueSessionsScreen, ScheduleScreen } from "./ScheduleScreen";
export { SessionScreen } from "./SessionScreen";
export { MoveVisitScreen, NewVisitScreen } from "./VisitFormScreens";
