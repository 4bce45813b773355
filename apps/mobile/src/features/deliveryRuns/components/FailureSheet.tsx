import { DELIVERY_FAILURE_REASONS, deliveryFailureSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormTextField,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import { Banner, Button, Gutter, Sheet } from "../../../components/ui";
import { useRecordFailure, type StopReference } from "../queries";

interface FailureSheetProps {
  reference: StopReference;
  onRecorded(): void;
  onClose(): void;
}

function FailureForm({ reference, onRecorded }: FailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const recordFailure = useRecordFailure(reference);
  const form = useSchemaForm(deliveryFailureSchema, { reason: "nobodyIn", note: "" });
  const reason = useWatch({ control: form.control, name: "reason" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, values =>
    recordFailure.mutateAsync(values).then(onRecorded)
  );
  return (
    <Gutter>
      <FormChips
        control={form.control}
        name="reason"
        options={DELIVERY_FAILURE_REASONS.map(value => ({
          value,
          label: t(`deliveryRuns.failureReasons.${value}`)
        }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("deliveryRuns.stop.note")}
        isOptional={reason !== "other"}
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("deliveryRuns.failure.save")}
        variant="danger"
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function FailureSheet(props: FailureSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("deliveryRuns.failure.title")} onClose={props.onClose}>
      <FailureForm {...props} />
    </Sheet>
  );
}
