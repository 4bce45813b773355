import { addCalendarDays, getWeekRange } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  Section
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { ShiftRow } from "../components/ShiftRow";
import { useOwnScheduleQuery, type MemberSchedule } from "../rotaQueries";
import { sumShiftMinutes } from "../rotaRules";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

const UPCOMING_DAY_COUNT = 90;

function ScheduleSections({ shifts, leave }: MemberSchedule): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMinutes, formatPeriod } = useHrFormatters();
  const weekStarts = [...new Set(shifts.map(shift => getWeekRange(shift.date).startDate))];
  return (
    <>
      {weekStarts.map(weekStart => {
        const weekShifts = shifts.filter(shift => getWeekRange(shift.date).startDate === weekStart);
        return (
          <Section
            key={weekStart}
            title={`${formatPeriod(getWeekRange(weekStart))} · ${formatMinutes(sumShiftMinutes(weekShifts))}`}
          >
            <RowGroup>
              {weekShifts.map(shift => (
                <ShiftRow key={shift.id} shift={shift} />
              ))}
            </RowGroup>
          </Section>
        );
      })}
      {leave.length > 0 && (
        <Section title={t("hr.myShifts.leave")}>
          <RowGroup>
            {leave.map(span => (
              <ListRow
                key={span.id}
                title={formatPeriod(span)}
                subtitle={t(span.isPaid ? "hr.leave.paid" : "hr.leave.unpaid")}
                leading={<IconTile icon="beach" tone="amber" size={44} />}
                onPress={() => navigation.navigate("LeaveDetail", { leaveId: span.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function MyShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useOwnScheduleQuery({
    startDate: today,
    endDate: addCalendarDays(today, UPCOMING_DAY_COUNT)
  });
  return (
    <Screen title={t("hr.myShifts.title")} subtitle={useWorkspace().business.name} isGrouped>
      <QueryContent query={query}>
        {schedule => (
          <ScrollContent onRefresh={query.refetch}>
            {schedule.shifts.length === 0 && (
              <EmptyState
                icon="calendar-account-outline"
                tone="amber"
                title={t("hr.myShifts.emptyTitle")}
                message={t("hr.myShifts.emptyMessage")}
              />
            )}
            <ScheduleSections {...schedule} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
