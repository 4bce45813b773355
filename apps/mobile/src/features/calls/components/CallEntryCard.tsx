import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, IconTile, Text, Touchable } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { spacing } from "../../../styles/theme";
import type { Message } from "../../chat/types";
import { CALL_ICONS, describeCallEntry } from "../callDisplay";
import { useCallConversation } from "../useStartCall";
import { CardFrame } from "../../chat/components/CardFrame";

/** A call's entry in its conversation. Tapping it calls back, or joins the running meeting. */
export function CallEntryCard({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { callConversation, isStarting } = useCallConversation();
  const { type, title, detail, tone } = describeCallEntry(
    message.card?.parameters ?? {},
    message.senderId === userId
  );
  return (
    <CardFrame>
      <Touchable
        accessibilityHint={t("calls.call")}
        disabled={isStarting}
        onPress={() => callConversation({ conversationId: message.conversationId }, type)}
        style={styles.card}
      >
        <IconTile icon={CALL_ICONS[type]} tone={tone ?? "blue"} isRound />
        <Column isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{detail}</Text>
        </Column>
      </Touchable>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md }
});
