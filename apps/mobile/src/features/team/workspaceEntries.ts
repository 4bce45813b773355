import type { Tool } from "../business/workspaceEntries";

export const TEAM_TOOLS: Tool[] = [
  {
    labelKey: "team.title",
    icon: "account-group-outline",
    tone: "amber",
    route: "Team",
    permission: "team.view"
  },
  {
    labelKey: "team.activity.title",
    icon: "history",
    tone: "amber",
    route: "Activity",
    permission: "business.viewActivity"
  },
  {
    labelKey: "settings.title",
    icon: "cog-outline",
    tone: "blue",
    route: "BusinessSettings",
    permission: null
  }
];
