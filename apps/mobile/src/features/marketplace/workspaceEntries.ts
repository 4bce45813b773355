import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useTradeCountsQuery } from "../orders/queries";

export const MARKETPLACE_TOOLS: Tool[] = [
  {
    labelKey: "marketplace.own.title",
    icon: "tag-outline",
    tone: "green",
    route: "MyListings",
    permission: "marketplace.sell"
  },
  {
    labelKey: "orders.seller.title",
    icon: "package-variant-closed",
    tone: "green",
    route: "SellerOrders",
    permission: "marketplace.sell"
  }
];

export function useMarketplaceAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const {
    placedOrderCount = 0,
    confirmedOrderCount = 0,
    pendingInvoiceCount = 0
  } = useTradeCountsQuery().data ?? {};
  return [
    {
      count: placedOrderCount,
      title: t("orders.attention.placed", { count: placedOrderCount }),
      subtitle: t("orders.attention.placedHint"),
      icon: "package-variant-closed-plus",
      tone: "green",
      onPress: () => navigation.navigate("SellerOrders", { status: "placed" })
    },
    {
      count: confirmedOrderCount,
      title: t("orders.attention.confirmed", { count: confirmedOrderCount }),
      subtitle: t("orders.attention.confirmedHint"),
      icon: "truck-outline",
      tone: "blue",
      onPress: () => navigation.navigate("SellerOrders", { status: "confirmed" })
    },
    {
      count: pendingInvoiceCount,
      title: t("orders.attention.invoices", { count: pendingInvoiceCount }),
      subtitle: t("orders.attention.invoicesHint"),
      icon: "file-download-outline",
      tone: "orange",
      onPress: () => navigation.navigate("IncomingInvoices")
    }
  ];
}
