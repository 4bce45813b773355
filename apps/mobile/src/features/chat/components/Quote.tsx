import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

/** The message that is being answered or edited. */
export function Quote({ title, text }: { title: string; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.quote,
        { backgroundColor: colors.inputBackground, borderColor: colors.primary }
      ]}
    >
      <Text variant="label" tone="green" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    borderLeftWidth: 3,
    borderRadius: radius.tile - spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    marginVertical: spacing.xs / 2
  }
});
