import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "../../styles/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space in its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = "center", style, ...props }: StackProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: "row" }, style]} {...props} />;
}

/** Adds the screen gutter inside a container that has none, such as a sheet or a row group. */
export function Gutter({ style, ...props }: StackProps): ReactElement {
  return (
    <Column
      gap="md"
      style={[{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }, style]}
      {...props}
    />
  );
}
