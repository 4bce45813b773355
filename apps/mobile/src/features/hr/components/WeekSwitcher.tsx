import { addCalendarDays, getWeekRange } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, IconButton, Row, Text } from "../../../components/ui";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

interface WeekSwitcherProps {
  /** Any day of the week. */
  date: string;
  /** Undefined while the week is loading. */
  totalMinutes: number | undefined;
  onChange(date: string): void;
}

export function WeekSwitcher({ date, totalMinutes, onChange }: WeekSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod, formatMinutes } = useHrFormatters();
  const week = getWeekRange(date);
  const details = [
    week.startDate === getWeekRange(useToday()).startDate && t("hr.week.current"),
    totalMinutes !== undefined && t("hr.week.total", { duration: formatMinutes(totalMinutes) })
  ];
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t("hr.week.previous")}
        onPress={() => onChange(addCalendarDays(date, -7))}
      />
      <Column isFlexible>
        <Text variant="rowTitle" align="center">
          {formatPeriod(week)}
        </Text>
        <Text variant="secondary" align="center">
          {details.filter(Boolean).join(" · ") || " "}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t("hr.week.next")}
        onPress={() => onChange(addCalendarDays(date, 7))}
      />
    </Row>
  );
}
