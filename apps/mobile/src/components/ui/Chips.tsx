import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { radius, size, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SELECTION_INSET = 200;
// Leaves the next chip in view.
const MAX_BAR_CHIP_WIDTH = 260;

export interface ChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** "bar" spans the screen and scrolls; "inline" wraps inside a card or form. */
  layout?: "bar" | "inline";
  /** Set when the chips stand directly on a grouped screen's background. */
  isOnGroupedBackground?: boolean;
}

/** A single choice among a few options. */
export function Chips<Value>({
  options,
  value,
  onChange,
  layout = "bar",
  isOnGroupedBackground
}: ChipsProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const idleColor = isOnGroupedBackground ? colors.cardBackground : colors.inputBackground;
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByKey, setOffsetsByKey] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByKey[String(value)];

  // The selection can be set from elsewhere, to a chip that is off screen.
  useEffect(() => {
    if (selectedOffset !== undefined)
      scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTION_INSET, 0) });
  }, [selectedOffset]);

  const chips = options.map(option => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        onLayout={({
          nativeEvent: {
            layout: { x }
          }
        }) => setOffsetsByKey(offsets => ({ ...offsets, [String(option.value)]: x }))}
        style={[styles.touchTarget, { maxWidth: layout === "bar" ? MAX_BAR_CHIP_WIDTH : "100%" }]}
      >
        <View style={[styles.chip, { backgroundColor: isSelected ? tones.green.tint : idleColor }]}>
          <Text variant="label" numberOfLines={1} tone={isSelected ? "green" : undefined}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });
  if (layout === "inline")
    return (
      <View role="radiogroup" style={styles.inline}>
        {chips}
      </View>
    );
  return (
    <View role="radiogroup">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, gap: spacing.sm },
  inline: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  touchTarget: { minHeight: size.touchTarget, justifyContent: "center" },
  chip: { borderRadius: radius.full, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }
});
