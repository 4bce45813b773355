import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Icon,
  ListRow,
  ListSkeleton,
  NoResultsState,
  QueryContent,
  SearchField,
  Sheet,
  useFeedback
} from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { queueMessage } from "../outbox";
import { useConversations } from "../queries";
import type { ConversationSummary, Message } from "../types";
import { ConversationAvatar } from "./ConversationAvatar";

function ConversationChoices({
  onChoose
}: {
  onChoose(conversation: ConversationSummary): void;
}): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useConversations("all", search);
  return (
    <>
      <SearchField
        placeholder={t("common.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {conversations =>
          conversations.length === 0 ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            conversations
              .filter(conversation => !conversation.isClosed)
              .map(conversation => (
                <ListRow
                  key={conversation.id}
                  title={conversation.title}
                  subtitle={
                    conversation.inboxName
                      ? t("chat.answeringFor", { name: conversation.inboxName })
                      : undefined
                  }
                  leading={<ConversationAvatar conversation={conversation} size={40} />}
                  trailing={<Icon name="send-outline" color="primary" />}
                  onPress={() => onChoose(conversation)}
                />
              ))
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={t("chat.forward.more")}
          variant="plain"
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

export function ForwardSheet({
  message,
  onClose
}: {
  message: Message;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useFeedback();

  function forwardMessage({ id: conversationId, title }: ConversationSummary): void {
    queueMessage(account, {
      conversationId,
      text: message.text,
      forwarded: { id: message.id, fileKind: message.fileKind }
    });
    showToast(t("chat.forward.done", { title }));
    onClose();
  }

  return (
    <Sheet title={t("chat.forward.title")} isTall onClose={onClose}>
      <ConversationChoices onChoose={forwardMessage} />
    </Sheet>
  );
}
