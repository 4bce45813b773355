import { getWeekRange, listCalendarDays } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Row, Text, Touchable } from "../../../components/ui";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { useToday } from "../../business/useToday";
import { filterItemsOnDay, getGridRange, getMonthRange } from "../calendarDates";
import { ITEM_KINDS } from "../itemKinds";
import type { CalendarItem } from "../queries";

const MAX_DOT_COUNT = 3;

interface MonthGridProps {
  selectedDate: string;
  items: CalendarItem[];
  onSelect(date: string): void;
}

export function MonthGrid({ selectedDate, items, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatShortDay, formatShortWeekday } = useHrFormatters();
  const today = useToday();
  const month = getMonthRange(selectedDate);

  function renderDay(date: string): ReactElement {
    const dayItems = filterItemsOnDay(items, date);
    const isSelected = date === selectedDate;
    const idleColor =
      date < month.startDate || date > month.endDate ? "textSecondary" : "textPrimary";
    return (
      <Touchable
        key={date}
        aria-label={t("calendar.dayLabel", { day: formatShortDay(date), count: dayItems.length })}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.number,
            date === today && { backgroundColor: tones.green.tint },
            isSelected && { backgroundColor: colors.primary }
          ]}
        >
          <Text
            variant={idleColor === "textPrimary" ? "rowTitle" : "body"}
            color={isSelected ? "onPrimary" : idleColor}
            maxFontSizeMultiplier={1.3}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        <Row style={styles.dots}>
          {dayItems.slice(0, MAX_DOT_COUNT).map(item => (
            <View
              key={item.id}
              style={[styles.dot, { backgroundColor: tones[ITEM_KINDS[item.kind].tone].text }]}
            />
          ))}
        </Row>
      </Touchable>
    );
  }

  return (
    <Card style={styles.grid}>
      {listCalendarDays(getWeekRange(today)).map(date => (
        <Text
          key={date}
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatShortWeekday(date)}
        </Text>
      ))}
      {listCalendarDays(getGridRange(selectedDate)).map(renderDay)}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm
  },
  weekday: { width: "14.28%", paddingBottom: spacing.sm },
  cell: { width: "14.28%", minHeight: size.touchTarget + spacing.xs, alignItems: "center" },
  number: {
    width: 30,
    height: 30,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center"
  },
  dots: { gap: 2, paddingTop: 1 },
  dot: { width: 5, height: 5, borderRadius: radius.full }
});
