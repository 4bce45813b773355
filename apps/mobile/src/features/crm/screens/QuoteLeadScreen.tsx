import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useContactQuery } from "../../contacts/queries";
import { DocumentForm } from "../../documents/components/DocumentForm";
import type { DocumentValues } from "../../documents/documentFormValues";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useLeadQuery, useQuoteLead, type Lead } from "../queries";

function QuotationForm({ lead, title }: { lead: Lead; title: string }): ReactElement {
  const navigation = useStackNavigation();
  const { mutateAsync } = useQuoteLead(lead.id);

  async function saveQuotation(values: DocumentValues): Promise<void> {
    await mutateAsync(values);
    navigation.replace("Document", { side: "sales", documentId: values.id });
  }

  return (
    <QueryScreen title={title} query={useContactQuery(lead.contactId)}>
      {contact => (
        <DocumentForm
          title={title}
          subtitle={lead.title}
          kind="quote"
          initialValues={{ contactId: contact.id }}
          initialContact={contact}
          isContactFixed
          onSubmit={saveQuotation}
        />
      )}
    </QueryScreen>
  );
}

export function QuoteLeadScreen({ route }: ScreenProps<"QuoteLead">): ReactElement {
  const title = useTranslation().t("documents.kinds.quote.new");
  return (
    <QueryScreen title={title} query={useLeadQuery(route.params.leadId)}>
      {lead => <QuotationForm lead={lead} title={title} />}
    </QueryScreen>
  );
}
