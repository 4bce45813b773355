import {
  PAY_PERIODS,
  VACANCY_TYPES,
  vacancyInputSchema,
  type VacancyInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormDecimalField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, Section } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useSaveVacancy } from "../recruitmentQueries";

interface VacancyFormProps {
  vacancyId: string;
  title: string;
  submitLabel: string;
  values: VacancyInput;
}

export function VacancyForm({ vacancyId, values, ...screenProps }: VacancyFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { currency } = useWorkspace().business;
  const saveVacancy = useSaveVacancy(vacancyId);
  const form = useSchemaForm(vacancyInputSchema, values);
  const { control } = form;
  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSubmit={input => saveVacancy.mutateAsync(input).then(goBack)}
    >
      <Card>
        <FormChips
          control={control}
          name="type"
          layout="inline"
          options={VACANCY_TYPES.map(value => ({ value, label: t(`jobs.types.${value}`) }))}
        />
        <FormTextField
          control={control}
          name="title"
          label={t("jobs.jobTitle")}
          placeholder={t("jobs.vacancy.titlePlaceholder")}
        />
        <FormTextField
          control={control}
          name="description"
          label={t("jobs.vacancy.description")}
          placeholder={t("jobs.vacancy.descriptionPlaceholder")}
          multiline
        />
        <FormTextField
          control={control}
          name="location"
          label={t("jobs.location")}
          placeholder={t("jobs.locationPlaceholder")}
        />
        <FormSwitch control={control} name="isRemote" label={t("jobs.vacancy.isRemote")} />
      </Card>
      <Section title={t("jobs.pay.title")}>
        <Card>
          <FormDecimalField
            control={control}
            name="minPay"
            label={t("jobs.pay.min")}
            suffix={currency}
            isOptional
          />
          <FormDecimalField
            control={control}
            name="maxPay"
            label={t("jobs.pay.max")}
            suffix={currency}
            isOptional
          />
          <FormChips
            control={control}
            name="payPeriod"
            layout="inline"
            options={PAY_PERIODS.map(value => ({ value, label: t(`jobs.pay.periods.${value}`) }))}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
