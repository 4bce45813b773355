import type { DocumentEmailInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RouteParams, ScreenProps } from "../../../navigation/types";
import { useDocumentQuery } from "../../documents/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { EmailForm } from "../components/EmailForm";
import { useSendingQuery } from "../queries";

type EmailLoaderProps = RouteParams["EmailDocument"] & Pick<DocumentEmailInput, "kind">;

function EmailLoader({ side, documentId, kind }: EmailLoaderProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`sending.titles.${kind}`);
  const documentQuery = useDocumentQuery(side, documentId);
  const sendingQuery = useSendingQuery({ side, id: documentId });
  return (
    <QueryScreen title={title} query={documentQuery}>
      {document => (
        <QueryScreen title={title} query={sendingQuery}>
          {sending => <EmailForm kind={kind} document={document} sending={sending} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

export function EmailDocumentScreen({ route }: ScreenProps<"EmailDocument">): ReactElement {
  return <EmailLoader {...route.params} kind="email" />;
}

export function RemindCustomerScreen({ route }: ScreenProps<"RemindCustomer">): ReactElement {
  return <EmailLoader {...route.params} side="sales" kind="reminder" />;
}
