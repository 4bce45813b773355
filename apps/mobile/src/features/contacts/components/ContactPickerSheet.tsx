import type { ContactKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormSubmission } from "../../../components/form";
import {
  Banner,
  Button,
  Gutter,
  IconTile,
  ListRow,
  ListSkeleton,
  QueryContent,
  SearchField,
  Sheet,
  Text
} from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useAddContact, useContactSearch, type Contact } from "../queries";
import { useContactForm, useCreatableKinds } from "../useContactForm";
import { BasicContactFields } from "./BasicContactFields";
import { ContactRow } from "./ContactRow";

interface PickerProps {
  kind: ContactKind;
  onSelect(contact: Contact): void;
}

function QuickContactForm({
  kind,
  name,
  onSelect,
  onCancel
}: PickerProps & { name: string; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useContactForm({ kind, name });
  const addContact = useAddContact();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, values =>
    addContact.mutateAsync(values).then(onSelect)
  );
  return (
    <Gutter>
      <BasicContactFields control={form.control} />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("contacts.save")}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
      <Button label={t("common.cancel")} variant="plain" onPress={onCancel} />
    </Gutter>
  );
}

function ContactPicker({ kind, onSelect }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canCreate = useCreatableKinds().includes(kind);
  const [searchText, setSearchText] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const { query, contacts } = useContactSearch({ kind }, search);

  if (isCreating) {
    return (
      <QuickContactForm
        kind={kind}
        name={searchText.trim()}
        onSelect={onSelect}
        onCancel={() => setIsCreating(false)}
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder={t("contacts.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      {canCreate && (
        <ListRow
          title={t(`contacts.addKind.${kind}`)}
          subtitle={isOnline ? undefined : t("contacts.addNeedsConnection")}
          leading={<IconTile icon="account-plus-outline" tone="green" size={44} isRound />}
          disabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      )}
      <QueryContent query={{ ...query, data: contacts }} skeleton={<ListSkeleton />}>
        {rows => (
          <>
            {rows.map(contact => (
              <ContactRow
                key={contact.id}
                contact={contact}
                trailing={null}
                onPress={() => onSelect(contact)}
              />
            ))}
            <Gutter>
              <Text color="textSecondary" align="center">
                {rows.length === 0 &&
                  (search
                    ? t("common.states.noResultsTitle", { search })
                    : t(`contacts.noneOfKind.${kind}`))}
                {query.hasNextPage && isOnline && t("contacts.searchForMore")}
              </Text>
            </Gutter>
          </>
        )}
      </QueryContent>
    </>
  );
}

/** Finds or adds a contact. Choosing one calls `onClose`, then `onSelect`. */
export function ContactPickerSheet({
  kind,
  title,
  onSelect,
  onClose
}: PickerProps & { title: string; onClose(): void }): ReactElement {
  function selectContact(contact: Contact): void {
    onClose();
    onSelect(contact);
  }
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <ContactPicker kind={kind} onSelect={selectContact} />
    </Sheet>
  );
}
