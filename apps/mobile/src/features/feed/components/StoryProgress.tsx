import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Row } from "../../../components/ui";
import { opacity, radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

interface StoryProgressProps {
  storyCount: number;
  storyIndex: number;
  /** How much of the current story has played, from 0 to 1. */
  fraction: number;
}

/** One bar for each story of a group. */
export function StoryProgress({
  storyCount,
  storyIndex,
  fraction
}: StoryProgressProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.onMedia;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t("feed.story.position", { number: storyIndex + 1, total: storyCount })}
      gap="xs"
      style={styles.bars}
    >
      {Array.from({ length: storyCount }, (_item, index) => {
        const filledFraction = Math.min(Math.max(storyIndex + Math.min(fraction, 1) - index, 0), 1);
        return (
          <View key={index} style={styles.bar}>
            <View style={{ flex: filledFraction, backgroundColor }} />
            <View
              style={{ flex: 1 - filledFraction, backgroundColor, opacity: opacity.disabled }}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  bar: { flex: 1, height: 3, flexDirection: "row", borderRadius: radius.full, overflow: "hidden" }
});
