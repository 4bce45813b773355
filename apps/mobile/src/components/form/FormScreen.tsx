import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Screen,
  ScreenFooter,
  ScrollContent,
  useFeedback,
  type ScreenProps
} from "../ui";
import { useFormSubmission } from "./useFormSubmission";

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** May navigate away. A rejection is shown in the form, and the input is kept. */
  onSubmit(values: Values): Promise<unknown>;
  isSubmitDisabled?: boolean;
  /** Set on a form whose write queues offline. */
  worksOffline?: boolean;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  isSubmitDisabled,
  worksOffline,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitSuccessful, errors } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, onSubmit);
  useDiscardConfirmation(isDirty && !isSubmitting && !isSubmitSuccessful);
  const footerMessage =
    errorMessage ?? (Object.keys(errors).length > 0 ? t("common.validation.summary") : undefined);

  return (
    <Screen isGrouped {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
      <ScreenFooter>
        {footerMessage && <Banner message={footerMessage} />}
        <Button
          label={submitLabel}
          onPress={submitForm}
          isLoading={isSubmitting}
          isDisabled={isSubmitDisabled}
          requiresConnection={!worksOffline}
        />
      </ScreenFooter>
    </Screen>
  );
}
