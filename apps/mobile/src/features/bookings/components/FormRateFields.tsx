import type { ReactElement } from "react";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDecimalField } from "../../../components/form";
import { useWorkspace } from "../../business/workspace";

/** A price, and its tax rate in a business that charges tax. */
export function FormRateFields<Values extends { rate: string; taxRate: string }>({
  control,
  label
}: {
  control: Control<Values>;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const { currency, isTaxRegistered, pricesIncludeTax } = useWorkspace().business;
  const taxHint = t(pricesIncludeTax ? "bookings.fields.withTax" : "bookings.fields.beforeTax");
  return (
    <>
      <FormDecimalField
        control={control}
        name={"rate" as Path<Values>}
        label={label}
        hint={isTaxRegistered ? taxHint : undefined}
        suffix={currency}
      />
      {isTaxRegistered && (
        <FormDecimalField
          control={control}
          name={"taxRate" as Path<Values>}
          label={t("documents.line.taxRate")}
          isPercentage
        />
      )}
    </>
  );
}
