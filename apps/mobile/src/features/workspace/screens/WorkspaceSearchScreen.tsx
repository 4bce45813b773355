import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, SearchField } from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { SearchResultList } from "../components/SearchResultList";

export function WorkspaceSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen title={t("workspace.search.title")} subtitle={business.name}>
      <SearchField
        autoFocus
        placeholder={t("workspace.search.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      {search ? (
        <SearchResultList search={search} onClear={() => setSearchText("")} />
      ) : (
        <EmptyState
          icon="magnify"
          tone="blue"
          title={t("workspace.search.emptyTitle")}
          message={t("workspace.search.emptyMessage")}
        />
      )}
    </Screen>
  );
}
