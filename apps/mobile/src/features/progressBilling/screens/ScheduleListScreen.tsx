import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  Sheet,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { ProjectPicker } from "../../projects/components/FormProjectField";
import { useScheduleListQuery, type ScheduleSummary } from "../queries";
import { getBilledFraction, SCHEDULE_ICON_STYLE } from "../scheduleDisplay";

function ScheduleRow({ schedule }: { schedule: ScheduleSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatPercent } = useWorkspace();
  const fraction = getBilledFraction(schedule);
  return (
    <ListRow
      title={schedule.name}
      subtitle={joinDetails([
        schedule.contactName,
        Number(schedule.heldAmount) > 0 &&
          t("progressBilling.held", { amount: formatMoney(schedule.heldAmount) })
      ])}
      leading={<IconTile {...SCHEDULE_ICON_STYLE} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(schedule.price)}</Text>
          <StatusBadge
            label={t("progressBilling.billedShare", { percent: formatPercent(fraction) })}
            tone={fraction.eq(1) ? "green" : "blue"}
          />
        </>
      }
      onPress={() => navigation.navigate("BillingSchedule", { projectId: schedule.id })}
    />
  );
}

export function ScheduleListScreen({ navigation }: ScreenProps<"BillingSchedules">): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = {
    label: t("progressBilling.add"),
    requiresConnection: true,
    onPress: () => setIsPickerOpen(true)
  };

  function selectProject(projectId: string): void {
    setIsPickerOpen(false);
    navigation.navigate("EditBillingSchedule", { projectId });
  }

  function createProject(): void {
    setIsPickerOpen(false);
    navigation.navigate("NewProject");
  }

  return (
    <Screen title={t("progressBilling.title")} actions={<IconButton icon="plus" {...addAction} />}>
      <PagedList
        query={useScheduleListQuery()}
        renderItem={schedule => <ScheduleRow schedule={schedule} />}
        emptyState={
          <EmptyState
            {...SCHEDULE_ICON_STYLE}
            title={t("progressBilling.emptyTitle")}
            message={t("progressBilling.emptyMessage")}
            action={addAction}
          />
        }
      />
      {isPickerOpen && (
        <Sheet
          title={t("progressBilling.chooseProject")}
          isTall
          onClose={() => setIsPickerOpen(false)}
        >
          <ProjectPicker
            header={
              <ListRow
                title={t("progressBilling.newProject")}
                titleTone="green"
                leading={<IconTile icon="plus" tone="green" />}
                trailing={null}
                onPress={createProject}
              />
            }
            onSelect={project => selectProject(project.id)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
