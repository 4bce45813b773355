import { CONTACT_KINDS } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  SelectSheet
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { ConnectionPickerSheet } from "../../crm/components/ConnectionPickerSheet";
import { ImportMenuButton } from "../../imports/components/ImportMenuButton";
import { ContactKindBadge } from "../components/ContactKindBadge";
import { ContactRow } from "../components/ContactRow";
import { useContactSearch, useContactTags } from "../queries";

const GROUPS = ["all", ...CONTACT_KINDS, "archived"] as const;

export function ContactListScreen({ navigation }: ScreenProps<"ContactList">): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const tags = useContactTags();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>("all");
  const [tag, setTag] = useState<string | null>(null);
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const [isConnectionSheetOpen, setIsConnectionSheetOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const kind = CONTACT_KINDS.find(value => value === group);
  const status = group === "archived" ? group : undefined;
  const { query, contacts } = useContactSearch({ kind, status, tag: tag ?? undefined }, search);
  const addAction = hasPermission("contacts.create") && {
    label: t("contacts.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewContact", { kind })
  };

  function clearFilters(): void {
    setSearchText("");
    setGroup("all");
    setTag(null);
  }

  return (
    <Screen
      title={t("contacts.title")}
      subtitle={tag ? t("contacts.tagged", { tag }) : undefined}
      actions={
        <>
          <ImportMenuButton kind="contacts" />
          {hasPermission("contacts.manage") && (
            <IconButton
              icon="account-multiple-plus-outline"
              label={t("crm.link.add")}
              requiresConnection
              onPress={() => setIsConnectionSheetOpen(true)}
            />
          )}
          {addAction && <IconButton icon="plus" {...addAction} />}
        </>
      }
    >
      <SearchField
        placeholder={t("contacts.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
        accessory={
          (tags.length > 0 || tag !== null) && (
            <IconButton
              icon={tag ? "tag" : "tag-outline"}
              tone="green"
              label={t("contacts.filterByTag")}
              onPress={() => setIsTagSheetOpen(true)}
            />
          )
        }
      />
      <Chips
        options={GROUPS.map(value => ({ value, label: t(`contacts.filters.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      <PagedList
        query={query}
        items={contacts}
        renderItem={contact => (
          <ContactRow
            contact={contact}
            trailing={<ContactKindBadge kind={contact.kind} />}
            onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
          />
        )}
        emptyState={
          search || tag || status ? (
            <NoResultsState search={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="card-account-details-outline"
              tone="violet"
              title={kind ? t(`contacts.noneOfKind.${kind}`) : t("contacts.emptyTitle")}
              message={t("contacts.emptyMessage")}
              action={addAction}
            />
          )
        }
      />
      {isConnectionSheetOpen && (
        <ConnectionPickerSheet
          onLinked={contactId => navigation.navigate("ContactDetail", { contactId })}
          onClose={() => setIsConnectionSheetOpen(false)}
        />
      )}
      {isTagSheetOpen && (
        <SelectSheet
          title={t("contacts.filterByTag")}
          options={[null, ...tags].map(value => ({ value, label: value ?? t("contacts.anyTag") }))}
          value={tag}
          onChange={setTag}
          onClose={() => setIsTagSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
