import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useToday } from "../../business/useToday";
import type { TaskSummary } from "../taskQueries";

/** Shows nothing for a finished task, or one without a due date. */
export function DueBadge({
  task: { dueDate, status }
}: {
  task: TaskSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useWorkspace();
  const today = useToday();
  if (!dueDate || status === "done") return null;
  if (dueDate === today) return <StatusBadge label={t("projects.tasks.dueToday")} tone="amber" />;
  const date = formatDay(dueDate);
  return dueDate < today ? (
    <StatusBadge label={t("projects.tasks.overdue", { date })} tone="red" />
  ) : (
    <StatusBadge label={t("projects.tasks.dueOn", { date })} tone="blue" />
  );
}
