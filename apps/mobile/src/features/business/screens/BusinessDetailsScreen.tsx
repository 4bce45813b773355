import {
  buildLocale,
  businessSettingsInputSchema,
  LANGUAGES,
  MAX_NUMBER_PREFIX_LENGTH,
  NUMBERED_KINDS,
  type BusinessSettingsInput
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormScreen,
  FormSelect,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, Section, Text, useFeedback } from "../../../components/ui";
import { LANGUAGE_NAMES } from "../../../i18n/language";
import { useGoBack } from "../../../navigation/hooks";
import { AvatarPicker } from "../../media/components/AvatarPicker";
import { ignoreHiddenTaxFields, TaxFields } from "../components/TaxFields";
import { useChangeBusinessSettings, useTimeZonesQuery } from "../settingsQueries";
import { useWorkspace } from "../workspace";

const formSchema = ignoreHiddenTaxFields(businessSettingsInputSchema);

export function BusinessDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business } = useWorkspace();
  const changeSettings = useChangeBusinessSettings();
  const timeZones = new Set([business.timeZone, ...(useTimeZonesQuery().data ?? [])]);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(formSchema, business);
  const { control } = form;

  async function saveSettings(values: BusinessSettingsInput): Promise<void> {
    await changeSettings.mutateAsync(values);
    showToast(t("business.details.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("business.details.title")}
      form={form}
      submitLabel={t("common.save")}
      isSubmitDisabled={isUploading}
      onSubmit={saveSettings}
    >
      <Card>
        <AvatarPicker
          name={business.name}
          initialUrl={business.logoUrl}
          onChange={mediaId => form.setValue("logoMediaId", mediaId, { shouldDirty: true })}
          onUploadingChange={setIsUploading}
        />
        <FormTextField
          control={control}
          name="name"
          label={t("business.name")}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="description"
          label={t("business.details.description")}
          multiline
          isOptional
        />
        <FormTextField
          control={control}
          name="address"
          label={t("business.address")}
          autoComplete="street-address"
          multiline
          isOptional
        />
        <FormSelect
          control={control}
          name="timeZone"
          label={t("business.details.timeZone")}
          hint={t("business.details.timeZoneHint")}
          options={[...timeZones].map(value => ({ value, label: value.replaceAll("_", " ") }))}
        />
        <FormSelect
          control={control}
          name="locale"
          label={t("business.details.language")}
          hint={t("business.details.languageHint")}
          options={LANGUAGES.map(language => ({
            value: buildLocale(language, business.locale),
            label: LANGUAGE_NAMES[language]
          }))}
        />
      </Card>
      <Section title={t("business.taxSection")}>
        <Card>
          <TaxFields control={control} />
          <FormTextField
            control={control}
            name="taxNumber"
            label={t("business.details.taxNumber")}
            autoCapitalize="characters"
            isOptional
          />
        </Card>
      </Section>
      <Section title={t("business.details.stockSection")}>
        <Card>
          <FormSwitch
            control={control}
            name="allowsNegativeStock"
            label={t("business.details.negativeStock")}
            hint={t("business.details.negativeStockHint")}
          />
        </Card>
      </Section>
      <Section title={t("business.details.footerSection")}>
        <Card>
          <FormTextField
            control={control}
            name="receiptFooter"
            label={t("business.details.receiptFooter")}
            multiline
            isOptional
          />
          <FormTextField
            control={control}
            name="invoiceFooter"
            label={t("business.details.invoiceFooter")}
            multiline
            isOptional
          />
        </Card>
      </Section>
      <Section title={t("business.details.prefixSection")}>
        <Card>
          <Text variant="secondary">
            {t("business.details.prefixHint", { limit: MAX_NUMBER_PREFIX_LENGTH })}
          </Text>
          {NUMBERED_KINDS.map(kind => (
            <FormTextField
              key={kind}
              control={control}
              name={`numberPrefixes.${kind}`}
              label={t(`business.details.prefixes.${kind}`)}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}
