import {
  addCalendarDays,
  getWeekRange,
  payrollRunInputSchema,
  type DateRange,
  type PayrollRunInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDateField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Chips, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useToday } from "../../business/useToday";
import { getPresetPeriod } from "../../reports/periods";
import { useCreatePayrollRun } from "../queries";

const PRESETS = ["lastMonth", "thisMonth", "lastWeek"] as const;
type Preset = (typeof PRESETS)[number];

function getPeriod(preset: Preset, today: string): DateRange {
  return preset === "lastWeek"
    ? getWeekRange(addCalendarDays(today, -7))
    : getPresetPeriod(preset, today);
}

export function NewPayrollRunScreen({ navigation }: ScreenProps<"NewPayrollRun">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const createRun = useCreatePayrollRun();
  const id = useGeneratedId();
  const form = useSchemaForm(payrollRunInputSchema, { id, ...getPeriod("lastMonth", today) });
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });
  const selectedPreset = PRESETS.find(preset => {
    const period = getPeriod(preset, today);
    return period.startDate === startDate && period.endDate === endDate;
  });

  async function submitRun(values: PayrollRunInput): Promise<void> {
    await createRun.mutateAsync(values);
    navigation.replace("PayrollRun", { runId: id });
  }

  return (
    <FormScreen
      title={t("payroll.start")}
      form={form}
      submitLabel={t("payroll.createDraft")}
      onSubmit={submitRun}
    >
      <Card>
        <Chips
          layout="inline"
          value={selectedPreset}
          options={PRESETS.map(value => ({ value, label: t(`payroll.presets.${value}`) }))}
          onChange={preset => preset && form.reset({ id, ...getPeriod(preset, today) })}
        />
        <FormDateField control={control} name="startDate" label={t("hr.fields.firstDay")} />
        <FormDateField
          control={control}
          name="endDate"
          label={t("hr.fields.lastDay")}
          minDate={startDate}
        />
      </Card>
      <Text variant="secondary">{t("payroll.periodHint")}</Text>
    </FormScreen>
  );
}
