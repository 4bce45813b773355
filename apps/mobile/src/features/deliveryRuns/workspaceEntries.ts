import { DELIVERY_STOP_STATUSES } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, TodayFigure, Tool } from "../business/workspaceEntries";
import { useDeliveryOverview } from "./queries";
import { RUN_STATUS_STYLES, STOP_STATUS_STYLES } from "./runDisplay";

export const DELIVERY_RUNS_TOOLS: Tool[] = [
  {
    labelKey: "deliveryRuns.title",
    labelKeyByIndustry: { logistics: "deliveryRuns.logisticsName" },
    icon: "map-marker-path",
    tone: "green",
    route: "DeliveryRunList",
    permission: "deliveryRuns.manage"
  },
  {
    labelKey: "deliveryRuns.myTitle",
    icon: "truck-fast-outline",
    tone: "green",
    route: "MyDeliveries",
    permission: null,
    module: "deliveryRuns"
  }
];

export function useDeliveryRunsAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useDeliveryOverview()?.retryCount ?? 0;
  return [
    {
      count,
      title: t("deliveryRuns.attention.retry", { count }),
      subtitle: t("deliveryRuns.attention.retryHint"),
      icon: "truck-alert-outline",
      tone: "red",
      onPress: () => navigation.navigate("NewDeliveryRun")
    }
  ];
}

export function useDeliveryRunsTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber, hasPermission } = useWorkspace();
  const overview = useDeliveryOverview();
  const canPlan = hasPermission("deliveryRuns.manage");
  if (!overview?.runCount) return [];
  return [
    {
      label: t("deliveryRuns.today.runs", { count: overview.runCount }),
      count: overview.runCount,
      ...RUN_STATUS_STYLES.active
    },
    ...DELIVERY_STOP_STATUSES.map(status => ({
      label: t(`deliveryRuns.today.${status}`),
      count: overview[`${status}Count`],
      ...STOP_STATUS_STYLES[status]
    }))
  ].map(({ count, ...figure }) => ({
    ...figure,
    value: formatNumber(count),
    onPress: () => navigation.navigate(canPlan ? "DeliveryRunList" : "MyDeliveries")
  }));
}
