import type { Permission } from "@tradehall/shared";
import type { ParseKeys } from "i18next";
import type { IconName } from "../../components/ui";
import type { PlainRouteName } from "../../navigation/types";
import type { Tone } from "../../styles/theme";

export interface Tool {
  labelKey: ParseKeys;
  icon: IconName;
  tone: Tone;
  route: PlainRouteName;
  /** The tile shows only with this permission, while its module is active. */
  permission: Permission;
}

export const TOOLS: Tool[] = [
  {
    labelKey: "workspace.toolNames.pos",
    icon: "cash-register",
    tone: "green",
    route: "Pos",
    permission: "pos.sell"
  },
  {
    labelKey: "workspace.toolNames.receipts",
    icon: "receipt-text-outline",
    tone: "green",
    route: "ReceiptList",
    permission: "pos.sell"
  },
  {
    labelKey: "workspace.toolNames.products",
    icon: "package-variant-closed",
    tone: "orange",
    route: "ProductList",
    permission: "products.view"
  }
];
