import { createContext, useContext, type ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { maxFontScale, typography, type ColorRole, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";

/** Limits how far the system's text size enlarges each `Text` inside. */
export const MaxFontScaleContext = createContext(maxFontScale.content);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color,
  tone,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const isDisplaySize = variant === "amount" || variant === "tabTitle";
  const defaultColor =
    variant === "secondary" || variant === "label" ? "textSecondary" : "textPrimary";
  const textColor = tone ? tones[tone].text : colors[color ?? defaultColor];
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? maxFontScale.fixed : inheritedMaxScale}
      style={[styles.text, typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"] } });
