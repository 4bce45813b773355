import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Avatar,
  EmptyState,
  Gutter,
  ListRow,
  PagedList,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useHoursFormatter } from "../projectDisplay";
import type { Project } from "../queries";
import { useTimeEntriesQuery, useRemoveTimeEntry, type TimeEntry } from "../taskQueries";
import { hasUnbilledTime, UnbilledTimeCard } from "./UnbilledTimeCard";

function TimeBadge({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  if (entry.isBilled) return <StatusBadge label={t("projects.time.billed")} tone="green" />;
  return entry.isBillable ? (
    <StatusBadge label={t("projects.time.unbilled")} tone="amber" />
  ) : (
    <StatusBadge label={t("projects.time.notBillable")} tone="violet" />
  );
}

export function TimeList({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useWorkspace();
  const formatHours = useHoursFormatter();
  const runConfirmed = useConfirmedAction();
  const { finances } = project;
  const query = useTimeEntriesQuery(project.id);
  const removeEntry = useRemoveTimeEntry();
  const [menuEntry, setMenuEntry] = useState<TimeEntry | null>(null);

  function confirmRemoval(entry: TimeEntry): Promise<void> {
    return runConfirmed({
      title: t("projects.time.deleteTitle", {
        hours: formatHours(entry.hours),
        title: entry.taskTitle
      }),
      message: t("projects.cannotBeUndone"),
      confirmLabel: t("projects.delete"),
      run: () => removeEntry.mutateAsync(entry.id)
    });
  }

  return (
    <>
      <PagedList
        query={query}
        header={
          finances && hasUnbilledTime(project, finances) ? (
            <Gutter>
              <UnbilledTimeCard project={project} finances={finances} isOnPlainBackground />
            </Gutter>
          ) : undefined
        }
        renderItem={entry => (
          <ListRow
            title={entry.taskTitle}
            subtitle={joinDetails([entry.memberName, formatDay(entry.date), entry.note])}
            leading={<Avatar name={entry.memberName} size={38} />}
            trailing={
              <>
                <Text variant="rowTitle">{formatHours(entry.hours)}</Text>
                <TimeBadge entry={entry} />
              </>
            }
            onPress={() => setMenuEntry(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon="timer-outline"
            tone="amber"
            title={t("projects.time.emptyTitle")}
            message={t("projects.time.emptyMessage")}
          />
        }
      />
      {menuEntry && (
        <ActionSheet
          title={menuEntry.taskTitle}
          onClose={() => setMenuEntry(null)}
          actions={[
            {
              label: t("projects.time.openTask"),
              icon: "open-in-app",
              onPress: () => navigation.navigate("Task", { taskId: menuEntry.taskId })
            },
            !menuEntry.isBilled && {
              label: t("projects.time.delete"),
              icon: "trash-can-outline",
              tone: "red",
              requiresConnection: true,
              onPress: () => confirmRemoval(menuEntry)
            }
          ]}
        />
      )}
    </>
  );
}
