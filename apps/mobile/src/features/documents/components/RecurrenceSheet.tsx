import { RECURRENCE_FREQUENCIES, type RecurrenceFrequency } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SelectSheet, useFeedback } from "../../../components/ui";
import { useDocumentMutation, type DocumentDetail } from "../queries";

export function RecurrenceSheet({
  invoice,
  onClose
}: {
  invoice: DocumentDetail;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const { mutateAsync } = useDocumentMutation();

  function setFrequency(frequency: RecurrenceFrequency | null): void {
    mutateAsync((api, businessId) =>
      api.put("/businesses/{businessId}/documents/sales/{documentId}/recurrence", {
        path: { businessId, documentId: invoice.id },
        body: { frequency }
      })
    ).catch(showErrorToast);
  }

  return (
    <SelectSheet
      title={t("documents.recurrence.title")}
      options={[null, ...RECURRENCE_FREQUENCIES].map(value => ({
        value,
        label: t(`documents.recurrence.${value ?? "never"}`)
      }))}
      value={invoice.recurrence?.frequency ?? null}
      onChange={setFrequency}
      onClose={onClose}
    />
  );
}
