import type { Tool } from "../business/workspaceEntries";

export const SOURCING_TOOLS: Tool[] = [
  {
    labelKey: "sourcing.title",
    icon: "clipboard-search-outline",
    tone: "orange",
    route: "SourcingRequests",
    permission: "purchases.manage"
  }
];
