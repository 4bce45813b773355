import { applyTaxRegistration, type TaxSettings } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch, type Control, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormSwitch } from "../../../components/form";

/** The rate is hidden without tax, so whatever it holds then must not block the form. */
export function ignoreHiddenTaxFields<Values extends TaxSettings>(
  schema: z.ZodType<Values>
): z.ZodType<Values> {
  return z.preprocess((values: Values) => applyTaxRegistration(values), schema);
}

export function TaxFields<Values extends TaxSettings>({
  control
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const toPath = (name: keyof TaxSettings): Path<Values> => name as Path<Values>;
  const isTaxRegistered = useWatch({ control, name: toPath("isTaxRegistered") });
  return (
    <>
      <FormSwitch
        control={control}
        name={toPath("isTaxRegistered")}
        label={t("business.chargesTax")}
        hint={t("business.chargesTaxHint")}
      />
      {isTaxRegistered && (
        <>
          <FormDecimalField
            control={control}
            name={toPath("defaultTaxRate")}
            label={t("business.defaultTaxRate")}
            isPercentage
          />
          <FormSwitch
            control={control}
            name={toPath("pricesIncludeTax")}
            label={t("business.pricesIncludeTax")}
            hint={t("business.pricesIncludeTaxHint")}
          />
        </>
      )}
    </>
  );
}
