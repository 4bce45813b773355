import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Pressable, StyleSheet, View } from "react-native";
import { Icon, Row, Text, Touchable } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { radius, spacing, typography, type ColorRole } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { splitText } from "../mentions";
import type { Message } from "../types";
import { StatusMark, type MarkStatus } from "./StatusMark";

const ATTACHMENT_WIDTH = 268;

interface BubbleProps {
  isOwn: boolean;
  /** Gives files and cards a fixed width, which they fill. */
  isWide: boolean;
  senderName?: string;
  isForwarded?: boolean;
  /** A quote, files or a card, above the text. */
  children?: ReactNode;
  text: string;
  mentions?: Message["mentions"];
  isDeleted?: boolean;
  isEdited?: boolean;
  time: string;
  status?: MarkStatus;
  onOpenMenu?(): void;
}

function MessageText({
  text,
  mentions = []
}: Pick<BubbleProps, "text" | "mentions">): ReactElement {
  return (
    <Text style={styles.text}>
      {splitText(text, mentions).map((part, index) => {
        if (part.kind === "plain") return part.text;
        return part.kind === "mention" ? (
          <Text key={index} tone="green" style={styles.mention}>
            {part.text}
          </Text>
        ) : (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => Linking.openURL(part.text)}
          >
            {part.text}
          </Text>
        );
      })}
    </Text>
  );
}

export function Bubble({
  isOwn,
  isWide,
  senderName,
  children,
  onOpenMenu,
  ...message
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const noteColor: ColorRole = isOwn ? "sentMessageTime" : "textSecondary";
  const time = formatTime(message.time);
  const timeText = (
    <Text variant="badge" color={noteColor} style={styles.time}>
      {message.isEdited ? `${t("chat.message.edited")} ${time}` : time}
    </Text>
  );

  return (
    // The bubble is not one accessibility element, so that its links and files stay reachable.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onOpenMenu}
      style={[
        styles.bubble,
        isWide && styles.wide,
        {
          alignSelf: isOwn ? "flex-end" : "flex-start",
          backgroundColor: isOwn ? colors.sentMessageBackground : colors.cardBackground
        }
      ]}
    >
      {senderName && (
        <Text variant="label" tone="green" numberOfLines={1} style={styles.note}>
          {senderName}
        </Text>
      )}
      {message.isForwarded && (
        <Row gap="xs" style={styles.note}>
          <Icon name="share" size={15} color={noteColor} />
          <Text variant="secondary" color={noteColor} style={styles.italic}>
            {t("chat.message.forwarded")}
          </Text>
        </Row>
      )}
      {children}
      <View style={styles.body}>
        {message.isDeleted && (
          <Text color={noteColor} style={[styles.text, styles.italic]}>
            {t("chat.message.deleted")}
          </Text>
        )}
        {message.text ? <MessageText text={message.text} mentions={message.mentions} /> : null}
        <Row gap="xs" style={styles.footer}>
          {onOpenMenu ? (
            <Touchable
              aria-label={`${time}, ${t("chat.message.actions")}`}
              hitSlop={spacing.lg}
              onPress={onOpenMenu}
            >
              {timeText}
            </Touchable>
          ) : (
            timeText
          )}
          {message.status && <StatusMark status={message.status} color={noteColor} />}
        </Row>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "82%", borderRadius: radius.tile, padding: spacing.xs },
  wide: { width: ATTACHMENT_WIDTH },
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs / 2 },
  body: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs / 2
  },
  text: { flexShrink: 1 },
  footer: { marginLeft: "auto" },
  time: { fontWeight: typography.body.fontWeight },
  mention: { fontWeight: typography.rowTitle.fontWeight },
  link: { textDecorationLine: "underline" },
  italic: { fontStyle: "italic" }
});
