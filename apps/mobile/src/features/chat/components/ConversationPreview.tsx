import i18next from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row, Text } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import type { Tone } from "../../../styles/theme";
import { CARDS } from "../cards";
import { useDraft } from "../draftStore";
import {
  describeContent,
  describeGroupEvent,
  describeOutgoing,
  getFirstName
} from "../messageDisplay";
import { useQueuedMessages } from "../outbox";
import type { ConversationSummary } from "../types";
import { useTypistName } from "../typingStore";
import { StatusMark, type MarkStatus } from "./StatusMark";

interface Preview {
  text: string;
  tone?: Tone;
  status?: MarkStatus;
}

function describeLastMessage(conversation: ConversationSummary, userId: string): Preview {
  const message = conversation.lastMessage;
  if (!message) return { text: "" };
  const isOwnParty = message.partyId === conversation.partyId;
  if (message.groupEvent) return { text: describeGroupEvent(message, message.groupEvent, userId) };
  if (message.card)
    return CARDS[message.card.kind].describePreview(message.card.parameters, isOwnParty);

  const text = describeContent(message);
  if (message.isDeleted || (!isOwnParty && conversation.kind !== "group")) return { text };
  const name =
    message.senderId === userId ? i18next.t("chat.you") : getFirstName(message.senderName);
  return {
    text: i18next.t("chat.list.namedPreview", { name, text }),
    status: isOwnParty ? conversation.lastMessageStatus : undefined
  };
}

/** One line: who is typing, else the draft, else a queued message, else the last message. */
export function ConversationPreview({
  conversation
}: {
  conversation: ConversationSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const typistName = useTypistName(conversation.id);
  const [draft] = useDraft(conversation.id);
  const queued = useQueuedMessages(conversation.id).at(-1);

  if (typistName !== undefined) {
    return (
      <Text color="primary" numberOfLines={1} style={[styles.line, styles.typing]}>
        {conversation.kind === "direct"
          ? t("chat.typing")
          : t("chat.typingName", { name: getFirstName(typistName) })}
      </Text>
    );
  }
  if (draft.trim() && conversation.unreadCount === 0) {
    return (
      <Text color="textSecondary" numberOfLines={1} style={styles.line}>
        <Text color="danger">{t("chat.list.draft")}</Text>
        {describeContent({ text: draft, fileKind: null })}
      </Text>
    );
  }
  const { text, tone, status }: Preview = queued
    ? { text: describeOutgoing(queued.payload), status: queued.problem ? "failed" : "queued" }
    : describeLastMessage(conversation, userId);
  return (
    <Row gap="xs" isFlexible>
      {status && <StatusMark status={status} />}
      <Text color="textSecondary" tone={tone} numberOfLines={1} style={styles.line}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 }, typing: { fontStyle: "italic" } });
