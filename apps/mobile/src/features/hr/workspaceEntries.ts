import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const HR_TOOLS: Tool[] = [];

export function useHrAttentionItems(): AttentionItem[] {
  return [];
}
