import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useQueuedSales } from "./saleQueue";

export const POS_TOOLS: Tool[] = [
  {
    labelKey: "pos.toolName",
    icon: "cash-register",
    tone: "green",
    route: "Pos",
    permission: "pos.sell"
  },
  {
    labelKey: "pos.receipts.title",
    icon: "receipt-text-outline",
    tone: "green",
    route: "ReceiptList",
    permission: "pos.sell"
  }
];

export function usePosAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId } = useWorkspace();
  const count = useQueuedSales().filter(item => item.payload.businessId === businessId).length;
  return [
    {
      count,
      title: t("pos.unsyncedSales", { count }),
      subtitle: t("pos.receipt.local"),
      icon: "cloud-upload-outline",
      tone: "blue",
      onPress: () => navigation.navigate("ReceiptList")
    }
  ];
}
