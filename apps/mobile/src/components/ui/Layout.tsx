import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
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

interface SplitRowProps extends ViewProps {
  leading?: ReactNode;
  trailing: ReactNode;
}

/** Text with a badge or figure at the far end, which moves below the text when both do not fit. */
export function SplitRow({ leading, trailing, children, ...props }: SplitRowProps): ReactElement {
  return (
    <Row gap="md" {...props}>
      {leading}
      <Row isFlexible justify="space-between" style={styles.split}>
        <Column style={styles.splitText}>{children}</Column>
        {trailing}
      </Row>
    </Row>
  );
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

const styles = StyleSheet.create({
  split: { flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
  splitText: { flexShrink: 1 }
});
