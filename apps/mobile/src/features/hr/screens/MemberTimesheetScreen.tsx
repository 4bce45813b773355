import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen, ScreenFooter, ScrollContent } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useTimesheetQuery } from "../attendanceQueries";
import { TimesheetWeek } from "../components/TimesheetWeek";
import { useLinkedDate } from "../useLinkedDate";

export function MemberTimesheetScreen({
  navigation,
  route
}: ScreenProps<"MemberTimesheet">): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const date = useLinkedDate(route.params.date);
  const query = useTimesheetQuery(membershipId, date);
  return (
    <Screen title={t("hr.timesheets.memberTitle")} subtitle={query.data?.name ?? " "} isGrouped>
      <ScrollContent onRefresh={query.refetch}>
        <TimesheetWeek
          query={query}
          date={date}
          onChangeDate={nextDate => navigation.setParams({ date: nextDate })}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t("hr.attendance.add")}
          requiresConnection
          onPress={() => navigation.navigate("NewAttendance", { membershipId, date })}
        />
      </ScreenFooter>
    </Screen>
  );
}
