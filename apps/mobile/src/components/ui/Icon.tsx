import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, type ColorRole, type Tone } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = "textPrimary", tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
}

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 38, isRound = false }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  const cornerRadius = size > 44 ? radius.field : radius.tile;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor,
          borderRadius: isRound ? radius.full : cornerRadius
        }
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.max(22, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
