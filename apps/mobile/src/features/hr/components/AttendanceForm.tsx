import { attendanceInputSchema, type AttendanceInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useCorrectAttendance } from "../attendanceQueries";
import { useToday } from "../../business/useToday";
import { WorkTimeFields } from "./WorkTimeFields";

interface AttendanceFormProps {
  title: string;
  memberName: string | undefined;
  recordId: string;
  defaultValues: Partial<AttendanceInput>;
}

export function AttendanceForm({
  title,
  memberName,
  recordId,
  defaultValues
}: AttendanceFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { locations } = useWorkspace().member;
  const correctAttendance = useCorrectAttendance(recordId);
  const form = useSchemaForm(attendanceInputSchema, { ...defaultValues, reason: "" });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      subtitle={memberName}
      form={form}
      submitLabel={t("hr.attendance.save")}
      onSubmit={values => correctAttendance.mutateAsync(values).then(goBack)}
    >
      <Card>
        <WorkTimeFields control={control} maxDate={useToday()} />
        <FormDecimalField
          control={control}
          name="breakMinutes"
          label={t("hr.attendance.break")}
          suffix={t("hr.duration.minuteUnit")}
          inputMode="numeric"
        />
        {locations.length > 1 && (
          <FormSelect
            control={control}
            name="locationId"
            label={t("hr.fields.location")}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="reason"
          label={t("hr.attendance.reason")}
          placeholder={t("hr.attendance.reasonPlaceholder")}
          hint={t("hr.attendance.reasonHint")}
        />
      </Card>
    </FormScreen>
  );
}
