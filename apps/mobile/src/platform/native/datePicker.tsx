import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button, Gutter, Sheet } from "../../components/ui";
import { useTheme } from "../../styles/ThemeProvider";
import type { DatePickerProps, DatePickerService, TimePickerProps } from "../datePicker";

interface NativePickerProps {
  title: string;
  mode: "date" | "time";
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect(date: Date): void;
  onCancel(): void;
}

function NativePicker({
  title,
  initialDate,
  onSelect,
  onCancel,
  ...pickerProps
}: NativePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(initialDate);

  // Android shows a dialog of its own. iOS draws a calendar or wheels, which report every change.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...pickerProps}
        value={date}
        onValueChange={(_event, selectedDate) => onSelect(selectedDate)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <Gutter>
        <DateTimePicker
          {...pickerProps}
          value={date}
          display={pickerProps.mode === "date" ? "inline" : "spinner"}
          themeVariant={isDark ? "dark" : "light"}
          accentColor={colors.primary}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
        <Button label={t("common.ok")} onPress={() => onSelect(date)} />
      </Gutter>
    </Sheet>
  );
}

// The picker works in the device's zone, as parseISO and format do, so the value is preserved.
function NativeDatePicker({
  value,
  minDate,
  maxDate,
  onSelect,
  ...props
}: DatePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="date"
      initialDate={parseISO(value)}
      minimumDate={minDate ? parseISO(minDate) : undefined}
      maximumDate={maxDate ? parseISO(maxDate) : undefined}
      onSelect={date => onSelect(format(date, "yyyy-MM-dd"))}
    />
  );
}

// A fixed day without a clock change has every time.
function NativeTimePicker({ value, onSelect, ...props }: TimePickerProps): ReactElement {
  return (
    <NativePicker
      {...props}
      mode="time"
      initialDate={parseISO(`2026-01-15T${value}`)}
      onSelect={date => onSelect(format(date, "HH:mm"))}
    />
  );
}

export const nativeDatePicker: DatePickerService = {
  DatePicker: NativeDatePicker,
  TimePicker: NativeTimePicker
};
