import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useTimesheetQuery } from "../attendanceQueries";
import { AttendanceForm } from "../components/AttendanceForm";
import { useLinkedDate } from "../useLinkedDate";

export function NewAttendanceScreen({ route }: ScreenProps<"NewAttendance">): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const date = useLinkedDate(route.params.date);
  const locationId = useWorkspace().location.id;
  return (
    <AttendanceForm
      title={t("hr.attendance.add")}
      memberName={useTimesheetQuery(membershipId, date).data?.name}
      recordId={useGeneratedId()}
      defaultValues={{ membershipId, locationId, date, endsNextDay: false, breakMinutes: "0" }}
    />
  );
}
