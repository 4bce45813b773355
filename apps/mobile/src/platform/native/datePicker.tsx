import DateTimePicker from "@react-native-community/datetimepicker";
import { format, parseISO } from "date-fns";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, Gutter, Sheet } from "../../components/ui";
import { useTheme } from "../../styles/ThemeProvider";
import type { DatePickerProps, DatePickerService } from "../datePicker";

// The picker works in the device's zone, as parseISO and format do, so the day is preserved.
function toCalendarDay(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

function NativeDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(() => parseISO(value));
  const limits = {
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined
  };

  // Android shows a dialog of its own. iOS draws a calendar, which reports every change of month.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...limits}
        value={date}
        onValueChange={(_event, selectedDate) => onSelect(toCalendarDay(selectedDate))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <Gutter>
        <DateTimePicker
          {...limits}
          value={date}
          display="inline"
          themeVariant={isDark ? "dark" : "light"}
          accentColor={colors.primary}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
        <Button label={t("common.ok")} onPress={() => onSelect(toCalendarDay(date))} />
      </Gutter>
    </Sheet>
  );
}

export const nativeDatePicker: DatePickerService = { DatePicker: NativeDatePicker };
