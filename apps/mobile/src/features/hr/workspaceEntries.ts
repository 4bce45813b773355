import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useApi } from "../../services/account";
import { useWorkspace } from "../business/workspace";
import type { AttentionItem, Tool } from "../business/workspaceEntries";

const OWN_TOOL = { tone: "amber", permission: null, module: "hr" } as const;
const MANAGER_TOOL = { tone: "amber", permission: "hr.manage" } as const;

export const HR_TOOLS: Tool[] = [
  { ...OWN_TOOL, labelKey: "hr.clock.title", icon: "clock-outline", route: "TimeClock" },
  {
    ...OWN_TOOL,
    labelKey: "hr.myShifts.title",
    icon: "calendar-account-outline",
    route: "MyShifts"
  },
  { ...OWN_TOOL, labelKey: "hr.leave.title", icon: "beach", route: "LeaveList" },
  { ...MANAGER_TOOL, labelKey: "hr.rota.title", icon: "calendar-week-outline", route: "Rota" },
  {
    ...MANAGER_TOOL,
    labelKey: "hr.timesheets.title",
    icon: "clipboard-clock-outline",
    route: "Timesheets"
  },
  {
    labelKey: "payroll.title",
    icon: "cash-multiple",
    tone: "amber",
    route: "PayrollRunList",
    permission: "payroll.manage"
  },
  {
    ...OWN_TOOL,
    labelKey: "payroll.payslips.title",
    icon: "file-account-outline",
    route: "Payslips",
    module: "payroll"
  }
];

export function useHrAttentionItems(): AttentionItem[] {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useStackNavigation();
  const { businessId, hasPermission } = useWorkspace();
  const canManage = hasPermission("hr.manage");
  const { data } = useQuery({
    queryKey: [businessId, "hrSummary"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/hr-summary", { path: { businessId }, signal }),
    enabled: canManage
  });
  if (!canManage || !data) return [];
  return [
    {
      count: data.pendingLeaveCount,
      title: t("hr.attention.leave", { count: data.pendingLeaveCount }),
      subtitle: t("hr.attention.leaveHint"),
      icon: "beach",
      tone: "amber",
      onPress: () => navigation.navigate("LeaveList", { scope: "requested" })
    },
    {
      count: data.flaggedRecordCount,
      title: t("hr.attention.flagged", { count: data.flaggedRecordCount }),
      subtitle: t("hr.attention.flaggedHint"),
      icon: "clock-alert-outline",
      tone: "red",
      onPress: () => navigation.navigate("Timesheets")
    }
  ];
}
