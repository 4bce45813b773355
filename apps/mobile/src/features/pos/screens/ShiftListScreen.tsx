import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconTile, ListRow, PagedList, Screen, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ShiftBadge } from "../components/ShiftBadge";
import { useShiftListQuery } from "../shiftQueries";

export function ShiftListScreen({ navigation }: ScreenProps<"ShiftList">): ReactElement {
  const { t } = useTranslation();
  const { location, formatMoney, formatDateTime } = useWorkspace();
  return (
    <Screen title={t("pos.shifts.title")} subtitle={location.name}>
      <PagedList
        query={useShiftListQuery()}
        renderItem={shift => (
          <ListRow
            title={formatDateTime(shift.openedAt)}
            subtitle={`${shift.cashierName} · ${t("pos.shifts.sales", { count: shift.saleCount })}`}
            leading={
              <IconTile icon="cash-clock" tone={shift.state === "open" ? "blue" : "green"} />
            }
            trailing={
              <>
                <Text variant="rowTitle">{formatMoney(shift.netTotal)}</Text>
                <ShiftBadge shift={shift} />
              </>
            }
            onPress={() => navigation.navigate("Shift", { shiftId: shift.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="cash-clock"
            title={t("pos.shifts.emptyTitle")}
            message={t("pos.shifts.emptyMessage")}
            action={{
              label: t("pos.shift.title"),
              onPress: () => navigation.navigate("Pos", undefined, { pop: true })
            }}
          />
        }
      />
    </Screen>
  );
}
