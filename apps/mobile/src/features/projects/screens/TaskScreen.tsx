import { TASK_STATUSES } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Chips,
  Column,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { DueBadge } from "../components/DueBadge";
import { TaskComments } from "../components/TaskComments";
import { TaskFiles } from "../components/TaskFiles";
import { useCanChangeTask } from "../useCanChangeTask";
import { TASK_STATUS_STYLES, useHoursFormatter } from "../projectDisplay";
import { useTaskQuery, useRemoveTask, useSetTaskStatus, type Task } from "../taskQueries";

function TaskSummaryCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const canChange = useCanChangeTask(task);
  const setStatus = useSetTaskStatus();
  return (
    <Card>
      <Row gap="md">
        <IconTile {...TASK_STATUS_STYLES[task.status]} size={52} />
        <Column isFlexible gap="xs" align="flex-start">
          <Text variant="screenTitle" role="heading">
            {task.title}
          </Text>
          <DueBadge task={task} />
        </Column>
      </Row>
      {task.description !== "" && <Text selectable>{task.description}</Text>}
      {canChange ? (
        <Chips
          layout="inline"
          value={setStatus.isPending ? setStatus.variables.status : task.status}
          onChange={status =>
            setStatus.mutate({ taskId: task.id, status }, { onError: showErrorToast })
          }
          options={TASK_STATUSES.map(value => ({
            value,
            label: t(`projects.tasks.statuses.${value}`)
          }))}
        />
      ) : (
        <ValueRow
          label={t("projects.fields.status")}
          value={t(`projects.tasks.statuses.${task.status}`)}
        />
      )}
    </Card>
  );
}

function TaskDetails({ task, onRefresh }: { task: Task; onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const runConfirmed = useConfirmedAction();
  const formatHours = useHoursFormatter();
  const canManage = useWorkspace().hasPermission("projects.manage");
  const removeTask = useRemoveTask(task.id);
  const isProjectActive = task.projectStatus === "active";
  const { id: taskId, projectId } = task;

  function confirmRemoval(): Promise<void> {
    return runConfirmed({
      title: t("projects.deleteTitle", { name: task.title }),
      message: t("projects.tasks.deleteMessage"),
      confirmLabel: t("projects.delete"),
      run: () => removeTask.mutateAsync().then(goBack)
    });
  }

  return (
    <Screen
      title={t("projects.tasks.task")}
      isGrouped
      actions={
        canManage &&
        isProjectActive && (
          <IconButton
            icon="pencil-outline"
            label={t("projects.tasks.edit")}
            requiresConnection
            onPress={() => navigation.navigate("EditTask", { taskId })}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <TaskSummaryCard task={task} />
        <RowGroup>
          <ListRow
            title={task.projectName}
            subtitle={t("projects.project")}
            leading={<IconTile icon="briefcase-outline" tone="blue" />}
            onPress={() => navigation.navigate("Project", { projectId })}
          />
          <ListRow
            title={task.assigneeName ?? t("projects.tasks.unassigned")}
            subtitle={t("projects.fields.assignee")}
            leading={<IconTile icon="account-outline" tone="violet" />}
          />
          <ListRow
            title={formatHours(task.loggedHours)}
            subtitle={t("projects.time.logged")}
            leading={<IconTile icon="timer-outline" tone="amber" />}
          />
        </RowGroup>
        <TaskFiles task={task} />
        <TaskComments task={task} />
        {canManage && Number(task.loggedHours) === 0 && (
          <Button
            label={t("projects.tasks.delete")}
            variant="danger"
            requiresConnection
            onPress={confirmRemoval}
          />
        )}
      </ScrollContent>
      {isProjectActive && (
        <ScreenFooter>
          <Button
            label={t("projects.time.log")}
            icon="timer-outline"
            requiresConnection
            onPress={() => navigation.navigate("LogTime", { taskId })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function TaskScreen({ route }: ScreenProps<"Task">): ReactElement {
  const { t } = useTranslation();
  const query = useTaskQuery(route.params.taskId);
  return (
    <QueryScreen title={t("projects.tasks.task")} query={query}>
      {task => <TaskDetails task={task} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
