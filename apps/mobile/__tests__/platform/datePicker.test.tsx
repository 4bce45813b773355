import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import "../../src/i18n";
import { createFormatters } from "../../src/i18n/formatters";
import { nativeDatePicker } from "../../src/platform/native/datePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

afterEach(() => jest.restoreAllMocks());

it("reports the local day of the date that Android's dialog returns", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const onSelect = jest.fn();
  render(
    <nativeDatePicker.DatePicker
      title="Date"
      value="2026-06-15"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />
  );
  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 5, 20, 23, 30));
  expect(onSelect).toHaveBeenCalledWith("2026-06-20");
});

it("formats a calendar day unchanged in a time zone west of UTC", () => {
  expect(createFormatters("en-GB", "America/Los_Angeles").formatDay("2026-03-01")).toBe(
    "1 Mar 2026"
  );
});

it("returns the calendar day of an instant in the time zone", () => {
  expect(createFormatters("de-DE", "Asia/Jakarta").toCalendarDay("2026-12-31T23:48:00Z")).toBe(
    "2027-01-01"
  );
});
