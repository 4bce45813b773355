import type { NewContactInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../../components/form";

export function BasicContactFields({
  control
}: {
  control: Control<NewContactInput>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("contacts.name")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("contacts.phone")}
        inputMode="tel"
        isOptional
      />
      <FormTextField
        control={control}
        name="email"
        label={t("contacts.email")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}
