import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useAttendanceRecordQuery } from "../attendanceQueries";
import { AttendanceForm } from "../components/AttendanceForm";

export function CorrectAttendanceScreen({ route }: ScreenProps<"CorrectAttendance">): ReactElement {
  const { t } = useTranslation();
  const title = t("hr.attendance.correct");
  return (
    <QueryScreen title={title} query={useAttendanceRecordQuery(route.params.recordId)}>
      {({
        id,
        name,
        membershipId,
        locationId,
        date,
        startTime,
        endTime,
        endsNextDay,
        breakMinutes
      }) => (
        <AttendanceForm
          title={title}
          memberName={name}
          recordId={id}
          defaultValues={{
            membershipId,
            locationId,
            date,
            startTime,
            endTime: endTime ?? undefined,
            endsNextDay,
            breakMinutes: String(breakMinutes)
          }}
        />
      )}
    </QueryScreen>
  );
}
