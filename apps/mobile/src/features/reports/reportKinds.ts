import { COST_REPORT_KINDS, REPORT_KINDS, type ReportKind } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import { useWorkspace } from "../business/workspace";

interface ReportStyle {
  icon: IconName;
  tone: Tone;
  /** What the headline covers: the period, its last day, or today. */
  time: "period" | "endDate" | "today";
  isRiseGood: boolean;
  /** The sections split one total in different ways, so one shows at a time. */
  hasTabs?: boolean;
}

export const REPORT_STYLES: Record<ReportKind, ReportStyle> = {
  sales: { icon: "chart-bar", tone: "green", time: "period", isRiseGood: true, hasTabs: true },
  purchases: {
    icon: "truck-outline",
    tone: "orange",
    time: "period",
    isRiseGood: false,
    hasTabs: true
  },
  inventory: {
    icon: "package-variant-closed",
    tone: "orange",
    time: "today",
    isRiseGood: true,
    hasTabs: true
  },
  expenses: { icon: "receipt-text-outline", tone: "blue", time: "period", isRiseGood: false },
  profitAndLoss: { icon: "trending-up", tone: "green", time: "period", isRiseGood: true },
  balanceSheet: { icon: "scale-balance", tone: "blue", time: "endDate", isRiseGood: true },
  tax: { icon: "percent-outline", tone: "violet", time: "period", isRiseGood: false },
  receivables: { icon: "cash-plus", tone: "amber", time: "endDate", isRiseGood: false },
  payables: { icon: "cash-minus", tone: "amber", time: "endDate", isRiseGood: false },
  labour: { icon: "account-clock-outline", tone: "amber", time: "period", isRiseGood: false }
};

export function usePermittedReportKinds(): ReportKind[] {
  const { hasPermission } = useWorkspace();
  return REPORT_KINDS.filter(kind => {
    if (kind === "labour") return hasPermission("payroll.manage");
    return hasPermission("products.viewCost") || !COST_REPORT_KINDS.includes(kind);
  });
}
