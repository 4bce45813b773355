import { createGridPeriod, listGridSegments } from "../../src/features/bookings/gridPeriod";

function listSegments(kind, firstDate, bookings) {
  return listGridSegments(createGridPeriod(kind, firstDate), bookings).map(
    ({ startDate, width, booking }) => `${startDate} ${width} ${booking ? "booked" : "free"}`
  );
}

describe("listGridSegments", () => {
  it("joins a stay's nights and clips them to the week", () => {
    const stays = [
      { startDate: "2026-06-10", endDate: "2026-06-17" },
      { startDate: "2026-06-19", endDate: "2026-06-30" }
    ];
    expect(listSegments("room", "2026-06-15", stays)).toEqual([
      "2026-06-15 3 booked",
      "2026-06-18 1 free",
      "2026-06-19 3 booked"
    ]);
  });

  it("splits the month in which an open-ended lease starts", () => {
    expect(
      listSegments("unit", "2026-06-20", [{ startDate: "2026-06-16", endDate: null }])
    ).toEqual(["2026-06-01 0.5 free", "2026-06-16 5.5 booked"]);
  });
});
