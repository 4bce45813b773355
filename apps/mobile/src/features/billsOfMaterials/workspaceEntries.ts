import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { TodayFigure, Tool } from "../business/workspaceEntries";
import { BILL_ICON_STYLE, RECIPE_INDUSTRIES, WORK_ORDER_ICON_STYLE } from "./billDisplay";
import { useProductionSummaryQuery } from "./queries";

export const BILLS_OF_MATERIALS_TOOLS: Tool[] = [
  {
    ...BILL_ICON_STYLE,
    labelKey: "billsOfMaterials.bill.listTitle",
    labelKeyByIndustry: Object.fromEntries(
      RECIPE_INDUSTRIES.map(industry => [industry, "billsOfMaterials.recipe.listTitle"])
    ),
    route: "BillsOfMaterials",
    permission: "billsOfMaterials.manage"
  },
  {
    ...WORK_ORDER_ICON_STYLE,
    labelKey: "billsOfMaterials.workOrders.title",
    route: "WorkOrders",
    permission: "billsOfMaterials.manage"
  }
];

export function useBillsOfMaterialsTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission, formatNumber } = useWorkspace();
  const { data: summary } = useProductionSummaryQuery();
  if (!hasPermission("billsOfMaterials.manage") || !summary?.hasWorkOrders) return [];
  const openPlanned = (): void => navigation.navigate("WorkOrders");
  return [
    {
      ...WORK_ORDER_ICON_STYLE,
      label: t("billsOfMaterials.today.due"),
      value: formatNumber(summary.dueCount),
      onPress: openPlanned
    },
    {
      label: t("billsOfMaterials.today.short"),
      value: formatNumber(summary.shortCount),
      icon: "alert-outline",
      tone: summary.shortCount > 0 ? "red" : "blue",
      onPress: openPlanned
    },
    {
      label: t("billsOfMaterials.today.completed"),
      value: formatNumber(summary.completedTodayCount),
      icon: "check-circle-outline",
      tone: "green",
      onPress: () => navigation.navigate("WorkOrders", { status: "completed" })
    }
  ];
}
