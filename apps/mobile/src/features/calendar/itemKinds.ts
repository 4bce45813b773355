import type { CalendarItemKind } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import { SESSION_ICON_STYLES } from "../attendanceRegisters/sessionDisplay";
import type { Navigation } from "../notifications/notificationKindDefinition";
import type { CalendarItem } from "./queries";

interface ItemKind {
  icon: IconName;
  tone: Tone;
  openItem(navigation: Navigation, item: CalendarItem): void;
}

function openSession(navigation: Navigation, item: CalendarItem): void {
  navigation.navigate("Session", { sessionId: item.subjectId });
}

export const ITEM_KINDS: Record<CalendarItemKind, ItemKind> = {
  event: {
    icon: "calendar-blank-outline",
    tone: "green",
    openItem: (navigation, item) =>
      navigation.navigate("Event", { eventId: item.subjectId, date: item.startDate })
  },
  shift: {
    icon: "clock-outline",
    tone: "amber",
    openItem: navigation => navigation.navigate("MyShifts")
  },
  leave: {
    icon: "beach",
    tone: "orange",
    openItem: (navigation, item) => navigation.navigate("LeaveDetail", { leaveId: item.subjectId })
  },
  meeting: {
    icon: "video-outline",
    tone: "violet",
    openItem: (navigation, item) =>
      navigation.navigate("Conversation", { conversationId: item.subjectId })
  },
  task: {
    icon: "checkbox-marked-circle-outline",
    tone: "blue",
    openItem: (navigation, item) => navigation.navigate("Task", { taskId: item.subjectId })
  },
  lesson: { ...SESSION_ICON_STYLES.lesson, openItem: openSession },
  visit: { ...SESSION_ICON_STYLES.visit, openItem: openSession }
};
