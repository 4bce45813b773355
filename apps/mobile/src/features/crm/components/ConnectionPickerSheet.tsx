import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  NoResultsState,
  PagedList,
  SearchField,
  Sheet,
  useFeedback
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { PersonRow } from "../../social/components/PersonRow";
import { useConnectionsQuery } from "../../social/queries";
import { useLinkConnection } from "../queries";

interface ConnectionPickerProps {
  /** The contact to link. Without it, the chosen person becomes a new contact. */
  contactId?: string;
  onLinked?(contactId: string): void;
  onClose(): void;
}

function ConnectionList({ contactId, onLinked, onClose }: ConnectionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const { mutateAsync } = useLinkConnection();

  function linkPerson(userId: string): void {
    onClose();
    mutateAsync({ userId, contactId }).then(contact => onLinked?.(contact.id), showErrorToast);
  }

  return (
    <>
      <SearchField
        placeholder={t("crm.link.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={useConnectionsQuery("connected", search)}
        renderItem={person => <PersonRow person={person} onPress={() => linkPerson(person.id)} />}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title={t("crm.link.emptyTitle")}
              message={t("crm.link.emptyMessage")}
            />
          )
        }
      />
    </>
  );
}

export function ConnectionPickerSheet(props: ConnectionPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.contactId ? "crm.link.title" : "crm.link.add")}
      isTall
      onClose={props.onClose}
    >
      <ConnectionList {...props} />
    </Sheet>
  );
}
