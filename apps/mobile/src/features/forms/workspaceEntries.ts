import type { Tool } from "../business/workspaceEntries";

export const FORMS_TOOLS: Tool[] = [
  {
    labelKey: "forms.title",
    icon: "form-select",
    tone: "violet",
    route: "FormList",
    permission: null,
    module: "forms"
  }
];
