import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const MARKETPLACE_TOOLS: Tool[] = [];

export function useMarketplaceAttentionItems(): AttentionItem[] {
  return [];
}
