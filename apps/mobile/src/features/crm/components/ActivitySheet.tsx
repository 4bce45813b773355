import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Gutter, Text, useFeedback } from "../../../components/ui";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useDeleteActivity, useSetFollowUpCompleted, type TimelineEntry } from "../queries";

interface ActivitySheetProps {
  entry: TimelineEntry;
  title: string;
  onClose(): void;
}

/** An activity's whole text, and what can be done with it. */
export function ActivitySheet({ entry, title, onClose }: ActivitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const setCompleted = useSetFollowUpCompleted();
  const deleteActivity = useDeleteActivity(entry.id);
  return (
    <ActionSheet
      title={title}
      header={
        <Gutter gap="sm">
          <Text variant="screenTitle">{title}</Text>
          <Text selectable>{entry.text}</Text>
        </Gutter>
      }
      onClose={onClose}
      actions={[
        entry.type === "followUp" && {
          label: t(entry.isCompleted ? "crm.followUps.reopen" : "crm.followUps.complete"),
          icon: entry.isCompleted ? "restore" : "check",
          requiresConnection: true,
          onPress: () =>
            setCompleted
              .mutateAsync({ activityId: entry.id, isCompleted: !entry.isCompleted })
              .catch(showErrorToast)
        },
        {
          label: t("crm.activity.delete"),
          icon: "trash-can-outline",
          tone: "red",
          requiresConnection: true,
          onPress: () =>
            runConfirmed({
              title: t("crm.activity.deleteTitle"),
              message: t("crm.activity.deleteMessage"),
              confirmLabel: t("crm.activity.delete"),
              run: () => deleteActivity.mutateAsync()
            })
        }
      ]}
    />
  );
}
