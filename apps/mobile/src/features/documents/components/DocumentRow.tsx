import type { ReactElement } from "react";
import { Avatar, Column, IconTile, ListRow, StatusBadge, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import {
  DOCUMENT_ICON_STYLES,
  getDocumentTitle,
  getStatusBadge,
  joinDetails
} from "../documentDisplay";
import type { DocumentSummary } from "../queries";

interface DocumentRowProps {
  document: DocumentSummary;
  /** Leads with the document instead of its contact, where the contact is already shown. */
  isContactHidden?: boolean;
}

export function DocumentRow({ document, isContactHidden }: DocumentRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatMoney, formatDay } = useWorkspace();
  const title = getDocumentTitle(document);
  return (
    <ListRow
      title={isContactHidden ? title : document.contactName}
      subtitle={joinDetails([!isContactHidden && title, formatDay(document.issueDate)])}
      leading={
        isContactHidden ? (
          <IconTile {...DOCUMENT_ICON_STYLES[document.kind]} />
        ) : (
          <Avatar name={document.contactName} size={44} />
        )
      }
      trailing={
        <Column align="flex-end" gap="xs">
          <Text variant="rowTitle">{formatMoney(document.total)}</Text>
          <StatusBadge {...getStatusBadge(document)} />
        </Column>
      }
      onPress={() => navigation.push("Document", { side: document.side, documentId: document.id })}
    />
  );
}
