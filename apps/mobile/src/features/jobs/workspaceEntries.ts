import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const JOBS_TOOLS: Tool[] = [];

export function useJobsAttentionItems(): AttentionItem[] {
  return [];
}
