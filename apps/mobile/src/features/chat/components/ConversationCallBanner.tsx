import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Column, Icon, Row, Text } from "../../../components/ui";
import { size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { CALL_ICONS } from "../../calls/callDisplay";
import { useCallSession } from "../../calls/callStore";
import { useRunningMeeting } from "../../calls/queries";
import { useStartCall } from "../../calls/useStartCall";
import type { Conversation } from "../types";

/** Offers to join the meeting that is running in the conversation. */
export function ConversationCallBanner({
  conversation
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const call = useRunningMeeting(conversation.id);
  const session = useCallSession();
  const startCall = useStartCall();
  if (!call || session?.target.conversationId === conversation.id) return null;
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: tones.green.tint }]}>
      <Icon name={CALL_ICONS[call.type]} tone="green" />
      <Column isFlexible>
        <Text variant="rowTitle" tone="green">
          {t("calls.meeting.running")}
        </Text>
        <Text variant="secondary" tone="green" numberOfLines={1}>
          {call.participants.map(participant => participant.name).join(", ")}
        </Text>
      </Column>
      <Button
        label={t("calls.join")}
        requiresConnection
        style={styles.button}
        onPress={() => startCall(conversation, call.type, true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  button: { minHeight: size.touchTarget }
});
