import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Row, Text, Touchable } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { CALL_ICONS } from "../callDisplay";
import { updateSession, type CallSession } from "../callStore";
import { useCallStatus } from "../useCallStatus";

/** Stands above every screen while a call is minimised. */
export function ReturnToCallBar({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const status = useCallStatus(session);
  return (
    <Touchable
      aria-label={t("calls.returnToCall")}
      onPress={() => updateSession(account, { isMinimized: false })}
      style={{ paddingTop: top, backgroundColor: colors.primary }}
    >
      <Row gap="sm" style={styles.content}>
        <Icon name={CALL_ICONS[session.target.type]} color="onPrimary" size={20} />
        <Text variant="label" color="onPrimary" numberOfLines={1} style={styles.title}>
          {session.target.title}
        </Text>
        <Text variant="label" color="onPrimary">
          {status}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg },
  title: { flex: 1 }
});
