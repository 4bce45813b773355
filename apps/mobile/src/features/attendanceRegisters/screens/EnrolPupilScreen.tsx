import { enrolmentInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useClassQuery, useEnrolPupil } from "../classQueries";
import { FormAttendeeFields } from "../components/SessionFields";

export function EnrolPupilScreen({ route }: ScreenProps<"EnrolPupil">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { classId } = route.params;
  const enrolPupil = useEnrolPupil(classId);
  const form = useSchemaForm(enrolmentInputSchema, { id: useGeneratedId(), payerContactId: null });
  return (
    <FormScreen
      title={t("attendanceRegisters.class.enrol")}
      subtitle={useClassQuery(classId).data?.name}
      form={form}
      submitLabel={t("attendanceRegisters.class.confirmEnrolment")}
      onSubmit={values => enrolPupil.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormAttendeeFields control={form.control} label={t("attendanceRegisters.class.pupil")} />
      </Card>
    </FormScreen>
  );
}
