import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

/** The surface of a card inside a message's bubble. */
export function CardFrame({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.cardBackground;
  return (
    <Column gap="sm" style={[styles.frame, { backgroundColor }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.sm, borderRadius: radius.tile - 2 } });
