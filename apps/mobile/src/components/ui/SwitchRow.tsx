import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

export interface SwitchRowProps {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The entire row is the switch, so that it is one large target with one label. It has no gutter. */
export function SwitchRow({
  label,
  hint,
  leading,
  value,
  onChange,
  isDisabled
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const trackStyle = value
    ? {
        backgroundColor: colors.primary,
        borderColor: colors.primary,
        alignItems: "flex-end" as const
      }
    : { backgroundColor: colors.inputBackground, borderColor: colors.textSecondary };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!isLargeText && leading}
      <Column isFlexible>
        <Text variant="rowTitle">{label}</Text>
        {hint && <Text variant="secondary">{hint}</Text>}
      </Column>
      <View style={[styles.track, trackStyle]}>
        <View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.onPrimary : colors.textSecondary },
            !value && styles.idleThumb
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.md },
  track: { width: 50, height: 30, borderRadius: radius.full, borderWidth: 2, padding: 2 },
  thumb: { width: 22, height: 22, borderRadius: radius.full },
  idleThumb: { transform: [{ scale: 0.7 }] }
});
