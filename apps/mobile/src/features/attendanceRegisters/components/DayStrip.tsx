import { getWeekRange, listCalendarDays } from "@tradehall/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Row, Text, Touchable } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useToday } from "../../business/useToday";
import { WeekSwitcher } from "../../hr/components/WeekSwitcher";
import { useHrFormatters } from "../../hr/useHrFormatters";

export function DayStrip({
  value,
  onChange
}: {
  value: string;
  onChange(date: string): void;
}): ReactElement {
  const { colors, tones } = useTheme();
  const { formatShortDay, formatShortWeekday } = useHrFormatters();
  const today = useToday();

  function renderDay(date: string): ReactElement {
    const isSelected = date === value;
    const restingColor = date === today ? tones.green.tint : undefined;
    const textProps = {
      color: isSelected ? "onPrimary" : undefined,
      maxFontSizeMultiplier: 1.2
    } as const;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatShortDay(date)}
        onPress={() => onChange(date)}
        style={[styles.day, { backgroundColor: isSelected ? colors.primary : restingColor }]}
      >
        <Text variant="tabLabel" {...textProps}>
          {formatShortWeekday(date)}
        </Text>
        <Text variant="rowTitle" {...textProps}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" style={styles.strip}>
      <WeekSwitcher date={value} totalMinutes={undefined} onChange={onChange} />
      <Row gap="xs">{listCalendarDays(getWeekRange(value)).map(renderDay)}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  day: { flex: 1, alignItems: "center", paddingVertical: spacing.sm, borderRadius: radius.tile }
});
