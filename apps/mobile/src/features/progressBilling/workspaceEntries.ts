import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { TodayFigure, Tool } from "../business/workspaceEntries";
import { useBillingTotalsQuery } from "./queries";
import { SCHEDULE_ICON_STYLE } from "./scheduleDisplay";

export const PROGRESS_BILLING_TOOLS: Tool[] = [
  {
    ...SCHEDULE_ICON_STYLE,
    labelKey: "progressBilling.title",
    route: "BillingSchedules",
    permission: "progressBilling.manage"
  }
];

const FIGURE_STYLES = [
  { field: "unbilledAmount", ...SCHEDULE_ICON_STYLE },
  { field: "heldAmount", icon: "lock-clock", tone: "amber" },
  { field: "openAmount", icon: "cash-clock", tone: "green" }
] as const;

export function useProgressBillingTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission, formatRoundMoney } = useWorkspace();
  const { data: totals } = useBillingTotalsQuery();
  if (!hasPermission("progressBilling.manage") || !totals?.scheduleCount) return [];
  return FIGURE_STYLES.map(({ field, icon, tone }) => ({
    icon,
    tone,
    label: t(`progressBilling.${field}`),
    value: formatRoundMoney(totals[field]),
    onPress: () => navigation.navigate("BillingSchedules")
  }));
}
