import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Column,
  EmptyState,
  ListRow,
  QueryContent,
  RowGroup,
  RowGroupSkeleton,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { AttendanceRecord, Timesheet } from "../attendanceQueries";
import { useHrFormatters } from "../useHrFormatters";
import { AttendanceBadge } from "./AttendanceBadge";
import { DayTile } from "./DayTile";
import { WeekSwitcher } from "./WeekSwitcher";

function AttendanceRow({ record }: { record: AttendanceRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMinutes, formatTimes } = useHrFormatters();
  const breakLabel =
    record.breakMinutes > 0 &&
    t("hr.attendance.breakOf", { duration: formatMinutes(record.breakMinutes) });
  return (
    <ListRow
      title={formatTimes(record)}
      subtitle={[record.locationName, breakLabel].filter(Boolean).join(" · ")}
      leading={<DayTile date={record.date} />}
      trailing={
        <>
          {record.status === "closed" && (
            <Text variant="rowTitle">{formatMinutes(record.workedMinutes)}</Text>
          )}
          <AttendanceBadge record={record} />
        </>
      }
      onPress={() => navigation.navigate("AttendanceRecord", { recordId: record.id })}
    />
  );
}

interface TimesheetWeekProps {
  query: UseQueryResult<Timesheet>;
  date: string;
  onChangeDate(date: string): void;
}

export function TimesheetWeek({ query, date, onChangeDate }: TimesheetWeekProps): ReactElement {
  const { t } = useTranslation();
  const totalMinutes = query.data?.records.reduce((sum, record) => sum + record.workedMinutes, 0);
  return (
    <Column gap="sm">
      <WeekSwitcher date={date} totalMinutes={totalMinutes} onChange={onChangeDate} />
      <QueryContent query={query} skeleton={<RowGroupSkeleton />}>
        {({ records }) =>
          records.length === 0 ? (
            <EmptyState
              icon="clock-outline"
              tone="amber"
              title={t("hr.attendance.emptyTitle")}
              message={t("hr.attendance.emptyMessage")}
            />
          ) : (
            <RowGroup>
              {records.map(record => (
                <AttendanceRow key={record.id} record={record} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </Column>
  );
}
