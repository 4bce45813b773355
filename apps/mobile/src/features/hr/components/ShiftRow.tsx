import type { ReactElement } from "react";
import { ListRow, Text } from "../../../components/ui";
import type { RotaShift } from "../rotaQueries";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";
import { DayTile } from "./DayTile";

export function ShiftRow({ shift, onPress }: { shift: RotaShift; onPress?(): void }): ReactElement {
  const { formatMinutes, formatTimes } = useHrFormatters();
  return (
    <ListRow
      title={formatTimes(shift)}
      subtitle={[shift.locationName, shift.note].filter(Boolean).join(" · ")}
      leading={<DayTile date={shift.date} tone={shift.date === useToday() ? "green" : "amber"} />}
      trailing={<Text variant="rowTitle">{formatMinutes(shift.minutes)}</Text>}
      onPress={onPress}
    />
  );
}
