import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, ProgressBar, Text } from "../../../components/ui";
import { countTasks } from "../projectDisplay";
import type { ProjectSummary } from "../queries";

export function ProjectProgress({ project }: { project: ProjectSummary }): ReactElement {
  const { t } = useTranslation();
  const count = countTasks(project);
  const doneCount = project.taskCounts.done;
  const label = count === 0 ? t("projects.noTasks") : t("projects.progress", { doneCount, count });
  return (
    <Column gap="sm">
      <ProgressBar
        fraction={count === 0 ? 0 : doneCount / count}
        label={t("projects.progressLabel")}
      />
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}
