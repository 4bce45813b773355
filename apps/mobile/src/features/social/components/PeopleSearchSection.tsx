import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Gutter, NoResultsState, PagedList, Text } from "../../../components/ui";
import type { DiscoverSectionProps } from "../../discover/sectionProps";
import { usePeople, useSuggestionsQuery } from "../queries";
import { ConnectionRow } from "./ConnectionRow";
import { ConnectionsLink } from "./NetworkLinks";

function Suggestions(): ReactElement {
  const { t } = useTranslation();
  const query = useSuggestionsQuery();
  return (
    <PagedList
      query={query}
      header={
        <>
          <ConnectionsLink />
          {Boolean(query.data?.length) && (
            <Gutter>
              <Text variant="screenTitle" role="heading">
                {t("social.suggestions")}
              </Text>
            </Gutter>
          )}
        </>
      }
      renderItem={person => {
        const reason = person.isTeammate
          ? t("social.teammate")
          : t("social.mutualCount", { count: person.mutualCount });
        return (
          <ConnectionRow
            key={person.id}
            person={person}
            subtitle={[person.headline, reason].filter(Boolean).join("\n")}
          />
        );
      }}
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title={t("social.people.emptyTitle")}
          message={t("social.people.emptyMessage")}
        />
      }
    />
  );
}

function SearchResults({ search, onClearSearch }: DiscoverSectionProps): ReactElement {
  return (
    <PagedList
      query={usePeople(search)}
      renderItem={person => <ConnectionRow key={person.id} person={person} />}
      emptyState={<NoResultsState search={search} onClear={onClearSearch} />}
    />
  );
}

export function PeopleSearchSection(props: DiscoverSectionProps): ReactElement {
  return props.search ? <SearchResults {...props} /> : <Suggestions />;
}
