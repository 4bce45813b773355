import {
  addCalendarMonths,
  filterItemsOnDay,
  getGridRange
} from "../../src/features/calendar/calendarDates";

it("covers a month with whole weeks from Monday", () => {
  expect(getGridRange("2026-03-15")).toEqual({ startDate: "2026-02-23", endDate: "2026-04-05" });
});

it("moves from the 31st to the last day of a shorter month", () => {
  expect(addCalendarMonths("2027-01-31", 1)).toBe("2027-02-28");
});

it("shows an item on each day that it spans", () => {
  const items = [{ startDate: "2026-03-14", endDate: "2026-03-16" }];
  expect(
    ["2026-03-13", "2026-03-14", "2026-03-16", "2026-03-17"].map(
      date => filterItemsOnDay(items, date).length
    )
  ).toEqual([0, 1, 1, 0]);
});
