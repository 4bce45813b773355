import type { WorkTimes } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDateField, FormSwitch, type ControlledProps } from "../../../components/form";
import { Column, Row, TimeField } from "../../../components/ui";

function FormTimeField<Values extends FieldValues>({
  control,
  name,
  label
}: ControlledProps<Values> & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column isFlexible>
      <TimeField
        label={label}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Column>
  );
}

export function WorkTimeFields<Values extends WorkTimes>({
  control,
  maxDate
}: {
  control: Control<Values>;
  maxDate?: string;
}): ReactElement {
  const { t } = useTranslation();
  const bindField = (name: keyof WorkTimes): ControlledProps<Values> => ({
    control,
    name: name as Path<Values>
  });
  return (
    <>
      <FormDateField {...bindField("date")} label={t("hr.fields.date")} maxDate={maxDate} />
      <Row gap="md" align="flex-start">
        <FormTimeField {...bindField("startTime")} label={t("hr.fields.start")} />
        <FormTimeField {...bindField("endTime")} label={t("hr.fields.end")} />
      </Row>
      <FormSwitch {...bindField("endsNextDay")} label={t("hr.fields.endsNextDay")} />
    </>
  );
}
