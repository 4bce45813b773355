import { locationInputSchema, type LocationInput } from "@tradehall/shared";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";

interface LocationFormProps {
  title: string;
  location: LocationInput;
  onSave(location: LocationInput): Promise<void>;
  children?: ReactNode;
}

export function LocationForm({
  title,
  location,
  onSave,
  children
}: LocationFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useSchemaForm(locationInputSchema, location);
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => onSave(values).then(goBack)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t("business.locationName")}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="address"
          label={t("business.address")}
          autoComplete="street-address"
          multiline
          isOptional
        />
      </Card>
      {children}
    </FormScreen>
  );
}
