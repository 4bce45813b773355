import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../../components/ui";
import { TaskList } from "../components/TaskList";

export function MyTasksScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("projects.tasks.mine")}>
      <TaskList
        emptyState={
          <EmptyState
            icon="check-all"
            title={t("projects.tasks.mineEmptyTitle")}
            message={t("projects.tasks.mineEmptyMessage")}
          />
        }
      />
    </Screen>
  );
}
