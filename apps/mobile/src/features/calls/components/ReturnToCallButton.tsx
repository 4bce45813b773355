import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text, Touchable } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { CALL_ICONS } from "../callDisplay";
import { updateSession, type CallSession } from "../callStore";
import { useCallStatus } from "../useCallStatus";

/** Floats between a screen's title and its actions while the call goes on. */
export function ReturnToCallButton({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const status = useCallStatus(session);
  return (
    <Touchable
      aria-label={t("calls.returnToCall")}
      onPress={() => updateSession(account, { isMinimized: false })}
      style={[
        styles.button,
        {
          top: top + spacing.sm,
          backgroundColor: colors.primary,
          boxShadow: `0 2px 8px ${colors.scrim}`
        }
      ]}
    >
      <Icon name={CALL_ICONS[session.target.type]} color="onPrimary" size={20} />
      <Text variant="label" color="onPrimary">
        {status}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full
  }
});
