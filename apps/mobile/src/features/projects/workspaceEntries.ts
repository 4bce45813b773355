import type { AttentionItem, Tool } from "../business/workspaceEntries";

export const PROJECTS_TOOLS: Tool[] = [];

export function useProjectsAttentionItems(): AttentionItem[] {
  return [];
}
