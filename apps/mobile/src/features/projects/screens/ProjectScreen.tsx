import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, IconButton, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { ProjectOverview } from "../components/ProjectOverview";
import { TaskBoard } from "../components/TaskBoard";
import { TaskList } from "../components/TaskList";
import { TimeList } from "../components/TimeList";
import { useProjectQuery, type Project } from "../queries";

const TABS = ["overview", "tasks", "board", "time"] as const;

function ProjectTabs({
  project,
  onRefresh
}: {
  project: Project;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canManage = useWorkspace().hasPermission("projects.manage");
  const [tab, setTab] = useState<(typeof TABS)[number]>(canManage ? "overview" : "board");
  const projectId = project.id;
  const isGrouped = tab === "overview" || tab === "board";
  const addAction = canManage &&
    project.status === "active" && {
      label: t("projects.tasks.add"),
      requiresConnection: true,
      onPress: () => navigation.navigate("NewTask", { projectId })
    };
  return (
    <Screen
      title={project.name}
      subtitle={project.contactName ?? t("projects.internal")}
      isGrouped={isGrouped}
      actions={
        <>
          {canManage && (
            <IconButton
              icon="pencil-outline"
              label={t("projects.edit")}
              requiresConnection
              onPress={() => navigation.navigate("EditProject", { projectId })}
            />
          )}
          {addAction && <IconButton icon="plus" {...addAction} />}
        </>
      }
    >
      <Chips
        value={tab}
        onChange={setTab}
        isOnGroupedBackground={isGrouped}
        options={TABS.map(value => ({ value, label: t(`projects.tabs.${value}`) }))}
      />
      {tab === "overview" && <ProjectOverview project={project} onRefresh={onRefresh} />}
      {tab === "tasks" && (
        <TaskList
          projectId={projectId}
          emptyState={
            <EmptyState
              icon="format-list-checks"
              title={t("projects.tasks.emptyTitle")}
              message={t("projects.tasks.emptyMessage")}
              action={addAction}
            />
          }
        />
      )}
      {tab === "board" && <TaskBoard project={project} />}
      {tab === "time" && <TimeList project={project} />}
    </Screen>
  );
}

export function ProjectScreen({ route }: ScreenProps<"Project">): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { businessId } = useWorkspace();
  const query = useProjectQuery(route.params.projectId);
  return (
    <QueryScreen title={t("projects.project")} query={query}>
      {project => (
        <ProjectTabs
          project={project}
          onRefresh={() => queryClient.invalidateQueries({ queryKey: [businessId] })}
        />
      )}
    </QueryScreen>
  );
}
