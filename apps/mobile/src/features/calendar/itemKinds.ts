import type { CalendarItemKind } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { Navigation } from "../notifications/notificationKindDefinition";
import type { CalendarItem } from "./queries";

interface ItemKind {
  icon: IconName;
  tone: Tone;
  openItem(navigation: Navigation, item: CalendarItem): void;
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
  }
};
