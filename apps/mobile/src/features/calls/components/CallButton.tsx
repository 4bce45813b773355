import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable, type IconName } from "../../../components/ui";
import { radius, spacing, type ColorRole } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

const DIAMETER = 56;

const COLORS_BY_VARIANT = {
  plain: { background: "inputBackground", icon: "textPrimary" },
  active: { background: "textPrimary", icon: "background" },
  accept: { background: "primary", icon: "onPrimary" },
  end: { background: "endCall", icon: "onMedia" }
} satisfies Record<string, Record<"background" | "icon", ColorRole>>;

interface CallButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof COLORS_BY_VARIANT;
  /** Makes the button a switch, for a control whose label does not change. */
  isChecked?: boolean;
  onPress(): void;
}

export function CallButton({
  icon,
  label,
  variant = "plain",
  isChecked,
  onPress
}: CallButtonProps): ReactElement {
  const { colors } = useTheme();
  const roles = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[roles.background] }]}>
        <Icon name={icon} color={roles.icon} size={26} />
      </View>
      <Text variant="tabLabel" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: spacing.sm },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center"
  }
});
