import { MIN_MESSAGE_SEARCH_LENGTH } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { ChatListCallButton } from "../components/ChatListCallButton";
import { ConversationRow } from "../components/ConversationRow";
import { useConversations, useInboxQuery } from "../queries";

const FILTERS = ["all", "unread", "groups", "business"] as const;

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useConversations(filter, search);
  const archivedCount = useInboxQuery().data?.archivedConversationCount ?? 0;
  const newChat = { label: t("chat.newChat.title"), onPress: () => navigation.navigate("NewChat") };

  function renderHeader(): ReactElement | undefined {
    if (search.length >= MIN_MESSAGE_SEARCH_LENGTH) {
      return (
        <ListRow
          title={t("chat.list.searchMessages", { search })}
          leading={<IconTile icon="text-search" tone="blue" size={50} isRound />}
          onPress={() => navigation.navigate("MessageSearch", { search })}
        />
      );
    }
    if (search || filter !== "all" || archivedCount === 0) return undefined;
    return (
      <ListRow
        title={t("chat.list.archived")}
        leading={<IconTile icon="archive-outline" tone="blue" size={50} isRound />}
        trailing={<Text variant="secondary">{archivedCount}</Text>}
        onPress={() => navigation.navigate("ArchivedChats")}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (!search && filter === "all")
      return (
        <EmptyState
          icon="message-text-outline"
          title={t("chat.list.emptyTitle")}
          message={t("chat.list.emptyMessage")}
          action={newChat}
        />
      );
    if (!search && filter === "unread")
      return (
        <EmptyState
          icon="check-all"
          title={t("chat.list.noUnreadTitle")}
          message={t("chat.list.noUnreadMessage")}
        />
      );
    return (
      <NoResultsState
        search={search}
        onClear={() => {
          setSearchText("");
          setFilter("all");
        }}
      />
    );
  }

  return (
    <Screen
      kind="tab"
      title={t("chat.title")}
      offlineMessage={t("chat.offline")}
      actions={
        <>
          <ChatListCallButton />
          <IconButton icon="square-edit-outline" {...newChat} />
        </>
      }
    >
      <SearchField
        placeholder={t("common.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        options={FILTERS.map(value => ({ value, label: t(`chat.list.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        query={query}
        header={renderHeader()}
        renderItem={conversation => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        )}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
