import type { Tool } from "../business/workspaceEntries";

export const PURCHASE_TOOLS: Tool[] = [];
