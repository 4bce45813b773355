import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useIsOnline } from "../../services/appRuntime";
import { maxFontScale, radius, size, spacing, type ColorRole, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "tonal" | "danger" | "plain";

const FOREGROUNDS: Record<ButtonVariant, { color?: ColorRole; tone?: Tone }> = {
  primary: { color: "onPrimary" },
  tonal: { tone: "green" },
  danger: { tone: "red" },
  plain: { color: "primary" }
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shown at the far end, such as an amount. */
  trailingLabel?: string;
  /** Replaces the visible text for screen readers. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. Set it on every write that does not queue. */
  requiresConnection?: boolean;
  /** Shares a row's width equally with its siblings. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "primary",
  icon,
  trailingLabel,
  isLoading,
  ...props
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const isOnline = useIsOnline();
  const backgroundColor = {
    primary: colors.primary,
    tonal: tones.green.tint,
    danger: tones.red.tint,
    plain: "transparent"
  }[variant];
  const foreground = FOREGROUNDS[variant];
  const isSharingWidth = props.isFlexible || trailingLabel;
  const maxScale = isSharingWidth ? maxFontScale.fixed : maxFontScale.content;

  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading || props.isDisabled || (props.requiresConnection && !isOnline)}
      onPress={() => props.onPress()}
      style={[styles.button, { backgroundColor }, props.isFlexible && styles.flexible, props.style]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={variant === "primary" ? colors.onPrimary : colors.primary}
        />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} {...foreground} />}
      <Text
        variant="rowTitle"
        {...foreground}
        maxFontSizeMultiplier={maxScale}
        style={[styles.label, trailingLabel ? styles.leadingLabel : null]}
      >
        {label}
      </Text>
      {trailingLabel && (
        <Text variant="rowTitle" {...foreground} maxFontSizeMultiplier={maxScale}>
          {trailingLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm
  },
  flexible: { flex: 1, alignSelf: "stretch" },
  label: { flexShrink: 1, textAlign: "center" },
  leadingLabel: { flexGrow: 1, textAlign: "left" }
});
