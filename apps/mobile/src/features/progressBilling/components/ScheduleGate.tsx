import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useScheduleQuery, type Schedule } from "../queries";
import { SCHEDULE_ICON_STYLE } from "../scheduleDisplay";

interface ScheduleGateProps {
  projectId: string;
  /** Renders its own `Screen`. */
  children(schedule: Schedule, refetch: () => unknown): ReactElement;
}

/** Loads the project's schedule, and offers to create one if it has none. */
export function ScheduleGate({ projectId, children }: ScheduleGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useScheduleQuery(projectId);
  const title = t("progressBilling.title");
  return (
    <QueryScreen title={title} query={query}>
      {({ schedule }) =>
        schedule ? (
          children(schedule, query.refetch)
        ) : (
          <Screen title={title}>
            <EmptyState
              {...SCHEDULE_ICON_STYLE}
              title={t("progressBilling.noStagesTitle")}
              message={t("progressBilling.emptyMessage")}
              action={{
                label: t("progressBilling.priceStages"),
                requiresConnection: true,
                onPress: () => navigation.navigate("EditBillingSchedule", { projectId })
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
