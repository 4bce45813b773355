import { timeEntryInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useToday } from "../../business/useToday";
import { useTaskQuery, useLogTime } from "../taskQueries";

export function LogTimeScreen({ route }: ScreenProps<"LogTime">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const today = useToday();
  const { taskId } = route.params;
  const logTime = useLogTime(taskId);
  const task = useTaskQuery(taskId).data;
  const form = useSchemaForm(timeEntryInputSchema, {
    id: useGeneratedId(),
    date: today,
    note: "",
    isBillable: true
  });
  const { control } = form;
  return (
    <FormScreen
      title={t("projects.time.log")}
      subtitle={task?.title}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => logTime.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormDecimalField
          control={control}
          name="hours"
          label={t("projects.fields.hours")}
          hint={t("projects.hints.hours")}
        />
        <FormDateField
          control={control}
          name="date"
          label={t("projects.fields.date")}
          maxDate={today}
        />
        <FormTextField control={control} name="note" label={t("projects.fields.note")} isOptional />
        <FormSwitch
          control={control}
          name="isBillable"
          label={t("projects.fields.isBillable")}
          hint={t("projects.hints.isBillable")}
        />
      </Card>
    </FormScreen>
  );
}
