import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { usePendingReviewCount } from "./reviewQueries";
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
  },
  {
    labelKey: "pos.shifts.title",
    icon: "cash-clock",
    tone: "green",
    route: "ShiftList",
    permission: "pos.sell"
  }
];

export function usePosAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queuedSales = useQueuedSales();
  const reviewCount = usePendingReviewCount();
  const refusedCount = queuedSales.filter(item => item.problem).length;
  const waitingCount = queuedSales.length - refusedCount;
  return [
    {
      count: refusedCount,
      title: t("pos.sync.refusedSales", { count: refusedCount }),
      subtitle: t("pos.sync.seeWhy"),
      icon: "cloud-alert-outline",
      tone: "red",
      onPress: () => navigation.navigate("Sync")
    },
    {
      count: waitingCount,
      title: t("pos.unsyncedSales", { count: waitingCount }),
      subtitle: t("pos.receipt.local"),
      icon: "cloud-upload-outline",
      tone: "blue",
      onPress: () => navigation.navigate("Sync")
    },
    {
      count: reviewCount,
      title: t("pos.review.pending", { count: reviewCount }),
      subtitle: t("pos.review.hint"),
      icon: "flag-outline",
      tone: "amber",
      onPress: () => navigation.navigate("SaleReviewList")
    }
  ];
}
