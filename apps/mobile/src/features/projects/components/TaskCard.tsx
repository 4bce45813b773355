import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Card, Icon, IconButton, Row, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { DueBadge } from "./DueBadge";
import { useCanChangeTask } from "../useCanChangeTask";
import type { TaskSummary } from "../taskQueries";

function TaskCount({
  icon,
  count,
  label
}: {
  icon: "comment-outline" | "paperclip";
  count: number;
  label: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <Row gap="xs" accessible aria-label={label}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="secondary">{count}</Text>
    </Row>
  );
}

export function TaskCard({
  task,
  onOpenMenu
}: {
  task: TaskSummary;
  onOpenMenu(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canChange = useCanChangeTask(task);
  const { commentCount, fileCount } = task;
  return (
    <View style={styles.frame}>
      <Touchable onPress={() => navigation.navigate("Task", { taskId: task.id })}>
        <Card style={styles.card}>
          <Text variant="rowTitle" numberOfLines={3} style={styles.title}>
            {task.title}
          </Text>
          <Row gap="sm">
            {task.assigneeName && <Avatar name={task.assigneeName} size={24} />}
            <Text variant="secondary" numberOfLines={1} style={styles.assignee}>
              {task.assigneeName ?? t("projects.tasks.unassigned")}
            </Text>
            <TaskCount
              icon="comment-outline"
              count={commentCount}
              label={t("projects.comments.count", { count: commentCount })}
            />
            <TaskCount
              icon="paperclip"
              count={fileCount}
              label={t("projects.files.count", { count: fileCount })}
            />
          </Row>
          {task.dueDate && task.status !== "done" && (
            <Row>
              <DueBadge task={task} />
            </Row>
          )}
        </Card>
      </Touchable>
      {canChange && (
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-vertical"
            label={t("projects.tasks.move", { title: task.title })}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: spacing.md },
  card: { gap: spacing.md },
  title: { paddingRight: spacing.xl },
  assignee: { flex: 1 },
  menuButton: { position: "absolute", top: spacing.xs, right: 0 }
});
