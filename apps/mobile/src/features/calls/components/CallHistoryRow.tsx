import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Column, IconButton, ListRow, Row } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import { spacing } from "../../../styles/theme";
import { formatDuration } from "../../media/mediaFormatting";
import { CALL_ICONS } from "../callDisplay";
import type { CallHistoryEntry } from "../queries";
import { useStartCall } from "../useStartCall";

export function CallHistoryRow({ entry }: { entry: CallHistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { userId } = useAccount();
  const { formatDateTime } = useFormatters();
  const startCall = useStartCall();
  const { conversation, conversationId, status, answeredAt, endedAt, type } = entry;
  const direction = entry.callerUserId === userId ? "outgoing" : "incoming";
  const details = [
    t(`calls.history.${status === "missed" || status === "declined" ? status : direction}`),
    status === "left" &&
      answeredAt &&
      endedAt &&
      formatDuration(differenceInMilliseconds(endedAt, answeredAt)),
    formatDateTime(entry.startedAt)
  ];
  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <ListRow
          title={conversation.title}
          titleTone={status === "missed" ? "red" : undefined}
          subtitle={details.filter(Boolean).join(" · ")}
          leading={<Avatar name={conversation.title} url={conversation.pictureUrl} />}
          trailing={null}
          onPress={() => navigation.navigate("Conversation", { conversationId })}
        />
      </Column>
      <IconButton
        icon={CALL_ICONS[type]}
        tone="green"
        label={t("calls.callName", { name: conversation.title })}
        requiresConnection
        onPress={() => startCall({ ...conversation, id: conversationId }, type)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.lg } });
