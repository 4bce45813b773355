import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useQueuedCounts } from "../inventory/countQueue";
import { useWorkspaceSummaryQuery } from "../workspace/queries";

export const PRODUCT_TOOLS: Tool[] = [
  {
    labelKey: "products.title",
    icon: "package-variant-closed",
    tone: "orange",
    route: "ProductList",
    permission: "products.view"
  },
  {
    labelKey: "inventory.title",
    icon: "warehouse",
    tone: "orange",
    route: "Stock",
    permission: "inventory.count"
  },
  {
    labelKey: "products.labels.title",
    icon: "barcode",
    tone: "orange",
    route: "ShelfLabels",
    permission: "inventory.count"
  },
  {
    labelKey: "contacts.title",
    icon: "card-account-details-outline",
    tone: "violet",
    route: "ContactList",
    permission: "contacts.view"
  }
];

export function useProductAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useWorkspaceSummaryQuery().data?.lowStockCount ?? 0;
  const refusedCount = useQueuedCounts().filter(item => item.problem).length;
  return [
    {
      count,
      title: t("products.lowStock", { count }),
      subtitle: t("products.lowStockHint"),
      icon: "package-variant",
      tone: "amber",
      onPress: () => navigation.navigate("ProductList", { status: "lowStock" })
    },
    {
      count: refusedCount,
      title: t("inventory.count.refused", { count: refusedCount }),
      subtitle: t("inventory.count.refusedHint"),
      icon: "clipboard-alert-outline",
      tone: "red",
      onPress: () => navigation.navigate("Stock")
    }
  ];
}
