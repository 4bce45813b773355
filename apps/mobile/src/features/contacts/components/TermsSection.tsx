import type { NewContactInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDecimalField, FormSelect } from "../../../components/form";
import { Card, Section } from "../../../components/ui";

const TERM_DAY_COUNTS = [0, 7, 14, 21, 30, 45, 60, 90];

export function TermsSection({ control }: { control: Control<NewContactInput> }): ReactElement {
  const { t } = useTranslation();
  const isSupplier = useWatch({ control, name: "kind" }) === "supplier";
  return (
    <Section title={t("contacts.termsSection")}>
      <Card>
        <FormSelect
          control={control}
          name="paymentTermDays"
          label={t("contacts.paymentTerms")}
          options={TERM_DAY_COUNTS.map(days => ({
            value: days,
            label: days === 0 ? t("contacts.dueOnReceipt") : t("contacts.termDays", { days })
          }))}
        />
        {!isSupplier && (
          <FormDecimalField
            control={control}
            name="discountPct"
            label={t("contacts.standingDiscount")}
            hint={t("contacts.standingDiscountHint")}
            suffix="%"
          />
        )}
      </Card>
    </Section>
  );
}
