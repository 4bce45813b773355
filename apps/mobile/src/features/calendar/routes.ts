import type { RouteTable } from "../../navigation/types";
import { CalendarScreen } from "./screens/CalendarScreen";
import { EditEventScreen } from "./screens/EditEventScreen";
import { EventScreen } from "./screens/EventScreen";
import { NewEventScreen } from "./screens/NewEventScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Calendar: undefined;
    NewEvent: { date?: string } | undefined;
    Event: { eventId: string; date?: string };
    EditEvent: { eventId: string };
  }
}

export const calendarRoutes = {
  Calendar: { path: "calendar", component: CalendarScreen, access: "member" },
  NewEvent: { path: "calendar/events/new", component: NewEventScreen, access: "member" },
  Event: { path: "calendar/events/:eventId", component: EventScreen, access: "member" },
  EditEvent: { path: "calendar/events/:eventId/edit", component: EditEventScreen, access: "member" }
} satisfies RouteTable;
