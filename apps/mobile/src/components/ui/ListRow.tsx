import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, type PressableProps } from "react-native";
import { opacity, size, spacing, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface ListRowProps extends Pick<PressableProps, "role" | "aria-checked" | "disabled"> {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  leading?: ReactNode;
  /** A figure, badge or control. A pressable row shows a chevron unless this is set or null. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  leading,
  trailing,
  onPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant="rowTitle" tone={titleTone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        <Column align="flex-end" gap="xs">
          {trailing}
        </Column>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.inputBackground },
        pressableProps.disabled && styles.disabled
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

/** A label and its value on one line, as in a block of totals. */
export function ValueRow({
  label,
  value,
  isStrong = false
}: {
  label: string;
  value: string;
  isStrong?: boolean;
}): ReactElement {
  const variant = isStrong ? "rowTitle" : "body";
  return (
    <Row justify="space-between" align="flex-start" gap="lg">
      <Text
        variant={variant}
        color={isStrong ? "textPrimary" : "textSecondary"}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={variant} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  disabled: { opacity: opacity.disabled },
  label: { maxWidth: "60%" },
  value: { flexShrink: 1 }
});
