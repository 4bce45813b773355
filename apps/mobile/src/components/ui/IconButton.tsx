import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../../services/appRuntime";
import { radius, size, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Draws the icon on this tone's tint. */
  tone?: Tone;
  requiresConnection?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  requiresConnection
}: IconButtonProps): ReactElement {
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={label}
      disabled={requiresConnection && !isOnline}
      onPress={() => onPress()}
      style={[styles.button, tone && { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.field,
    alignItems: "center",
    justifyContent: "center"
  }
});
