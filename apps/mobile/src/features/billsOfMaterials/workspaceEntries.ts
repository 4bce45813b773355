import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";

export const BILLS_OF_MATERIALS_TOOLS: Tool[] = [];

export function useBillsOfMaterialsAttentionItems(): AttentionItem[] {
  return [];
}

export function useBillsOfMaterialsTodayFigures(): TodayFigure[] {
  return [];
}
