import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { SIGN_IN_CODE_LENGTH, signInCodeInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormSubmission, useSchemaForm } from "../../../components/form";
import {
  Button,
  Column,
  IconTile,
  Screen,
  ScrollContent,
  Text,
  TextField,
  useFeedback
} from "../../../components/ui";
import { useAppRuntime } from "../../../services/appRuntime";
import { typography } from "../../../styles/theme";
import { SubmitButton } from "../components/SubmitButton";
import type { SignInRouteParams } from "../routes";
import { useLanguage } from "../../../i18n/language";

export function SignInCodeScreen({
  route
}: NativeStackScreenProps<SignInRouteParams, "SignInCode">): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const { publicApi, sessions } = useAppRuntime();
  const { showToast, showErrorToast } = useFeedback();
  const [isResending, setIsResending] = useState(false);
  const form = useSchemaForm(signInCodeInputSchema, { code: "" });
  const {
    field,
    fieldState: { error }
  } = useController({ control: form.control, name: "code" });
  const submission = useFormSubmission(form, ({ code }) => sessions.signIn(email, code));

  async function resendCode(): Promise<void> {
    setIsResending(true);
    await publicApi
      .post("/auth/codes", { body: { email, language } })
      .then(() => showToast(t("auth.resent")), showErrorToast);
    setIsResending(false);
  }

  return (
    <Screen offlineMessage={t("auth.offline")}>
      <ScrollContent>
        <IconTile icon="email-outline" tone="green" size={52} />
        <Column gap="sm">
          <Text variant="tabTitle" role="heading">
            {t("auth.codeTitle")}
          </Text>
          <Text color="textSecondary">
            {t("auth.codeMessage", { email, length: SIGN_IN_CODE_LENGTH })}
          </Text>
        </Column>
        <TextField
          label={t("auth.code")}
          value={field.value}
          // A pasted code can carry spaces or punctuation.
          onChangeText={text =>
            field.onChange(text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH))
          }
          error={
            error?.type === "invalid_format"
              ? t("auth.codeFormat", { length: SIGN_IN_CODE_LENGTH })
              : error?.message
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submission.submitForm}
          style={styles.code}
        />
        <SubmitButton label={t("auth.signIn")} submission={submission} />
        <Button
          label={t("auth.resend")}
          variant="plain"
          onPress={resendCode}
          isLoading={isResending}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.tabTitle.fontSize,
    fontWeight: "700",
    letterSpacing: 6,
    textAlign: "center"
  }
});
