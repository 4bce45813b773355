import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, NoResultsState, PagedList, SearchField } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { usePeople } from "../../social/queries";

interface PeoplePickerProps {
  /** Shown above the list until the user searches. */
  header?: ReactElement;
  renderPerson(person: Schemas["UserSummary"]): ReactElement;
}

/** The user's connections and teammates, with a search over everyone. */
export function PeoplePicker({ header, renderPerson }: PeoplePickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <SearchField
        placeholder={t("chat.newChat.searchPeople")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={usePeople(search)}
        header={search ? undefined : header}
        renderItem={renderPerson}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="account-search-outline"
              title={t("chat.newChat.emptyTitle")}
              message={t("chat.newChat.emptyMessage")}
            />
          )
        }
      />
    </>
  );
}
