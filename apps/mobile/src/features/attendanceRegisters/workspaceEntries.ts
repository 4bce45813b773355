import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";

export const ATTENDANCE_REGISTERS_TOOLS: Tool[] = [];

export function useAttendanceRegistersAttentionItems(): AttentionItem[] {
  return [];
}

export function useAttendanceRegistersTodayFigures(): TodayFigure[] {
  return [];
}
