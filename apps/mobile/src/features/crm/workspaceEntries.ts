import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const CRM_TOOLS: Tool[] = [];

export function useCrmAttentionItems(): AttentionItem[] {
  return [];
}
