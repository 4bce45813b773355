import type { Tool } from "../business/workspaceEntries";

export const PURCHASE_TOOLS: Tool[] = [
  {
    labelKey: "documents.purchases.title",
    icon: "cart-outline",
    tone: "orange",
    route: "Purchases",
    permission: "purchases.view"
  }
];
