import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const INTEGRATIONS_TOOLS: Tool[] = [];

export function useIntegrationsAttentionItems(): AttentionItem[] {
  return [];
}
