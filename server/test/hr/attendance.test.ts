import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestLocation, setActiveModules } from "../support/businesses";
import {
  addEmployee,
  clockInAt,
  clockOutAt,
  createEmployer,
  createEmployerWithHours,
  getOwnRecords,
  getResource,
  putHours
} from "../support/hr";
import { describeResponse, listNotifications } from "../support/team";
import { clock } from "../support/test_server";

const MORNING = "2026-05-04T08:00:00Z";

function setOnBreakAt(business, time, isOnBreak) {
  clock.setTime(time);
  return business.employee.client
    .put(`${business.path}/time-clock/break`)
    .send({ isOnBreak })
    .expect(200);
}

describe("the time clock", () => {
  it("shows a manager who is in, with the shared position", async () => {
    const business = await createEmployer();
    const position = { latitude: 51.45, longitude: -2.59 };
    await clockInAt(business, MORNING, { position }).expect(200);
    const { unclosedRecords } = await getResource(business, "/timesheets?date=2026-05-04");
    expect(unclosedRecords).toMatchObject([{ status: "open", ...position }]);
  });

  it("accepts one of two concurrent clock-ins", async () => {
    const business = await createEmployer();
    const responses = await Promise.all([
      clockInAt(business, MORNING),
      clockInAt(business, MORNING)
    ]);
    expect(responses.map(describeResponse).sort()).toEqual(["200", "409 ALREADY_CLOCKED_IN"]);
  });

  it("records a retried clock-in once", async () => {
    const business = await createEmployer();
    const id = randomUUID();
    await clockInAt(business, MORNING, { id }).expect(200);
    await clockInAt(business, MORNING, { id }).expect(200);
    expect(await getOwnRecords(business, "2026-05-04")).toHaveLength(1);
  });

  it("refuses a clock-out without a clock-in", async () => {
    expect(describeResponse(await clockOutAt(await createEmployer(), MORNING))).toBe(
      "409 NOT_CLOCKED_IN"
    );
  });

  it("subtracts breaks, including one still running at the clock-out", async () => {
    const business = await createEmployer();
    await clockInAt(business, MORNING);
    await setOnBreakAt(business, "2026-05-04T12:00:00Z", true);
    await setOnBreakAt(business, "2026-05-04T12:30:00Z", false);
    await setOnBreakAt(business, "2026-05-04T15:50:00Z", true);
    await clockOutAt(business, "2026-05-04T16:00:00Z");
    expect(await getOwnRecords(business, "2026-05-04")).toMatchObject([
      { breakMinutes: 40, workedMinutes: 440 }
    ]);
  });

  it("dates a record by the business's time zone", async () => {
    const { body } = await clockInAt(await createEmployer(), "2026-05-04T23:30:00Z");
    expect(body.record.date).toBe("2026-05-05");
  });

  it("flags a forgotten clock-out and accepts the next clock-in", async () => {
    const business = await createEmployer();
    await clockInAt(business, MORNING);
    await clockInAt(business, "2026-05-05T08:00:00Z").expect(200);
    expect(await getOwnRecords(business, "2026-05-04")).toMatchObject([
      { status: "open" },
      { status: "flagged", endsAt: null }
    ]);
  });

  it("counts no hours for an overdue clock-out", async () => {
    const business = await createEmployer();
    await clockInAt(business, MORNING);
    await clockOutAt(business, "2026-05-05T08:00:00Z").expect(200);
    expect(await getOwnRecords(business, "2026-05-04")).toMatchObject([
      { status: "flagged", workedMinutes: 0 }
    ]);
  });

  it("refuses a clock-in while the module is inactive", async () => {
    const business = await createEmployer();
    await setActiveModules(business, []);
    expect(describeResponse(await clockInAt(business, MORNING))).toBe("403 MODULE_INACTIVE");
  });
});

describe("a correction", () => {
  it("is logged with its editor, reason and previous times", async () => {
    const business = await createEmployerWithHours();
    await putHours(business, "2026-05-04", "09:00", "15:00", {
      id: business.recordId,
      reason: "Left early"
    }).expect(204);
    expect(await getResource(business, `/attendance/${business.recordId}`)).toMatchObject({
      workedMinutes: 360,
      corrections: [
        {
          editorName: "Test Owner",
          reason: "Left early",
          previousEndsAt: "2026-05-04T16:00:00.000Z"
        },
        { kind: "added" }
      ]
    });
  });

  it("notifies the member", async () => {
    const { employee } = await createEmployerWithHours();
    expect(await listNotifications(employee)).toMatchObject([{ kind: "attendanceCorrected" }]);
  });

  it("can remove a record's hours", async () => {
    const business = await createEmployerWithHours();
    await business.owner.client
      .delete(`${business.path}/attendance/${business.recordId}`)
      .expect(204);
    expect(await getOwnRecords(business, "2026-05-04")).toMatchObject([
      { status: "removed", workedMinutes: 0 }
    ]);
  });

  it.each([
    ["422 END_BEFORE_START", "2026-05-05", "17:00", "09:00", { endsNextDay: false }],
    ["422 SHIFT_TOO_LONG", "2026-05-05", "09:00", "10:00", { endsNextDay: true }],
    ["422 BREAK_TOO_LONG", "2026-05-05", "09:00", "10:00", { breakMinutes: "60" }],
    ["422 ATTENDANCE_IN_FUTURE", "2026-06-15", "09:00", "17:00", {}],
    ["409 ATTENDANCE_OVERLAP", "2026-05-04", "16:00", "20:00", {}]
  ])("is refused with %s", async (expected, date, startTime, endTime, overrides) => {
    const business = await createEmployerWithHours();
    expect(describeResponse(await putHours(business, date, startTime, endTime, overrides))).toBe(
      expected
    );
  });
});

describe("access to hours", () => {
  it.each([
    ["record", business => `/attendance/${business.recordId}`],
    ["timesheet", business => `/timesheets/${business.employee.membershipId}?date=2026-05-04`]
  ])("denies a colleague the %s", async (_name, getPath) => {
    const business = await createEmployerWithHours();
    const colleague = await addEmployee(business);
    expect(describeResponse(await colleague.client.get(business.path + getPath(business)))).toBe(
      "403 PERMISSION_DENIED"
    );
  });

  it("denies the record to a manager of another location", async () => {
    const business = await createEmployerWithHours();
    const manager = await addEmployee(business, "manager", [await addTestLocation(business)]);
    expect(
      describeResponse(await manager.client.get(`${business.path}/attendance/${business.recordId}`))
    ).toBe("403 LOCATION_DENIED");
  });
});
