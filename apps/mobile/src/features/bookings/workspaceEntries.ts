import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";

export const BOOKINGS_TOOLS: Tool[] = [];

export function useBookingsAttentionItems(): AttentionItem[] {
  return [];
}

export function useBookingsTodayFigures(): TodayFigure[] {
  return [];
}
