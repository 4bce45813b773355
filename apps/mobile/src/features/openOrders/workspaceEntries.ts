import { sumDecimals } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";
import { useFloorQuery } from "./queries";
import { useWaiterState } from "./waiterStore";

export const OPEN_ORDERS_TOOLS: Tool[] = [
  {
    labelKey: "openOrders.floor.title",
    labelKeyByIndustry: { hospitality: "openOrders.floor.hospitalityName" },
    icon: "table-chair",
    tone: "green",
    route: "Floor",
    permission: "openOrders.serve"
  },
  {
    labelKey: "openOrders.kitchen.title",
    icon: "chef-hat",
    tone: "green",
    route: "Kitchen",
    permission: "openOrders.prepare"
  },
  {
    labelKey: "openOrders.options.title",
    icon: "tune-variant",
    tone: "orange",
    route: "OptionGroupList",
    permission: "openOrders.manage"
  }
];

export function useOpenOrdersAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { draftItems, pendingPayments } = useWaiterState();
  const [firstItem] = draftItems;
  const [firstPayment] = pendingPayments;
  const unsentCount = new Set(draftItems.map(item => item.orderId)).size;
  return [
    {
      count: pendingPayments.length,
      title: t("openOrders.attention.unconfirmed", { count: pendingPayments.length }),
      subtitle: t("openOrders.attention.unconfirmedHint"),
      icon: "cloud-alert-outline",
      tone: "red",
      onPress: () =>
        firstPayment && navigation.navigate("OpenOrderBill", { orderId: firstPayment.orderId })
    },
    {
      count: unsentCount,
      title: t("openOrders.attention.unsent", { count: unsentCount }),
      subtitle: t("openOrders.attention.unsentHint"),
      icon: "silverware-fork-knife",
      tone: "amber",
      onPress: () => firstItem && navigation.navigate("OpenOrder", { orderId: firstItem.orderId })
    }
  ];
}

export function useOpenOrdersTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatNumber, hasPermission } = useWorkspace();
  const floor = useFloorQuery().data;
  if (!floor || !hasPermission("openOrders.serve")) return [];
  const { tables, orders, todayCoverCount } = floor;
  if (tables.length + orders.length + todayCoverCount === 0) return [];
  const onPress = (): void => navigation.navigate("Floor");
  const occupiedCount = orders.filter(order => order.tableId).length;
  return [
    tables.length > 0
      ? {
          label: t("openOrders.today.occupied"),
          value: t("openOrders.today.ratio", { occupiedCount, tableCount: tables.length }),
          icon: "table-chair",
          tone: "blue",
          onPress
        }
      : {
          label: t("openOrders.today.orders"),
          value: formatNumber(orders.length),
          icon: "glass-mug-variant",
          tone: "blue",
          onPress
        },
    {
      label: t("openOrders.today.covers"),
      value: formatNumber(todayCoverCount),
      icon: "account-multiple-outline",
      tone: "violet",
      onPress
    },
    {
      label: t("openOrders.today.unpaid"),
      value: formatMoney(sumDecimals(orders.map(order => order.unpaidTotal))),
      icon: "receipt-text-outline",
      tone: "green",
      onPress
    },
    {
      label: t("openOrders.today.preparing"),
      value: formatNumber(orders.reduce((sum, order) => sum + order.preparingQty, 0)),
      icon: "pot-steam-outline",
      tone: "amber",
      onPress: hasPermission("openOrders.prepare") ? () => navigation.navigate("Kitchen") : onPress
    }
  ];
}
