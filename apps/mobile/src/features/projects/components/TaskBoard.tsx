import { TASK_STATUSES, type TaskStatus } from "@tradehall/shared";
import { FlashList } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import {
  ActionSheet,
  Column,
  Icon,
  ListSkeleton,
  QueryContent,
  Row,
  Text,
  useFeedback,
  useRefreshControl
} from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { TaskCard } from "./TaskCard";
import { TASK_STATUS_STYLES } from "../projectDisplay";
import type { Project } from "../queries";
import { useTasksQuery, useSetTaskStatus, type TaskSummary } from "../taskQueries";

const MAX_COLUMN_WIDTH = 320;
const COLUMN_WIDTH_FRACTION = 0.76;

interface TaskColumnProps {
  project: Project;
  status: TaskStatus;
  width: number;
  onOpenMenu(task: TaskSummary): void;
}

function TaskColumn({ project, status, width, onOpenMenu }: TaskColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useTasksQuery({ projectId: project.id, status });
  const refreshControl = useRefreshControl(query.refetch);
  const title = t(`projects.tasks.statuses.${status}`);
  const { icon, tone } = TASK_STATUS_STYLES[status];
  return (
    <Column role="region" aria-label={title} style={{ width }}>
      <Row gap="sm" style={styles.heading}>
        <Icon name={icon} tone={tone} size={20} />
        <Text variant="rowTitle" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{project.taskCounts[status]}</Text>
      </Row>
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {tasks => (
          <FlashList
            data={tasks}
            keyExtractor={task => task.id}
            renderItem={({ item }) => <TaskCard task={item} onOpenMenu={() => onOpenMenu(item)} />}
            ListEmptyComponent={
              <Text
                variant="secondary"
                align="center"
                style={[styles.empty, { borderColor: colors.separator }]}
              >
                {t(`projects.tasks.emptyColumns.${status}`)}
              </Text>
            }
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() =>
              query.hasNextPage && !query.isFetching && void query.fetchNextPage()
            }
          />
        )}
      </QueryContent>
    </Column>
  );
}

export function TaskBoard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const setStatus = useSetTaskStatus();
  const scrollViewRef = useRef<ScrollView>(null);
  const [menuTask, setMenuTask] = useState<TaskSummary | null>(null);
  const width = Math.min(useWindowDimensions().width * COLUMN_WIDTH_FRACTION, MAX_COLUMN_WIDTH);
  const columnStride = width + spacing.md;

  function moveTask(taskId: string, status: TaskStatus): void {
    setStatus.mutate(
      { taskId, status },
      {
        onSuccess: () =>
          scrollViewRef.current?.scrollTo({ x: TASK_STATUSES.indexOf(status) * columnStride }),
        onError: showErrorToast
      }
    );
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        {TASK_STATUSES.map(status => (
          <TaskColumn
            key={status}
            project={project}
            status={status}
            width={width}
            onOpenMenu={setMenuTask}
          />
        ))}
      </ScrollView>
      {menuTask && (
        <ActionSheet
          title={menuTask.title}
          onClose={() => setMenuTask(null)}
          actions={TASK_STATUSES.filter(status => status !== menuTask.status).map(status => ({
            ...TASK_STATUS_STYLES[status],
            label: t("projects.tasks.moveTo", { status: t(`projects.tasks.statuses.${status}`) }),
            requiresConnection: true,
            onPress: () => moveTask(menuTask.id, status)
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: spacing.lg, gap: spacing.md },
  heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  empty: { padding: spacing.xl, borderWidth: 1, borderStyle: "dashed", borderRadius: radius.card }
});
