import { findButton } from "../../support/device";

const inCalendar = { login: "Owner", path: "/calendar" };
const openEvent = page => findButton(page, /^Cheese tasting/).click();

export const captures = [
  { name: "calendar-month", route: "Calendar", ...inCalendar },
  {
    name: "calendar-agenda",
    route: "Calendar",
    login: "Cashier",
    path: "/calendar",
    prepare: page => page.getByText("Agenda").click()
  },
  { name: "calendar-event", route: "Event", ...inCalendar, prepare: openEvent },
  { name: "calendar-event-new", route: "NewEvent", login: "Owner", path: "/calendar/events/new" },
  {
    name: "calendar-event-edit",
    route: "EditEvent",
    ...inCalendar,
    async prepare(page) {
      await openEvent(page);
      await findButton(page, "Edit event").click();
    }
  }
];
