import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { describeGroupEvent, useChatTimeFormatters } from "../messageDisplay";
import type { TimelineRow } from "../timelineRows";
import type { Conversation } from "../types";
import { QueuedBubble } from "./QueuedBubble";
import { SentMessage, type MessageHandlers } from "./SentMessage";

interface TimelineItemProps extends MessageHandlers {
  row: TimelineRow;
  conversation: Conversation;
  isFirstUnread: boolean;
  isHighlighted: boolean;
}

function Notice({ text, isDay = false }: { text: string; isDay?: boolean }): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: useTheme().colors.cardBackground }]}>
      <Text
        variant={isDay ? "label" : "secondary"}
        role={isDay ? "heading" : undefined}
        align="center"
      >
        {text}
      </Text>
    </View>
  );
}

export function TimelineItem({
  row,
  isFirstUnread,
  isHighlighted,
  ...messageProps
}: TimelineItemProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { userId } = useAccount();
  const { formatRelativeDay } = useChatTimeFormatters();

  function renderContent(): ReactElement {
    if (row.kind === "queued") return <QueuedBubble key={row.id} item={row.item} />;
    const { message, startsRun } = row;
    if (message.groupEvent)
      return <Notice text={describeGroupEvent(message, message.groupEvent, userId)} />;
    return (
      <SentMessage {...messageProps} message={message} startsRun={startsRun || isFirstUnread} />
    );
  }

  return (
    <View>
      {row.dayStart && <Notice text={formatRelativeDay(row.dayStart)} isDay />}
      {isFirstUnread && (
        <View style={[styles.unreadDivider, { backgroundColor: tones.green.tint }]}>
          <Text variant="label" tone="green" role="heading" align="center">
            {t("chat.conversation.unreadDivider")}
          </Text>
        </View>
      )}
      <View
        style={[
          styles.content,
          row.kind === "sent" && row.startsRun && styles.runStart,
          isHighlighted && { backgroundColor: tones.amber.tint }
        ]}
      >
        {renderContent()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs / 2 },
  runStart: { marginTop: spacing.xs },
  notice: {
    alignSelf: "center",
    maxWidth: "88%",
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile
  },
  unreadDivider: { marginVertical: spacing.sm, paddingVertical: spacing.xs }
});
