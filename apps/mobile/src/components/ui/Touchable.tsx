import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { opacity } from "../../styles/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const isDimmed = props.disabled && !props["aria-busy"];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        isDimmed && { opacity: opacity.disabled }
      ]}
      {...props}
    />
  );
}
