import { getMessageStatus } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text, Touchable } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { CARDS } from "../cards";
import { describeContent } from "../messageDisplay";
import type { Conversation, Message } from "../types";
import { Bubble } from "./Bubble";
import { MessageFiles } from "./MessageFiles";
import { Quote } from "./Quote";

export interface MessageHandlers {
  onOpenMenu(message: Message): void;
  onOpenReactions(message: Message): void;
  onShowMessage(number: number): void;
}

interface SentMessageProps extends MessageHandlers {
  conversation: Conversation;
  message: Message;
  startsRun: boolean;
}

function summarizeReactions(reactions: Message["reactions"]): string {
  const emojis = [...new Set(reactions.map(reaction => reaction.emoji))].join(" ");
  return reactions.length > 1 ? `${emojis} ${reactions.length}` : emojis;
}

export function SentMessage({
  conversation,
  message,
  startsRun,
  ...handlers
}: SentMessageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useAccount();
  const { card, replyTo, media, reactions } = message;
  const isOwn = message.partyId === conversation.partyId;
  // In a business's conversation, both sides see which member answered.
  const hasSeveralSenders = conversation.kind === "group" || message.partyId !== message.senderId;
  const showsSender = startsRun && hasSeveralSenders && message.senderId !== userId;
  const recipients = conversation.members.filter(member => member.partyId !== message.partyId);
  const isUserMessage = !card && !message.isDeleted;
  const openMenu = isUserMessage ? () => handlers.onOpenMenu(message) : undefined;
  const Card = card && CARDS[card.kind].Component;

  return (
    <>
      <Bubble
        {...message}
        isOwn={isOwn}
        isWide={card !== null || media.length > 0}
        senderName={showsSender ? message.senderName : undefined}
        text={
          message.text ||
          (media.length === 0 ? describeContent({ text: "", fileKind: message.fileKind }) : "")
        }
        time={message.sentAt}
        status={isOwn && isUserMessage ? getMessageStatus(message.number, recipients) : undefined}
        onOpenMenu={openMenu}
      >
        {replyTo && (
          <Touchable
            accessibilityHint={t("chat.message.showQuoted")}
            onPress={() => handlers.onShowMessage(replyTo.number)}
            onLongPress={openMenu}
          >
            <Quote title={replyTo.senderName} text={describeContent(replyTo)} />
          </Touchable>
        )}
        {Card && <Card key={card.id} cardId={card.id} message={message} />}
        {media.length > 0 && <MessageFiles media={media} onLongPress={openMenu} />}
      </Bubble>
      {reactions.length > 0 && (
        <Touchable
          aria-label={t("chat.message.reactionSummary", { emojis: summarizeReactions(reactions) })}
          hitSlop={spacing.md}
          onPress={() => handlers.onOpenReactions(message)}
          style={[
            styles.reactions,
            {
              alignSelf: isOwn ? "flex-end" : "flex-start",
              backgroundColor: colors.cardBackground,
              borderColor: colors.conversationBackground
            }
          ]}
        >
          <Text variant="label">{summarizeReactions(reactions)}</Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reactions: {
    marginTop: -spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderWidth: 2,
    borderRadius: radius.full
  }
});
