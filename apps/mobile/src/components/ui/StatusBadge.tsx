import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { maxFontScale, radius, spacing, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function StatusBadge({
  label,
  tone,
  icon
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({ label }: { label: string }): ReactElement {
  return (
    <Row justify="center" style={[styles.badge, { backgroundColor: useTheme().colors.primary }]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={maxFontScale.fixed}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.full,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    minWidth: 24,
    maxWidth: "100%"
  },
  label: { flexShrink: 1 }
});
