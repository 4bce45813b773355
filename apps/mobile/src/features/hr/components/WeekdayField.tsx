import { getIsoWeekday, getWeekRange, listCalendarDays, type LeaveInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FieldFrame, Row, Text, Touchable } from "../../../components/ui";
import { radius, size } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

export function WeekdayField({ control }: { control: Control<LeaveInput> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortWeekday } = useHrFormatters();
  const { field, fieldState } = useController({ control, name: "weekdays" });
  const dates = listCalendarDays(getWeekRange(useToday()));
  return (
    <FieldFrame label={t("hr.leave.weekdays")} error={fieldState.error?.message}>
      <Row style={styles.days}>
        {dates.map(date => {
          const weekday = getIsoWeekday(date);
          const isChecked = field.value.includes(weekday);
          const otherWeekdays = field.value.filter(value => value !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() =>
                field.onChange(isChecked ? otherWeekdays : [...otherWeekdays, weekday])
              }
              style={[
                styles.day,
                { backgroundColor: isChecked ? colors.primary : colors.inputBackground }
              ]}
            >
              <Text
                variant="label"
                color={isChecked ? "onPrimary" : undefined}
                maxFontSizeMultiplier={1.2}
              >
                {formatShortWeekday(date)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  days: { gap: 2 },
  day: {
    flex: 1,
    minHeight: size.touchTarget,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center"
  }
});
