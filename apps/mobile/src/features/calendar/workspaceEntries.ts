import type { Tool } from "../business/workspaceEntries";

export const CALENDAR_TOOLS: Tool[] = [
  {
    labelKey: "calendar.title",
    icon: "calendar-month-outline",
    tone: "amber",
    route: "Calendar",
    permission: null,
    module: "calendar"
  }
];
