import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { joinDetails } from "../../documents/documentDisplay";
import { TASK_STATUS_STYLES } from "../projectDisplay";
import type { TaskSummary } from "../taskQueries";
import { DueBadge } from "./DueBadge";

interface TaskRowProps {
  task: TaskSummary;
  /** Names the assignee instead of the project, where the project is already shown. */
  isProjectHidden?: boolean;
}

export function TaskRow({ task, isProjectHidden }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails([
        t(`projects.tasks.statuses.${task.status}`),
        isProjectHidden ? (task.assigneeName ?? t("projects.tasks.unassigned")) : task.projectName
      ])}
      leading={<IconTile {...TASK_STATUS_STYLES[task.status]} />}
      trailing={<DueBadge task={task} />}
      onPress={() => navigation.navigate("Task", { taskId: task.id })}
    />
  );
}
