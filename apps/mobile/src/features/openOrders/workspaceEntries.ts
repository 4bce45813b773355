import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";

export const OPEN_ORDERS_TOOLS: Tool[] = [];

export function useOpenOrdersAttentionItems(): AttentionItem[] {
  return [];
}

export function useOpenOrdersTodayFigures(): TodayFigure[] {
  return [];
}
