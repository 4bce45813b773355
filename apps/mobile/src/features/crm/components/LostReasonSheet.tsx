import { leadStageInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Banner, Button, Gutter, Sheet } from "../../../components/ui";

interface LostReasonProps {
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
}

function LostReasonForm({ onSubmit, onClose }: LostReasonProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(leadStageInputSchema, { stage: "lost", lostReason: "" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, values =>
    onSubmit(values.lostReason).then(onClose)
  );
  return (
    <Gutter>
      <FormTextField
        control={form.control}
        name="lostReason"
        label={t("crm.lostReason")}
        placeholder={t("crm.lostReasonPlaceholder")}
        isOptional
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("crm.markLost")}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function LostReasonSheet(props: LostReasonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("crm.lostTitle")} onClose={props.onClose}>
      <LostReasonForm {...props} />
    </Sheet>
  );
}
