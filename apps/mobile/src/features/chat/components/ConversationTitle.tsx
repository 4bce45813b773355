import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Column, Text, Touchable } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useIsRealtimeConnected } from "../../../services/realtime/hooks";
import { size, spacing } from "../../../styles/theme";
import { getFirstName, useChatTimeFormatters } from "../messageDisplay";
import type { Conversation } from "../types";
import { useTypistName } from "../typingStore";

export function useConversationSubtitle({
  kind,
  members,
  inboxName,
  presence,
  otherUserId
}: Conversation): string {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatters();
  const { isToday } = useChatTimeFormatters();
  const isConnected = useIsRealtimeConnected();

  if (kind === "group") return t("chat.memberCount", { count: members.length });
  if (kind === "business")
    return inboxName ? t("chat.answeringFor", { name: inboxName }) : t("chat.business");
  if (presence?.isOnline && isConnected) return t("chat.online");
  if (!presence?.lastSeenAt)
    return members.find(member => member.partyId === otherUserId)?.headline ?? "";
  return isToday(presence.lastSeenAt)
    ? t("chat.lastSeenAt", { time: formatTime(presence.lastSeenAt) })
    : t("chat.lastSeenOn", { day: formatDate(presence.lastSeenAt) });
}

/** The header's picture, title and status line. It opens the chat's info. */
export function ConversationTitle({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const typistName = useTypistName(conversation.id);
  const subtitle = useConversationSubtitle(conversation);
  const { title } = conversation;
  const typingText =
    typistName &&
    (conversation.kind === "direct"
      ? t("chat.typing")
      : t("chat.typingName", { name: getFirstName(typistName) }));

  return (
    <Touchable
      aria-label={t("chat.conversation.openInfo", { title })}
      onPress={() => navigation.navigate("ConversationInfo", { conversationId: conversation.id })}
      style={styles.title}
    >
      <Avatar name={conversation.title} url={conversation.pictureUrl} />
      <Column isFlexible>
        <Text variant="rowTitle" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {typingText || subtitle ? (
          <Text variant="secondary" color={typingText ? "primary" : undefined} numberOfLines={1}>
            {typingText || subtitle}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginLeft: -spacing.sm
  }
});
