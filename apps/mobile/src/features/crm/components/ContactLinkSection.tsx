import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useIsOnline } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import type { Contact } from "../../contacts/queries";
import { ConnectionPickerSheet } from "./ConnectionPickerSheet";

/** Opens the linked person's or business's page, or offers to link the contact to a connection. */
export function ContactLinkSection({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { hasPermission } = useWorkspace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { linkedBusinessId: businessId, linkedUserId: userId } = contact;

  function openProfile(): void {
    if (businessId) navigation.push("BusinessProfile", { businessId });
    else if (userId) navigation.push("PersonProfile", { userId });
  }

  if (businessId || userId) {
    return (
      <RowGroup>
        <ListRow
          title={t("crm.link.linked")}
          subtitle={t(businessId ? "crm.link.openBusiness" : "crm.link.openPerson")}
          leading={
            <IconTile
              icon={businessId ? "storefront-outline" : "account-check-outline"}
              tone="green"
            />
          }
          onPress={openProfile}
        />
      </RowGroup>
    );
  }
  if (!hasPermission("contacts.manage")) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          title={t("crm.link.title")}
          subtitle={t("crm.link.hint")}
          leading={<IconTile icon="link-variant" tone="violet" />}
          disabled={!isOnline}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <ConnectionPickerSheet contactId={contact.id} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
