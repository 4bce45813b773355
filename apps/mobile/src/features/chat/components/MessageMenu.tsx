import { REACTION_EMOJIS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionSheet, Gutter, Row, Text, Touchable, useFeedback } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { useIsOnline, useServices } from "../../../services/appRuntime";
import { radius, size } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { describeContent } from "../messageDisplay";
import { useMessageChange } from "../queries";
import type { Conversation, Message } from "../types";
import { Quote } from "./Quote";

const EXCERPT_LENGTH = 80;

interface MessageMenuProps {
  conversation: Conversation;
  message: Message;
  onChoose(action: "reply" | "edit" | "forward" | "receipts"): void;
  onClose(): void;
}

function ReactionBar({
  message,
  onClose
}: Pick<MessageMenuProps, "message" | "onClose">): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const changeMessage = useMessageChange();
  const ownEmoji = message.reactions.find(reaction => reaction.userId === userId)?.emoji;

  function toggleReaction(emoji: (typeof REACTION_EMOJIS)[number]): void {
    onClose();
    const body = { emoji: emoji === ownEmoji ? null : emoji };
    void changeMessage(api =>
      api.put("/messages/{messageId}/reaction", { path: { messageId: message.id }, body })
    );
  }

  return (
    <Row justify="space-between">
      {REACTION_EMOJIS.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={t("chat.message.reactWith", { emoji })}
          role="radio"
          aria-checked={emoji === ownEmoji}
          disabled={!isOnline}
          onPress={() => toggleReaction(emoji)}
          style={[styles.reaction, emoji === ownEmoji && { backgroundColor: tones.green.tint }]}
        >
          <Text variant="tabTitle" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function MessageMenu({
  conversation,
  message,
  onChoose,
  onClose
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { clipboard } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const changeMessage = useMessageChange();
  const isOwn = message.senderId === userId;
  const isAdmin = conversation.members.some(member => member.partyId === userId && member.isAdmin);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("chat.message.deleteTitle"),
      message: t("chat.message.deleteMessage", {
        text: [...describeContent(message)].slice(0, EXCERPT_LENGTH).join("")
      }),
      confirmLabel: t("chat.message.delete"),
      isDestructive: true
    });
    if (isConfirmed)
      await changeMessage(api =>
        api.delete("/messages/{messageId}", { path: { messageId: message.id } })
      );
  }

  return (
    <ActionSheet
      title={t("chat.message.actions")}
      header={
        <Gutter>
          <Quote title={message.senderName} text={describeContent(message)} />
          <ReactionBar message={message} onClose={onClose} />
        </Gutter>
      }
      onClose={onClose}
      actions={[
        !conversation.isClosed && {
          label: t("chat.message.reply"),
          icon: "reply-outline",
          onPress: () => onChoose("reply")
        },
        message.text !== "" && {
          label: t("chat.message.copy"),
          icon: "content-copy",
          tone: "blue",
          onPress: () =>
            clipboard.copyText(message.text).then(() => showToast(t("chat.message.copied")))
        },
        {
          label: t("chat.message.forward"),
          icon: "share-outline",
          tone: "violet",
          onPress: () => onChoose("forward")
        },
        isOwn &&
          !message.isForwarded && {
            label: t("chat.message.edit"),
            icon: "pencil-outline",
            tone: "amber",
            requiresConnection: true,
            onPress: () => onChoose("edit")
          },
        isOwn &&
          conversation.kind === "group" && {
            label: t("chat.message.receipts"),
            icon: "check-all",
            tone: "blue",
            onPress: () => onChoose("receipts")
          },
        (isOwn || isAdmin) && {
          label: t("chat.message.delete"),
          icon: "trash-can-outline",
          tone: "red",
          requiresConnection: true,
          onPress: confirmDeletion
        }
      ]}
    />
  );
}

const styles = StyleSheet.create({
  reaction: {
    width: size.button,
    height: size.button,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center"
  }
});
