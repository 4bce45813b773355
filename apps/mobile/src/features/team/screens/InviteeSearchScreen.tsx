import { MIN_USER_SEARCH_LENGTH } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  StatusBadge
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { PlanGate } from "../../business/components/PlanGate";
import { useTeamQuery, useUserSearchQuery } from "../queries";

function SearchResults({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const team = useTeamQuery().data ?? [];
  return (
    <PagedList
      query={useUserSearchQuery(search)}
      renderItem={({ id, name, headline, avatarUrl }) => {
        const status = team.find(member => member.userId === id)?.status;
        return (
          <ListRow
            title={name}
            subtitle={headline}
            leading={<Avatar name={name} url={avatarUrl} size={44} />}
            trailing={
              status && (
                <StatusBadge
                  label={t(`team.statuses.${status}`)}
                  tone={status === "active" ? "green" : "amber"}
                />
              )
            }
            onPress={status ? undefined : () => navigation.navigate("InviteMember", { userId: id })}
          />
        );
      }}
      emptyState={
        <EmptyState
          icon="account-question-outline"
          tone="blue"
          title={t("team.invite.noResultsTitle", { search })}
          message={t("team.invite.noResultsMessage")}
        />
      }
    />
  );
}

export function InviteeSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const title = t("team.invite.title");
  return (
    <PlanGate title={title} resource="members">
      <Screen title={title}>
        <SearchField
          placeholder={t("team.invite.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
        {search.length >= MIN_USER_SEARCH_LENGTH ? (
          <SearchResults search={search} />
        ) : (
          <EmptyState
            icon="account-search-outline"
            tone="amber"
            title={t("team.invite.emptyTitle")}
            message={t("team.invite.emptyMessage")}
          />
        )}
      </Screen>
    </PlanGate>
  );
}
