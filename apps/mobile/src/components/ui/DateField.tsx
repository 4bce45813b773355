import { format } from "date-fns/format";
import { useMemo, useState, type ReactElement } from "react";
import { createFormatters, useFormatters } from "../../i18n/formatters";
import type { DatePickerProps } from "../../platform/datePicker";
import { useServices } from "../../services/appRuntime";
import { PickerField } from "./SelectField";
import type { FieldProps } from "./TextField";
import { useLocale } from "../../i18n/language";

export interface DateFieldProps extends FieldProps, Pick<DatePickerProps, "minDate" | "maxDate"> {
  /** A calendar day, as "YYYY-MM-DD". */
  value: string | null;
  onChange(date: string): void;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices().datePicker;
  const { formatDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={value ? formatDay(value) : undefined}
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? format(new Date(), "yyyy-MM-dd")}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface TimeFieldProps extends FieldProps {
  /** A wall-clock time, as "HH:mm". */
  value: string | null;
  onChange(time: string): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { datePicker } = useServices();
  const locale = useLocale();
  const { formatTime } = useMemo(() => createFormatters(locale, "UTC"), [locale]);
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(time: string): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={value ? formatTime(`1970-01-01T${value}:00Z`) : undefined}
        // A time shares its row with another field, which leaves no room for an icon.
        icon={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <datePicker.TimePicker
          title={fieldProps.label}
          value={value ?? "12:00"}
          onSelect={selectTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
