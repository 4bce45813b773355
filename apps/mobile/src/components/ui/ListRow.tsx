import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps
} from "react-native";
import { opacity, size, spacing, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

// A trailing figure that would leave the text less than this moves below it.
const MIN_TEXT_WIDTH = 112;

export interface ListRowProps extends Pick<PressableProps, "role" | "aria-checked" | "disabled"> {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  maxTitleLineCount?: number;
  leading?: ReactNode;
  /** A figure, badge or control. A pressable row shows a chevron unless this is set or null. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  maxTitleLineCount = 2,
  leading,
  trailing,
  onPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Text is cut short only where a press leads to all of it, and not at large sizes.
  const isTruncated = onPress && fontScale <= 1;
  const content = (
    <>
      {leading}
      <Row isFlexible style={styles.body}>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text
            variant="rowTitle"
            tone={titleTone}
            numberOfLines={isTruncated ? maxTitleLineCount : undefined}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={isTruncated ? 3 : undefined}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ? (
          <Column align="flex-end" gap="xs" style={styles.trailing}>
            {trailing}
          </Column>
        ) : null}
      </Row>
      {trailing === undefined && onPress && <Icon name="chevron-right" color="textSecondary" />}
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
    <Row align="flex-start" style={styles.valueRow}>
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
  body: {
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: "100%" },
  disabled: { opacity: opacity.disabled },
  valueRow: { flexWrap: "wrap", columnGap: spacing.lg },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 }
});
