import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { TodayFigure } from "../business/workspaceEntries";
import { useAwaitedOrdersQuery } from "../purchases/queries";
import { useStockSummaryQuery } from "./queries";

export function useRetailTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, hasPermission, formatNumber } = useWorkspace();
  const isShown =
    ["retail", "wholesale"].includes(business.industry) && hasPermission("inventory.count");
  const showsOrders = isShown && hasPermission("purchases.view");
  const { data: stock } = useStockSummaryQuery(isShown);
  const { data: orders } = useAwaitedOrdersQuery(showsOrders);
  if (!isShown || !stock?.productCount) return [];

  const stockFigures: TodayFigure[] = [
    {
      label: t("inventory.today.low"),
      value: formatNumber(stock.lowStockCount),
      icon: "package-variant",
      tone: "amber",
      onPress: () => navigation.navigate("ProductList", { status: "lowStock" })
    },
    {
      label: t("inventory.today.soldOut"),
      value: formatNumber(stock.soldOutCount),
      icon: "package-variant-remove",
      tone: "red",
      onPress: () => navigation.navigate("Stock")
    }
  ];
  if (!showsOrders || !orders) return stockFigures;
  const openOrders = (): void => navigation.navigate("Purchases", { state: "awaited" });
  return [
    ...stockFigures,
    {
      label: t("inventory.today.awaited"),
      value: formatNumber(orders.awaitedCount),
      icon: "cart-outline",
      tone: "orange",
      onPress: openOrders
    },
    {
      label: t("inventory.today.due"),
      value: formatNumber(orders.dueCount),
      icon: "truck-outline",
      tone: "blue",
      onPress: openOrders
    }
  ];
}
