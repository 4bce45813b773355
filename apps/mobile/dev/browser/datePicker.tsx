import { useRef, type ReactElement } from "react";
import { Button, Gutter, Sheet } from "../../src/components/ui";
import type { DatePickerProps, DatePickerService } from "../../src/platform/datePicker";

function BrowserPicker({
  type,
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel
}: DatePickerProps & { type: "date" | "time" }): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <Gutter>
        <input
          ref={inputRef}
          type={type}
          aria-label={type === "date" ? "Calendar" : "Clock"}
          required
          defaultValue={value}
          min={minDate}
          max={maxDate}
          style={{ padding: 12, borderRadius: 16, font: "16px Roboto" }}
        />
        <Button label="OK" onPress={confirmDate} />
      </Gutter>
    </Sheet>
  );
}

export const browserDatePicker: DatePickerService = {
  DatePicker: props => <BrowserPicker {...props} type="date" />,
  TimePicker: props => <BrowserPicker {...props} type="time" />
};
