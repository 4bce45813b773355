import type { EnrolmentInput, SessionKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, type Control, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Avatar, SelectField } from "../../../components/ui";
import { FormPersonField } from "../../bookings/components/FormPersonField";
import { useSessionStaffQuery } from "../sessionQueries";

export function FormStaffField<Values extends { membershipId: string }>({
  control,
  kind
}: {
  control: Control<Values>;
  kind: SessionKind;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "membershipId" as Path<Values> });
  const people = useSessionStaffQuery().data ?? [];
  return (
    <SelectField<string>
      label={t(`attendanceRegisters.staff.${kind}`)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      options={people.map(person => ({
        value: person.membershipId,
        label: person.name,
        leading: <Avatar name={person.name} url={person.avatarUrl} size={32} />
      }))}
    />
  );
}

/** The pupil or client, and whoever pays for them. */
export function FormAttendeeFields<Values extends EnrolmentInput>({
  control,
  label
}: {
  control: Control<Values>;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormPersonField control={control} name={"contactId" as Path<Values>} label={label} />
      <FormPersonField
        control={control}
        name={"payerContactId" as Path<Values>}
        label={t("attendanceRegisters.payer")}
        hint={t("attendanceRegisters.payerHint")}
        isOptional
      />
    </>
  );
}
