import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";

export const PROGRESS_BILLING_TOOLS: Tool[] = [];

export function useProgressBillingAttentionItems(): AttentionItem[] {
  return [];
}

export function useProgressBillingTodayFigures(): TodayFigure[] {
  return [];
}
