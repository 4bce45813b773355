import { leaveInputSchema, listLeaveDays } from "@tradehall/shared";
import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { WeekdayField } from "../components/WeekdayField";
import { useRequestLeave } from "../leaveQueries";
import { useToday } from "../../business/useToday";

export function NewLeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const today = useToday();
  const requestLeave = useRequestLeave();
  const form = useSchemaForm(leaveInputSchema, {
    id: useGeneratedId(),
    locationId: useWorkspace().location.id,
    startDate: today,
    endDate: today,
    isPaid: true,
    dailyHours: "8",
    weekdays: [1, 2, 3, 4, 5],
    note: ""
  });
  const { control } = form;
  const [startDate, endDate, isPaid, weekdays] = useWatch({
    control,
    name: ["startDate", "endDate", "isPaid", "weekdays"]
  });
  const paidDayCount = listLeaveDays({ startDate, endDate, weekdays }).length;

  useEffect(() => {
    if (endDate < startDate) form.setValue("endDate", startDate);
  }, [form, startDate, endDate]);

  return (
    <FormScreen
      title={t("hr.leave.request")}
      form={form}
      submitLabel={t("hr.leave.send")}
      onSubmit={values => requestLeave.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormDateField control={control} name="startDate" label={t("hr.fields.firstDay")} />
        <FormDateField
          control={control}
          name="endDate"
          label={t("hr.fields.lastDay")}
          minDate={startDate}
        />
      </Card>
      <Card>
        <FormChips
          control={control}
          name="isPaid"
          options={[
            { value: true, label: t("hr.leave.paid") },
            { value: false, label: t("hr.leave.unpaid") }
          ]}
        />
        {isPaid && (
          <>
            <WeekdayField control={control} label={t("hr.leave.weekdays")} />
            <FormDecimalField
              control={control}
              name="dailyHours"
              label={t("hr.leave.dailyHours")}
              hint={t("hr.leave.paidDayCount", { count: paidDayCount })}
            />
          </>
        )}
        <FormTextField
          control={control}
          name="note"
          label={t("hr.fields.note")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
