import type { TaskStatus } from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import { useWorkspace } from "../business/workspace";
import type { ProjectSummary } from "./queries";

export const TASK_STATUS_STYLES: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  todo: { icon: "circle-outline", tone: "amber" },
  doing: { icon: "progress-clock", tone: "blue" },
  done: { icon: "check-circle-outline", tone: "green" }
};

export const LINK_ICON_STYLES = {
  invoice: { icon: "file-document-outline", tone: "green" },
  bill: { icon: "cart-outline", tone: "orange" },
  expense: { icon: "wallet-outline", tone: "blue" }
} as const;

export function countTasks({ taskCounts }: ProjectSummary): number {
  return taskCounts.todo + taskCounts.doing + taskCounts.done;
}

export function useHoursFormatter(): (hours: string) => string {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  return hours => t("projects.time.hoursValue", { hours: formatNumber(hours) });
}
