import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

function openCalendar(navigation: Navigation): void {
  navigation.navigate("Calendar");
}

function openEvent(navigation: Navigation, eventId: string): void {
  navigation.navigate("Event", { eventId });
}

export const CALENDAR_NOTIFICATIONS = {
  eventInvited: {
    icon: "calendar-plus-outline",
    tone: "green",
    requiresMembership: true,
    openSubject: openEvent
  },
  eventMoved: {
    icon: "calendar-edit-outline",
    tone: "blue",
    requiresMembership: true,
    openSubject: openCalendar
  },
  eventCancelled: {
    icon: "calendar-remove-outline",
    tone: "red",
    requiresMembership: true,
    openSubject: openCalendar
  },
  eventReminder: {
    icon: "bell-ring-outline",
    tone: "amber",
    requiresMembership: true,
    openSubject: openCalendar
  }
} satisfies NotificationKindTable;
