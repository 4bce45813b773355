import type { Tool } from "../business/workspaceEntries";

export const INTEGRATIONS_TOOLS: Tool[] = [
  {
    labelKey: "integrations.title",
    icon: "connection",
    tone: "blue",
    route: "Integrations",
    permission: "integrations.manage"
  }
];
