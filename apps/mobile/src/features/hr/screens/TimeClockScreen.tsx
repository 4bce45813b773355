import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  QueryContent,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  useFeedback
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import {
  useClockAction,
  useTimeClockQuery,
  useTimesheetQuery,
  type AttendanceRecord,
  type ClockAction
} from "../attendanceQueries";
import { ClockCard } from "../components/ClockCard";
import { TimesheetWeek } from "../components/TimesheetWeek";
import { useToday } from "../../business/useToday";

/** The last action is the main one. */
function listActions(record: AttendanceRecord | null): ClockAction[] {
  if (!record) return ["clockIn"];
  if (record.status === "flagged") return ["clockOut", "clockIn"];
  return record.breakStartedAt ? ["clockOut", "endBreak"] : ["startBreak", "clockOut"];
}

export function TimeClockScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, location } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const [date, setDate] = useState(useToday());
  const clockQuery = useTimeClockQuery();
  const timesheetQuery = useTimesheetQuery(member.membershipId, date);
  const { mutate, isPending, variables } = useClockAction();

  // A refusal usually means that another device changed the state.
  function handleError(error: Error): void {
    showErrorToast(error);
    void clockQuery.refetch();
  }

  return (
    <Screen title={t("hr.clock.title")} subtitle={location.name} isGrouped>
      <QueryContent query={clockQuery}>
        {({ record }) => (
          <>
            <ScrollContent
              onRefresh={() => Promise.all([clockQuery.refetch(), timesheetQuery.refetch()])}
            >
              <ClockCard record={record} />
              <TimesheetWeek query={timesheetQuery} date={date} onChangeDate={setDate} />
            </ScrollContent>
            <ScreenFooter>
              <Row gap="sm">
                {listActions(record).map((action, index, actions) => (
                  <Button
                    key={action}
                    label={t(`hr.clock.actions.${action}`)}
                    variant={index === actions.length - 1 ? "primary" : "tonal"}
                    isLoading={isPending && variables === action}
                    isDisabled={isPending && variables !== action}
                    isFlexible
                    requiresConnection
                    onPress={() => mutate(action, { onError: handleError })}
                  />
                ))}
              </Row>
            </ScreenFooter>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
