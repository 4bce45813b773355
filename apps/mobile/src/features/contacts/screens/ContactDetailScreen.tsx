import type { ContactKind, DocumentSide } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  IconButton,
  QueryContent,
  Screen,
  ScrollContent,
  useFeedback
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ActivityShortcuts } from "../../crm/components/ActivityShortcuts";
import { ContactLinkSection } from "../../crm/components/ContactLinkSection";
import { TimelineSection } from "../../crm/components/TimelineSection";
import { ContactDocumentsSection } from "../../documents/components/ContactDocumentsSection";
import { ContactAccountCard } from "../../pos/components/ContactAccountCard";
import { ContactBalanceCard } from "../components/ContactBalanceCard";
import { ContactDetailsSection, ContactHeaderCard } from "../components/ContactCards";
import { useContactQuery, useSetContactArchived, type Contact } from "../queries";

const SIDES_BY_CONTACT_KIND: Record<ContactKind, DocumentSide[]> = {
  customer: ["sales"],
  supplier: ["purchases"],
  partner: ["sales", "purchases"]
};

function ArchiveButton({ contact: { id, name, isArchived } }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const { mutate, isPending } = useSetContactArchived(id);

  async function toggleArchived(): Promise<void> {
    const confirmation = {
      title: t("contacts.archiveTitle", { name }),
      message: t("contacts.archiveMessage"),
      confirmLabel: t("contacts.archiveConfirm"),
      isDestructive: true
    };
    if (isArchived || (await requestConfirmation(confirmation)))
      mutate(!isArchived, { onError: showErrorToast });
  }

  return (
    <Button
      label={t(isArchived ? "contacts.restore" : "contacts.archive")}
      variant={isArchived ? "tonal" : "danger"}
      isLoading={isPending}
      requiresConnection
      onPress={toggleArchived}
    />
  );
}

export function ContactDetailScreen({
  navigation,
  route
}: ScreenProps<"ContactDetail">): ReactElement {
  const { t } = useTranslation();
  const query = useContactQuery(route.params.contactId);
  const { hasPermission } = useWorkspace();
  const canManage = hasPermission("contacts.manage");
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t("contacts.editTitle")}
      requiresConnection
      onPress={() => navigation.navigate("EditContact", route.params)}
    />
  );

  function listVisibleSides({ kind }: Contact): DocumentSide[] {
    return SIDES_BY_CONTACT_KIND[kind].filter(side => hasPermission(`${side}.view`));
  }

  return (
    <Screen
      title={t("contacts.detailTitle")}
      isGrouped
      actions={canManage && query.data && editButton}
    >
      <QueryContent query={query}>
        {contact => (
          <ScrollContent onRefresh={query.refetch}>
            {contact.isArchived && (
              <Banner tone="amber" icon="archive-outline" message={t("contacts.archivedNotice")} />
            )}
            <ContactHeaderCard contact={contact} />
            {hasPermission("crm.manage") && <ActivityShortcuts contactId={contact.id} />}
            {contact.kind !== "supplier" && <ContactAccountCard contactId={contact.id} />}
            {/* The point of sale's card already shows a customer's balance. */}
            {listVisibleSides(contact)
              .filter(side => side === "purchases" || !hasPermission("pos.sell"))
              .map(side => (
                <ContactBalanceCard key={side} side={side} contactId={contact.id} />
              ))}
            <TimelineSection contactId={contact.id} />
            {listVisibleSides(contact).map(side => (
              <ContactDocumentsSection key={side} side={side} contactId={contact.id} />
            ))}
            <ContactDetailsSection contact={contact} />
            <ContactLinkSection contact={contact} />
            {canManage && <ArchiveButton contact={contact} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
