import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const SOURCING_TOOLS: Tool[] = [];

export function useSourcingAttentionItems(): AttentionItem[] {
  return [];
}
