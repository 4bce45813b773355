import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, PagedList, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useResourceKind } from "../bookingDisplay";
import { RepairRow } from "../components/Repairs";
import { useRepairListQuery } from "../queries";

const STATUSES = ["open", "done"] as const;

export function RepairsScreen({ navigation }: ScreenProps<"Repairs">): ReactElement {
  const { t } = useTranslation();
  const kind = useResourceKind(undefined);
  const [status, setStatus] = useState<(typeof STATUSES)[number]>("open");
  const query = useRepairListQuery({ locationId: useWorkspace().location.id, status });
  return (
    <Screen title={t("bookings.repairs.title")}>
      <Chips
        value={status}
        onChange={setStatus}
        options={STATUSES.map(value => ({ value, label: t(`bookings.repairs.${value}.label`) }))}
      />
      <PagedList
        query={query}
        renderItem={repair => <RepairRow repair={repair} />}
        emptyState={
          <EmptyState
            icon="wrench-outline"
            tone="orange"
            title={t(`bookings.repairs.${status}.empty`)}
            message={t("bookings.repairs.emptyMessage")}
            action={{
              label: t(`bookings.${kind}.plural`),
              onPress: () => navigation.navigate("Availability")
            }}
          />
        }
      />
    </Screen>
  );
}
