import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useContactQuery } from "../../contacts/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { DocumentForm } from "../components/DocumentForm";
import type { DocumentValues } from "../documentFormValues";
import { useDocumentMutation, useDocumentQuery, type DocumentDetail } from "../queries";

function DraftForm({ title, draft }: { title: string; draft: DocumentDetail }): ReactElement {
  const goBack = useGoBack();
  const { mutateAsync } = useDocumentMutation();
  // A refetch must not advance the version that the form's values came from.
  const [version] = useState(draft.version);

  async function saveDraft(values: DocumentValues): Promise<void> {
    await mutateAsync((api, businessId) =>
      api.put(`/businesses/{businessId}/documents/${draft.side}/{documentId}`, {
        path: { businessId, documentId: draft.id },
        body: { ...values, version }
      })
    );
    goBack();
  }

  return (
    <QueryScreen title={title} query={useContactQuery(draft.contactId)}>
      {contact => (
        <DocumentForm
          title={title}
          kind={draft.kind}
          initialValues={{ ...draft, shouldIssue: false }}
          initialContact={contact}
          pricesIncludeTax={draft.pricesIncludeTax}
          onSubmit={saveDraft}
        />
      )}
    </QueryScreen>
  );
}

export function EditDocumentScreen({ route }: ScreenProps<"EditDocument">): ReactElement {
  const { t } = useTranslation();
  const title = t("documents.editDraft");
  return (
    <QueryScreen title={title} query={useDocumentQuery(route.params.side, route.params.documentId)}>
      {draft => <DraftForm title={title} draft={draft} />}
    </QueryScreen>
  );
}
