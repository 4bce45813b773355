import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Card,
  Column,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useTeamAttendanceQuery, type AttendanceRecord } from "../attendanceQueries";
import { AttendanceBadge } from "../components/AttendanceBadge";
import { WeekSwitcher } from "../components/WeekSwitcher";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

export function TimesheetsScreen({ navigation }: ScreenProps<"Timesheets">): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes, formatShortDay, formatTimes } = useHrFormatters();
  const today = useToday();
  const [date, setDate] = useState(today);
  // The present week's query keeps the top of the screen in place while another week loads.
  const currentQuery = useTeamAttendanceQuery(today);
  const weekQuery = useTeamAttendanceQuery(date);
  const totalMinutes = weekQuery.data?.members.reduce(
    (sum, { workedMinutes }) => sum + workedMinutes,
    0
  );

  function renderRecord(record: AttendanceRecord): ReactElement {
    const detail = record.status === "open" ? record.locationName : formatShortDay(record.date);
    return (
      <ListRow
        key={record.id}
        title={record.name}
        subtitle={`${detail} · ${formatTimes(record)}`}
        leading={<Avatar name={record.name} url={record.avatarUrl} />}
        trailing={<AttendanceBadge record={record} />}
        onPress={() => navigation.navigate("AttendanceRecord", { recordId: record.id })}
      />
    );
  }

  return (
    <Screen title={t("hr.timesheets.title")} isGrouped>
      <QueryContent query={currentQuery}>
        {({ unclosedRecords }) => {
          const flaggedRecords = unclosedRecords.filter(record => record.status === "flagged");
          const openRecords = unclosedRecords.filter(record => record.status === "open");
          return (
            <ScrollContent
              onRefresh={() => Promise.all([currentQuery.refetch(), weekQuery.refetch()])}
            >
              {flaggedRecords.length > 0 && (
                <Section title={t("hr.timesheets.flagged")}>
                  <RowGroup>{flaggedRecords.map(renderRecord)}</RowGroup>
                </Section>
              )}
              <Section title={t("hr.timesheets.inNow", { total: openRecords.length })}>
                {openRecords.length > 0 ? (
                  <RowGroup>{openRecords.map(renderRecord)}</RowGroup>
                ) : (
                  <Card>
                    <Text color="textSecondary">{t("hr.timesheets.nobodyIn")}</Text>
                  </Card>
                )}
              </Section>
              <Column gap="sm">
                <WeekSwitcher date={date} totalMinutes={totalMinutes} onChange={setDate} />
                <QueryContent query={weekQuery}>
                  {({ members }) => (
                    <RowGroup>
                      {members.map(({ membershipId, name, avatarUrl, workedMinutes }) => (
                        <ListRow
                          key={membershipId}
                          title={name}
                          leading={<Avatar name={name} url={avatarUrl} />}
                          trailing={<Text variant="rowTitle">{formatMinutes(workedMinutes)}</Text>}
                          onPress={() =>
                            navigation.navigate("MemberTimesheet", { membershipId, date })
                          }
                        />
                      ))}
                    </RowGroup>
                  )}
                </QueryContent>
              </Column>
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
