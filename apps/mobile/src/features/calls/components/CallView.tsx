import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Avatar,
  Column,
  IconButton,
  Row,
  StatusBadge,
  Text,
  useBackButton
} from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { updateSession, type CallSession } from "../callStore";
import { useCallStatus } from "../useCallStatus";
import { CallControls } from "./CallControls";
import { CallStage } from "./CallStage";

function CallStatus({ session, align }: { session: CallSession; align?: "center" }): ReactElement {
  return (
    <Text color="textSecondary" align={align}>
      {useCallStatus(session)}
    </Text>
  );
}

function CallSummary({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const { target, call, phase } = session;
  const isPeerMuted =
    phase === "joined" && Object.values(session.peersByUserId).some(peer => peer.isMuted);
  return (
    <Column isFlexible align="center" justify="center" gap="lg" style={styles.summary}>
      <Avatar name={target.title} url={target.pictureUrl} size={phase === "denied" ? 72 : 128} />
      <Column gap="xs">
        <Text variant="tabTitle" role="heading" align="center" numberOfLines={2}>
          {target.title}
        </Text>
        <CallStatus session={session} align="center" />
      </Column>
      {phase === "incoming" && call?.businessName && (
        <View>
          <StatusBadge label={call.businessName} tone="violet" icon="store-outline" />
        </View>
      )}
      {isPeerMuted && (
        <View>
          <StatusBadge label={t("calls.muted")} tone="amber" icon="microphone-off" />
        </View>
      )}
    </Column>
  );
}

export function CallView({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { target, call } = session;
  const isJoined = session.phase === "joined";
  const hasStage = isJoined && (target.type === "video" || call?.isMeeting);
  const minimizeCall = (): void => updateSession(account, { isMinimized: isJoined });
  useBackButton(minimizeCall);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t("calls.call")}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, paddingTop: insets.top }
      ]}
    >
      <Row gap="xs" style={styles.header}>
        {isJoined && (
          <IconButton icon="chevron-down" label={t("calls.minimize")} onPress={minimizeCall} />
        )}
        {hasStage && (
          <Column isFlexible>
            <Text variant="screenTitle" role="heading" numberOfLines={1}>
              {target.title}
            </Text>
            <CallStatus session={session} />
          </Column>
        )}
      </Row>
      {hasStage ? <CallStage session={session} /> : <CallSummary session={session} />}
      <View
        style={[
          styles.controls,
          { backgroundColor: colors.cardBackground, paddingBottom: insets.bottom + spacing.xl }
        ]}
      >
        <CallControls session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, padding: spacing.xs },
  summary: { paddingHorizontal: spacing.xl, overflow: "hidden" },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet
  }
});
