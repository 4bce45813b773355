import type { WorkTimes } from "@tradehall/shared";
import type { ReactElement } from "react";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormSwitch,
  FormTimeField,
  type ControlledProps
} from "../../../components/form";
import { Column, Row } from "../../../components/ui";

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
        <Column isFlexible>
          <FormTimeField {...bindField("startTime")} label={t("hr.fields.start")} />
        </Column>
        <Column isFlexible>
          <FormTimeField {...bindField("endTime")} label={t("hr.fields.end")} />
        </Column>
      </Row>
      <FormSwitch {...bindField("endsNextDay")} label={t("hr.fields.endsNextDay")} />
    </>
  );
}
