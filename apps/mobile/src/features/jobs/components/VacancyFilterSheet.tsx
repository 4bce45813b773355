import { PAY_PERIODS, vacancyFilterSchema, type VacancyFilter } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormDecimalField,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Button, Gutter, Row, Sheet } from "../../../components/ui";

interface VacancyFilterSheetProps {
  filter: VacancyFilter;
  onChange(filter: VacancyFilter): void;
  onClose(): void;
}

export const EMPTY_FILTER: VacancyFilter = {
  location: "",
  isRemote: false,
  minPay: null,
  payPeriod: "hour"
};

export function VacancyFilterSheet({
  filter,
  onChange,
  onClose
}: VacancyFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(vacancyFilterSchema, filter);

  function applyFilter(nextFilter: VacancyFilter): void {
    onChange(nextFilter);
    onClose();
  }

  return (
    <Sheet title={t("jobs.filter.title")} onClose={onClose}>
      <Gutter>
        <FormTextField
          control={control}
          name="location"
          label={t("jobs.location")}
          placeholder={t("jobs.locationPlaceholder")}
        />
        <FormSwitch control={control} name="isRemote" label={t("jobs.filter.remoteOnly")} />
        <FormDecimalField control={control} name="minPay" label={t("jobs.filter.minPay")} />
        <FormChips
          control={control}
          name="payPeriod"
          layout="inline"
          options={PAY_PERIODS.map(value => ({ value, label: t(`jobs.pay.periods.${value}`) }))}
        />
        <Row gap="sm">
          <Button
            isFlexible
            variant="tonal"
            label={t("jobs.filter.reset")}
            onPress={() => applyFilter(EMPTY_FILTER)}
          />
          <Button isFlexible label={t("jobs.filter.apply")} onPress={handleSubmit(applyFilter)} />
        </Row>
      </Gutter>
    </Sheet>
  );
}
