import { MIN_MESSAGE_SEARCH_LENGTH } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  EmptyState,
  ListRow,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import type { Schemas } from "../../../services/api/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { describeContent, getFirstName, useChatTimeFormatters } from "../messageDisplay";
import { useMessageSearch } from "../queries";

const EXCERPT_LEAD_LENGTH = 40;

/** Starts a long text at a word shortly before the match, so that the match is visible. */
function createExcerpt(text: string, search: string): string {
  const matchIndex = text.toLowerCase().indexOf(search.toLowerCase());
  const spaceIndex = text.lastIndexOf(" ", matchIndex - EXCERPT_LEAD_LENGTH);
  return spaceIndex > 0 ? `…${text.slice(spaceIndex + 1)}` : text;
}

export function MessageSearchScreen({
  navigation,
  route
}: ScreenProps<"MessageSearch">): ReactElement {
  const { t } = useTranslation();
  const { formatListTime } = useChatTimeFormatters();
  const conversationId = route.params?.conversationId;
  const [searchText, setSearchText] = useState(route.params?.search ?? "");
  const search = useDebouncedValue(searchText.trim());

  function renderResult(message: Schemas["MessageSearchResult"]): ReactElement {
    const text = createExcerpt(describeContent(message), search);
    const title = conversationId ? message.senderName : message.conversationTitle;
    const params = { conversationId: message.conversationId, messageNumber: message.number };
    return (
      <ListRow
        title={title}
        subtitle={
          conversationId
            ? text
            : t("chat.list.namedPreview", { name: getFirstName(message.senderName), text })
        }
        leading={<Avatar name={title} />}
        trailing={<Text variant="secondary">{formatListTime(message.sentAt)}</Text>}
        onPress={() => navigation.push("Conversation", params)}
      />
    );
  }

  return (
    <Screen title={t("chat.search.title")}>
      <SearchField
        autoFocus={!route.params?.search}
        placeholder={t("chat.search.title")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={useMessageSearch(search, conversationId)}
        renderItem={renderResult}
        emptyState={
          search.length < MIN_MESSAGE_SEARCH_LENGTH ? (
            <EmptyState
              icon="text-search"
              title={t("chat.search.hintTitle")}
              message={t("chat.search.hintMessage", { length: MIN_MESSAGE_SEARCH_LENGTH })}
            />
          ) : (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          )
        }
      />
    </Screen>
  );
}
