import type { Tool } from "../business/workspaceEntries";

export const AGREEMENT_TOOLS: Tool[] = [
  {
    labelKey: "agreements.title",
    icon: "file-sign",
    tone: "blue",
    route: "AgreementList",
    permission: "projects.manage"
  }
];
