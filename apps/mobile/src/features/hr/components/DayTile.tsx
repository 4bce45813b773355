import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import { maxFontScale, radius, size, type Tone } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useHrFormatters } from "../useHrFormatters";

export function DayTile({ date, tone = "amber" }: { date: string; tone?: Tone }): ReactElement {
  const { formatShortWeekday } = useHrFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().tones[tone].tint }]}>
      <Text variant="tabLabel" tone={tone} maxFontSizeMultiplier={maxFontScale.fixed}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="rowTitle" tone={tone} maxFontSizeMultiplier={maxFontScale.fixed}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center"
  }
});
