import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { signInEmailInputSchema } from "@tradehall/shared";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Screen, ScrollContent, Text } from "../../../components/ui";
import { useAppRuntime } from "../../../services/appRuntime";
import { BrandHeader } from "../components/BrandHeader";
import { SubmitButton } from "../components/SubmitButton";
import type { SignInRouteParams } from "../routes";
import { useLanguage } from "../../../i18n/language";

export function SignInScreen({
  navigation,
  footer: Footer
}: NativeStackScreenProps<SignInRouteParams, "SignIn"> & { footer?: ComponentType }): ReactElement {
  const { t } = useTranslation();
  const { publicApi } = useAppRuntime();
  const language = useLanguage();
  const form = useSchemaForm(signInEmailInputSchema, { email: "" });
  const submission = useFormSubmission(form, async body => {
    await publicApi.post("/auth/codes", { body: { ...body, language } });
    navigation.navigate("SignInCode", body);
  });

  return (
    <Screen kind="root" offlineMessage={t("auth.offline")}>
      <ScrollContent>
        <BrandHeader />
        <FormTextField
          control={form.control}
          name="email"
          label={t("auth.email")}
          placeholder={t("auth.emailPlaceholder")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
        />
        <SubmitButton label={t("auth.continue")} submission={submission} />
        <Text variant="secondary" align="center">
          {t("auth.explanation")}
        </Text>
        {Footer && <Footer />}
      </ScrollContent>
    </Screen>
  );
}
