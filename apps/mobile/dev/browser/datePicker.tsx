import { useRef, type ReactElement } from "react";
import { Button, Gutter, Sheet } from "../../src/components/ui";
import type { DatePickerProps, DatePickerService } from "../../src/platform/datePicker";

function BrowserDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onCancel
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <Gutter>
        <input
          ref={inputRef}
          type="date"
          aria-label="Calendar"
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

export const browserDatePicker: DatePickerService = { DatePicker: BrowserDatePicker };
