import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/hooks";
import { useWorkspace } from "../business/workspace";
import type { TodayFigure, Tool } from "../business/workspaceEntries";
import { SESSION_ICON_STYLES, useSessionTerms } from "./sessionDisplay";
import { useSessionFigures } from "./sessionQueries";

export const ATTENDANCE_REGISTERS_TOOLS: Tool[] = [
  {
    labelKey: "attendanceRegisters.terms.mixed.schedule",
    labelKeyByIndustry: {
      education: "attendanceRegisters.terms.lesson.schedule",
      care: "attendanceRegisters.terms.visit.schedule"
    },
    icon: "clipboard-check-outline",
    tone: "violet",
    route: "Schedule",
    permission: null,
    module: "attendanceRegisters"
  },
  {
    ...SESSION_ICON_STYLES.lesson,
    labelKey: "attendanceRegisters.class.plural",
    secondaryIndustries: ["care"],
    route: "ClassList",
    permission: "attendanceRegisters.manage"
  },
  {
    labelKey: "attendanceRegisters.terms.mixed.fees",
    labelKeyByIndustry: { care: "attendanceRegisters.terms.visit.fees" },
    icon: "cash-clock",
    tone: "blue",
    route: "Fees",
    permission: "attendanceRegisters.manage"
  }
];

export function useAttendanceRegistersTodayFigures(): TodayFigure[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatNumber, formatRoundMoney } = useWorkspace();
  const terms = useSessionTerms();
  const figures = useSessionFigures();
  if (!figures?.hasSessions) return [];
  const openSchedule = (): void => navigation.navigate("Schedule");
  const sessionFigures: TodayFigure[] = [
    {
      ...SESSION_ICON_STYLES[terms === "visit" ? "visit" : "lesson"],
      label: t(`attendanceRegisters.terms.${terms}.today`),
      value: formatNumber(figures.todayCount),
      onPress: openSchedule
    },
    {
      label: t(`attendanceRegisters.terms.${terms}.completed`),
      value: formatNumber(figures.completedCount),
      icon: "check-circle-outline",
      tone: "green",
      onPress: openSchedule
    },
    {
      label: t(`attendanceRegisters.terms.${terms}.overdue`),
      value: formatNumber(figures.overdueCount),
      icon: "clock-alert-outline",
      tone: "amber",
      onPress: () => navigation.navigate("OverdueSessions")
    }
  ];
  if (figures.unbilledAmount === null) return sessionFigures;
  return [
    ...sessionFigures,
    {
      label: t("attendanceRegisters.fees.today"),
      value: formatRoundMoney(figures.unbilledAmount),
      icon: "cash-clock",
      tone: "blue",
      onPress: () => navigation.navigate("Fees")
    }
  ];
}
