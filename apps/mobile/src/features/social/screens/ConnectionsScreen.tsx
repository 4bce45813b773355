import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useOpenDiscover } from "../../discover/sectionStore";
import { ConnectionRow } from "../components/ConnectionRow";
import { CONNECTION_LISTS, useConnectionsQuery, useNetworkSummary } from "../queries";

export function ConnectionsScreen({ navigation, route }: ScreenProps<"Connections">): ReactElement {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();
  const list = CONNECTION_LISTS.find(name => name === route.params?.list) ?? "connected";
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const requestCount = useNetworkSummary()?.receivedCount;
  const findPeople = { label: t("social.findPeople"), onPress: () => openDiscover("people") };
  const options = CONNECTION_LISTS.map(value => {
    const label = t(`social.lists.${value}.label`);
    return {
      value,
      label: value === "received" && requestCount ? `${label} · ${requestCount}` : label
    };
  });

  return (
    <Screen
      title={t("social.connections")}
      actions={<IconButton icon="account-plus-outline" {...findPeople} />}
    >
      <SearchField
        placeholder={t("social.searchConnections")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        options={options}
        value={list}
        onChange={value => navigation.setParams({ list: value })}
      />
      <PagedList
        query={useConnectionsQuery(list, search)}
        renderItem={person => <ConnectionRow key={person.id} person={person} />}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title={t(`social.lists.${list}.emptyTitle`)}
              message={t(`social.lists.${list}.emptyMessage`)}
              action={findPeople}
            />
          )
        }
      />
    </Screen>
  );
}
