import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";

export const DELIVERY_RUNS_TOOLS: Tool[] = [];

export function useDeliveryRunsAttentionItems(): AttentionItem[] {
  return [];
}

export function useDeliveryRunsTodayFigures(): TodayFigure[] {
  return [];
}
