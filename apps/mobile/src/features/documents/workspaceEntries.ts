import type { Tool } from "../business/workspaceEntries";

export const DOCUMENT_TOOLS: Tool[] = [];
