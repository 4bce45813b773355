import { listCalendarDays } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Chips,
  Column,
  EmptyState,
  IconButton,
  QueryContent,
  Row,
  Screen,
  ScrollContent,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { useToday } from "../../business/useToday";
import { addCalendarMonths, filterItemsOnDay, getGridRange, getMonthRange } from "../calendarDates";
import { DayItems } from "../components/DayItems";
import { MonthGrid } from "../components/MonthGrid";
import { useCalendarItems, type CalendarItem, type CalendarScope } from "../queries";

const VIEWS = ["month", "agenda"] as const;

export function CalendarScreen({ navigation }: ScreenProps<"Calendar">): ReactElement {
  const { t } = useTranslation();
  const { hasPermission, formatMonth } = useWorkspace();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [view, setView] = useState<(typeof VIEWS)[number]>("month");
  const [scope, setScope] = useState<CalendarScope>("own");
  const query = useCalendarItems(getGridRange(date), scope);
  const month = getMonthRange(date);
  const isCurrentMonth = month.startDate <= today && today <= month.endDate;
  const addEvent = (): void => navigation.navigate("NewEvent", { date });

  function renderMonth(items: CalendarItem[]): ReactElement {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <MonthGrid selectedDate={date} items={items} onSelect={setDate} />
        <DayItems date={date} items={filterItemsOnDay(items, date)} />
      </ScrollContent>
    );
  }

  function renderAgenda(items: CalendarItem[]): ReactElement {
    const days = listCalendarDays(isCurrentMonth ? { ...month, startDate: today } : month).filter(
      day => filterItemsOnDay(items, day).length > 0
    );
    if (days.length === 0)
      return (
        <EmptyState
          icon="calendar-month-outline"
          title={t("calendar.nothingPlanned")}
          message={t("calendar.emptyMessage")}
          action={{ label: t("calendar.add"), onPress: addEvent }}
        />
      );
    return (
      <ScrollContent onRefresh={query.refetch}>
        {days.map(day => (
          <DayItems key={day} date={day} items={filterItemsOnDay(items, day)} />
        ))}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={t("calendar.title")}
      subtitle={scope === "everyone" ? t("calendar.everyone") : undefined}
      isGrouped
      actions={
        <>
          {date !== today && (
            <IconButton
              icon="calendar-today-outline"
              label={t("calendar.goToToday")}
              onPress={() => setDate(today)}
            />
          )}
          {hasPermission("calendar.manage") && (
            <IconButton
              icon="account-group-outline"
              tone={scope === "everyone" ? "green" : undefined}
              label={t(scope === "own" ? "calendar.showEveryone" : "calendar.showOwn")}
              onPress={() => setScope(scope === "own" ? "everyone" : "own")}
            />
          )}
          <IconButton icon="plus" label={t("calendar.add")} requiresConnection onPress={addEvent} />
        </>
      }
    >
      <Chips
        options={VIEWS.map(value => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={setView}
        isOnGroupedBackground
      />
      <Row style={styles.monthSwitcher}>
        <Column isFlexible>
          <Text variant="screenTitle" role="heading">
            {formatMonth(date)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-left"
          label={t("calendar.previousMonth")}
          onPress={() => setDate(addCalendarMonths(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t("calendar.nextMonth")}
          onPress={() => setDate(addCalendarMonths(date, 1))}
        />
      </Row>
      <QueryContent query={query}>{view === "month" ? renderMonth : renderAgenda}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthSwitcher: { paddingLeft: spacing.lg, paddingRight: spacing.xs }
});
