import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import type { AttentionItem, Tool } from "../business/workspaceEntries";
import { useWorkspaceSummaryQuery } from "../workspace/queries";

export const PRODUCT_TOOLS: Tool[] = [
  {
    labelKey: "products.title",
    icon: "package-variant-closed",
    tone: "orange",
    route: "ProductList",
    permission: "products.view"
  }
];

export function useProductAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useWorkspaceSummaryQuery().data?.lowStockCount ?? 0;
  return [
    {
      count,
      title: t("products.lowStock", { count }),
      subtitle: t("products.lowStockHint"),
      icon: "package-variant",
      tone: "amber",
      onPress: () => navigation.navigate("ProductList")
    }
  ];
}
