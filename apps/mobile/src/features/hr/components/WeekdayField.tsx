import { getIsoWeekday, getWeekRange, listCalendarDays } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, type Control, type Path } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FieldFrame, Row, Text, Touchable } from "../../../components/ui";
import { radius, size } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useHrFormatters } from "../useHrFormatters";
import { useToday } from "../../business/useToday";

export function WeekdayField<Values extends { weekdays: number[] }>({
  control,
  label
}: {
  control: Control<Values>;
  label: string;
}): ReactElement {
  const { colors } = useTheme();
  const { formatShortWeekday } = useHrFormatters();
  const { field, fieldState } = useController({ control, name: "weekdays" as Path<Values> });
  const weekdays = field.value as number[];
  const dates = listCalendarDays(getWeekRange(useToday()));
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row style={styles.days}>
        {dates.map(date => {
          const weekday = getIsoWeekday(date);
          const isChecked = weekdays.includes(weekday);
          const otherWeekdays = weekdays.filter(value => value !== weekday);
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
