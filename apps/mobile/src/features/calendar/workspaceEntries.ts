import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const CALENDAR_TOOLS: Tool[] = [];

export function useCalendarAttentionItems(): AttentionItem[] {
  return [];
}
