export { CalendarScreen } from "./CalendarScreen";
export { EditEventScreen } from "./EditEventScreen";
export { EventScreen } from "./EventScreen";
export { NewEventScreen } from "./NewEventScreen";
