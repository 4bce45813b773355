import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Calendar: undefined;
    NewEvent: { date?: string } | undefined;
    Event: { eventId: string; date?: string };
    EditEvent: { eventId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const calendarRoutes = {
  Calendar: {
    path: "calendar",
    getComponent: () => loadScreens().CalendarScreen,
    access: "member"
  },
  NewEvent: {
    path: "calendar/events/new",
    getComponent: () => loadScreens().NewEventScreen,
    access: "member"
  },
  Event: {
    path: "calendar/events/:eventId",
    getComponent: () => loadScreens().EventScreen,
    access: "member"
  },
  EditEvent: {
    path: "calendar/events/:eventId/edit",
    getComponent: () => loadScreens().EditEventScreen,
    access: "member"
  }
} satisfies RouteTable;
