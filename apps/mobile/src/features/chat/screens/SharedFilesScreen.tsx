import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  Gutter,
  ListSkeleton,
  PagedList,
  QueryContent,
  Screen,
  Text
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import type { ScreenProps } from "../../../navigation/types";
import { loadNextPage } from "../../../services/usePagedQuery";
import { MessageFiles } from "../components/MessageFiles";
import { SharedMediaGrid } from "../components/SharedMediaGrid";
import { useSharedFiles, type SharedFileKind } from "../queries";
import type { Media, Message } from "../types";

const KINDS: SharedFileKind[] = ["visual", "document", "audio"];

/** A file that was forwarded within the conversation is listed once. */
function listVisuals(messages: Message[]): Media[] {
  const visuals = messages
    .flatMap(message => message.media)
    .filter(media => media.kind === "image" || media.kind === "video");
  return [...new Map(visuals.map(media => [media.id, media])).values()];
}

export function SharedFilesScreen({ route }: ScreenProps<"SharedFiles">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [kind, setKind] = useState<SharedFileKind>("visual");
  const query = useSharedFiles(route.params.conversationId, kind);
  const emptyState = (
    <EmptyState
      icon="image-multiple-outline"
      tone="violet"
      title={t("chat.shared.emptyTitle")}
      message={t("chat.shared.emptyMessage")}
    />
  );

  return (
    <Screen title={t("chat.shared.title")}>
      <Chips
        options={KINDS.map(value => ({ value, label: t(`chat.shared.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === "visual" ? (
        <QueryContent query={query} skeleton={<ListSkeleton />}>
          {messages =>
            messages.length > 0 ? (
              <SharedMediaGrid
                items={listVisuals(messages)}
                onEndReached={() => loadNextPage(query)}
              />
            ) : (
              emptyState
            )
          }
        </QueryContent>
      ) : (
        <PagedList
          query={query}
          emptyState={emptyState}
          renderItem={message => (
            <Gutter gap="xs">
              <MessageFiles media={message.media} />
              <Text variant="secondary">{`${message.senderName} · ${formatDateTime(message.sentAt)}`}</Text>
            </Gutter>
          )}
        />
      )}
    </Screen>
  );
}
