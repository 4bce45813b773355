import type { Tool } from "../business/workspaceEntries";

export const FINANCE_TOOLS: Tool[] = [];
