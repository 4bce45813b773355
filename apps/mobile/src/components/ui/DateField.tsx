import { format } from "date-fns";
import { useState, type ReactElement } from "react";
import { useFormatters } from "../../i18n/formatters";
import type { DatePickerProps } from "../../platform/datePicker";
import { useServices } from "../../services/appRuntime";
import { Icon } from "./Icon";
import { PickerField } from "./SelectField";
import type { FieldProps } from "./TextField";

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
        leading={<Icon name="calendar-blank-outline" size={20} color="textSecondary" />}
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
