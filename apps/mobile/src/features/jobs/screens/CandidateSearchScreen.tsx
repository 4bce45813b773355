import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  EmptyState,
  ListRow,
  NoResultsState,
  PagedList,
  Screen,
  SearchField
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useCandidateSearchQuery } from "../recruitmentQueries";

export function CandidateSearchScreen({
  navigation
}: ScreenProps<"CandidateSearch">): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen title={t("jobs.candidates.title")} subtitle={t("jobs.candidates.subtitle")}>
      <SearchField
        placeholder={t("jobs.candidates.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={useCandidateSearchQuery(search)}
        renderItem={({ id, name, headline, avatarUrl, location, skills }) => (
          <ListRow
            title={name}
            subtitle={[location, skills.slice(0, 3).join(", ") || headline]
              .filter(Boolean)
              .join(" · ")}
            leading={<Avatar name={name} url={avatarUrl} />}
            onPress={() => navigation.navigate("Candidate", { userId: id })}
          />
        )}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="account-search-outline"
              tone="amber"
              title={t("jobs.candidates.emptyTitle")}
              message={t("jobs.candidates.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}
