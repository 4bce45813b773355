import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Button, Row, RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SendingEventRow } from "../../sending/components/SendingEventRow";
import { useSendingQuery } from "../../sending/queries";
import { useSendingActions } from "../../sending/useSendingActions";
import { getDocumentTitle } from "../documentDisplay";
import type { DocumentDetail } from "../queries";

const SHOWN_EVENT_COUNT = 3;

export function DocumentSending({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { hasLink = false, events = [] } = useSendingQuery(document).data ?? {};
  const { canSend, actions, isPending } = useSendingActions(document, hasLink);
  const canRemind = canSend && document.kind === "invoice" && Number(document.openAmount) > 0;
  return (
    <>
      <Row gap="sm">
        <Button
          label={t(canSend ? "sending.send" : "sending.pdf.label")}
          icon={canSend ? "send-outline" : "file-document-outline"}
          variant="tonal"
          isFlexible
          isLoading={isPending}
          requiresConnection
          onPress={() => setIsMenuOpen(true)}
        />
        {canRemind && (
          <Button
            label={t("sending.remind")}
            icon="bell-outline"
            variant="tonal"
            isFlexible
            requiresConnection
            onPress={() => navigation.navigate("RemindCustomer", { documentId: document.id })}
          />
        )}
      </Row>
      {events.length > 0 && (
        <RowGroup>
          {events.slice(0, SHOWN_EVENT_COUNT).map(event => (
            <SendingEventRow key={event.id} event={event} />
          ))}
        </RowGroup>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={getDocumentTitle(document)}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
