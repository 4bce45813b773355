import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FormSubmission } from "../../../components/form";
import { Banner, Button } from "../../../components/ui";

/** After a failure it shows the reason, and becomes Retry. */
export function SubmitButton({
  label,
  submission
}: {
  label: string;
  submission: FormSubmission;
}): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, isSubmitting, submitForm } = submission;
  const hasFailed = errorMessage !== undefined && !isSubmitting;
  return (
    <>
      {hasFailed && <Banner message={errorMessage} />}
      <Button
        label={hasFailed ? t("common.retry") : label}
        onPress={submitForm}
        isLoading={isSubmitting}
      />
    </>
  );
}
