import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius, spacing, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Spans the screen with square corners. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  tone = "red",
  icon = "alert-circle-outline",
  isFullWidth
}: BannerProps): ReactElement {
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap="sm"
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: useTheme().tones[tone].tint }
      ]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  rounded: { borderRadius: radius.field },
  message: { flex: 1 }
});
