import type { ComponentType } from "react";

/** Every date is a calendar day, as "YYYY-MM-DD". */
export interface DatePickerProps {
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onSelect(date: string): void;
  onCancel(): void;
}

/** Every time is a wall-clock time, as "HH:mm". */
export interface TimePickerProps {
  title: string;
  value: string;
  onSelect(time: string): void;
  onCancel(): void;
}

export interface DatePickerService {
  /** Each opens when it is mounted. The parent unmounts it after either callback. */
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
