import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import { ConversationRow } from "../components/ConversationRow";
import { useConversations } from "../queries";

export function ArchivedChatsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("chat.list.archived")} offlineMessage={t("chat.offline")}>
      <PagedList
        query={useConversations("archived")}
        renderItem={conversation => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        )}
        emptyState={
          <EmptyState
            icon="archive-outline"
            tone="blue"
            title={t("chat.list.noArchivedTitle")}
            message={t("chat.list.noArchivedMessage")}
          />
        }
      />
    </Screen>
  );
}
