import type { Tool } from "../business/workspaceEntries";

export const WEBSITE_TOOLS: Tool[] = [
  {
    labelKey: "website.title",
    icon: "web",
    tone: "violet",
    route: "Website",
    permission: "website.manage"
  }
];
