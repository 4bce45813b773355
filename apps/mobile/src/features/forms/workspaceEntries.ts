import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const FORMS_TOOLS: Tool[] = [];

export function useFormsAttentionItems(): AttentionItem[] {
  return [];
}
