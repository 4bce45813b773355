import { KINDS_BY_SIDE } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundState, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { RouteParams, ScreenProps } from "../../../navigation/types";
import { useContactQuery, type Contact } from "../../contacts/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { DocumentForm } from "../components/DocumentForm";
import { deriveValues, type DocumentValues } from "../documentFormValues";
import { useDocumentMutation, useDocumentQuery, type DocumentDetail } from "../queries";

type FormProps = RouteParams["NewDocument"] & {
  title: string;
  original?: DocumentDetail;
  contact?: Contact;
};

function NewDocumentForm({ side, kind, title, original, contact }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { mutateAsync } = useDocumentMutation();
  const initialValues = original ? deriveValues(original, kind) : { contactId: contact?.id };
  const source = initialValues.sourceDocumentId ? original : undefined;

  async function saveDocument(body: DocumentValues): Promise<void> {
    const { id } = await mutateAsync((api, businessId) =>
      api.post(`/businesses/{businessId}/documents/${side}`, { path: { businessId }, body })
    );
    navigation.replace("Document", { side, documentId: id });
  }

  return (
    <DocumentForm
      title={title}
      subtitle={source && t("documents.fromSource", { number: source.number })}
      kind={kind}
      initialValues={initialValues}
      initialContact={contact}
      pricesIncludeTax={source?.pricesIncludeTax}
      onSubmit={saveDocument}
    />
  );
}

function ContactLoader(props: FormProps & { contactId: string }): ReactElement {
  return (
    <QueryScreen title={props.title} query={useContactQuery(props.contactId)}>
      {contact => <NewDocumentForm {...props} contact={contact} />}
    </QueryScreen>
  );
}

function OriginalLoader(props: FormProps & { originalId: string }): ReactElement {
  return (
    <QueryScreen title={props.title} query={useDocumentQuery(props.side, props.originalId)}>
      {original => <ContactLoader {...props} original={original} contactId={original.contactId} />}
    </QueryScreen>
  );
}

export function NewDocumentScreen({ route }: ScreenProps<"NewDocument">): ReactElement {
  const { t } = useTranslation();
  const { side, kind, contactId, originalId } = route.params;
  if (!KINDS_BY_SIDE[side].some(sideKind => sideKind === kind))
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  const props = { side, kind, title: t(`documents.kinds.${kind}.new`) };
  if (originalId) return <OriginalLoader {...props} originalId={originalId} />;
  return contactId ? (
    <ContactLoader {...props} contactId={contactId} />
  ) : (
    <NewDocumentForm {...props} />
  );
}
