import {
  buildLocale,
  CURRENCIES,
  INDUSTRIES,
  isCurrencyCode,
  newBusinessInputSchema,
  type NewBusinessInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormSelect, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, Section } from "../../../components/ui";
import { useLanguage } from "../../../i18n/language";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId, useServices } from "../../../services/appRuntime";
import { ignoreHiddenTaxFields, TaxFields } from "../components/TaxFields";
import { useCreateBusiness } from "../queries";
import { useSelectWorkspace } from "../workspace";

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`
}));

const formSchema = ignoreHiddenTaxFields(newBusinessInputSchema);

export function CreateBusinessScreen({ navigation }: ScreenProps<"CreateBusiness">): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const createBusiness = useCreateBusiness();
  const selectWorkspace = useSelectWorkspace();
  const form = useSchemaForm(formSchema, {
    id: useGeneratedId(),
    name: "",
    industry: "retail",
    currency: device.currency && isCurrencyCode(device.currency) ? device.currency : undefined,
    timeZone: device.timeZone,
    locale: buildLocale(useLanguage(), device.locale),
    isTaxRegistered: false,
    pricesIncludeTax: false,
    location: { name: "", address: "" }
  });
  const { control } = form;

  async function saveBusiness(values: NewBusinessInput): Promise<void> {
    await createBusiness.mutateAsync(values);
    selectWorkspace({ businessId: values.id });
    navigation.popTo("Tabs", { screen: "Workspace" });
  }

  return (
    <FormScreen
      title={t("business.createTitle")}
      form={form}
      submitLabel={t("business.createTitle")}
      onSubmit={saveBusiness}
    >
      <Section title={t("business.aboutSection")}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t("business.name")}
            autoCapitalize="words"
          />
          <FormSelect
            control={control}
            name="industry"
            label={t("business.industry")}
            hint={t("business.industryHint")}
            options={INDUSTRIES.map(value => ({ value, label: t(`business.industries.${value}`) }))}
          />
          <FormSelect
            control={control}
            name="currency"
            label={t("business.currency")}
            hint={t("business.currencyHint")}
            options={CURRENCY_OPTIONS}
          />
        </Card>
      </Section>
      <Section title={t("business.locationSection")}>
        <Card>
          <FormTextField
            control={control}
            name="location.name"
            label={t("business.locationName")}
            placeholder={t("business.locationPlaceholder")}
            hint={t("business.timeZoneHint", { timeZone: device.timeZone.replaceAll("_", " ") })}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="location.address"
            label={t("business.address")}
            autoComplete="street-address"
            isOptional
          />
        </Card>
      </Section>
      <Section title={t("business.taxSection")}>
        <Card>
          <TaxFields control={control} />
        </Card>
      </Section>
    </FormScreen>
  );
}
