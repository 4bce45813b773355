import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { CONTACT_KIND_BY_SIDE } from "../documentDisplay";
import type { DocumentSummary } from "../queries";

export function ContactLinkCard({
  record: { side, contactId, contactName }
}: {
  record: Pick<DocumentSummary, "side" | "contactId" | "contactName">;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canView = useWorkspace().hasPermission("contacts.view");
  return (
    <RowGroup>
      <ListRow
        title={contactName}
        subtitle={t(`contacts.kinds.${CONTACT_KIND_BY_SIDE[side]}`)}
        leading={<Avatar name={contactName} size={44} />}
        onPress={canView ? () => navigation.push("ContactDetail", { contactId }) : undefined}
      />
    </RowGroup>
  );
}
