import { MAX_UNREAD_COUNT } from "@tradehall/shared";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import {
  ActionSheet,
  Column,
  CountBadge,
  Icon,
  Row,
  SwipeableRow,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { maxFontScale, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useChatTimeFormatters } from "../messageDisplay";
import type { ConversationSummary } from "../types";
import { useConversationActions } from "../useConversationActions";
import { ConversationAvatar } from "./ConversationAvatar";
import { ConversationPreview } from "./ConversationPreview";

function Indicator({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="img" aria-label={label}>
      {children}
    </View>
  );
}

/** Give it the conversation's id as its key, because lists recycle rows. */
export function ConversationRow({
  conversation
}: {
  conversation: ConversationSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { formatListTime } = useChatTimeFormatters();
  const actions = useConversationActions(conversation);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { title, unreadCount, inboxName, isMuted } = conversation;
  const isUrgent = unreadCount > 0 && !isMuted;

  return (
    <SwipeableRow actions={actions}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate("Conversation", { conversationId: conversation.id })}
        onLongPress={() => setIsMenuOpen(true)}
        style={({ pressed }) => [
          styles.row,
          pressed && { backgroundColor: colors.inputBackground }
        ]}
      >
        <ConversationAvatar conversation={conversation} size={50} />
        <Column isFlexible gap="xs">
          <Row gap="sm">
            <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
              {title}
              {inboxName && (
                <Text variant="secondary">{` · ${t("chat.inbox", { name: inboxName })}`}</Text>
              )}
            </Text>
            <Text
              variant={isUrgent ? "label" : "secondary"}
              color={isUrgent ? "primary" : undefined}
              maxFontSizeMultiplier={maxFontScale.fixed}
            >
              {formatListTime(conversation.lastMessageAt)}
            </Text>
          </Row>
          <Row gap="sm">
            <ConversationPreview conversation={conversation} />
            {conversation.hasUnreadMention && (
              <Indicator label={t("chat.list.mentioned")}>
                <Icon name="at" size={18} color="primary" />
              </Indicator>
            )}
            {isMuted && (
              <Indicator label={t("chat.list.muted")}>
                <Icon name="bell-off-outline" size={18} color="textSecondary" />
              </Indicator>
            )}
            {conversation.isPinned && (
              <Indicator label={t("chat.list.pinned")}>
                <Icon name="pin-outline" size={18} color="textSecondary" />
              </Indicator>
            )}
            {unreadCount > 0 && (
              <Indicator label={t("chat.list.unreadCount", { count: unreadCount })}>
                <CountBadge
                  label={
                    unreadCount < MAX_UNREAD_COUNT
                      ? String(unreadCount)
                      : `${MAX_UNREAD_COUNT - 1}+`
                  }
                />
              </Indicator>
            )}
          </Row>
        </Column>
      </Pressable>
      {isMenuOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 70,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  title: { flex: 1 }
});
