import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestLocation, removeTestMember } from "../support/businesses";
import {
  addApprovedLeave,
  addEmployee,
  createEmployer,
  getResource,
  postResource,
  putShift
} from "../support/hr";
import { describeResponse, listNotifications } from "../support/team";
import { context } from "../support/test_server";

const MONDAY = "2026-06-22";
const TUESDAY = "2026-06-23";
const NEXT_MONDAY = "2026-06-29";

function postWeek(business, action, date) {
  return postResource(business, `/rota/${action}`, { locationId: business.locationId, date });
}

async function listOwnShifts(business) {
  const path = `/own-schedule?startDate=${MONDAY}&endDate=${TUESDAY}`;
  return (await getResource(business, path, business.employee)).shifts;
}

describe("overlapping shifts", () => {
  it("refuses 16:00–20:00 beside 09:00–17:00", async () => {
    const business = await createEmployer();
    await putShift(business, MONDAY, "09:00", "17:00").expect(204);
    expect(describeResponse(await putShift(business, MONDAY, "16:00", "20:00"))).toBe(
      "409 ROTA_SHIFT_OVERLAP"
    );
  });

  it.each([
    [MONDAY, "02:00", "204"],
    [TUESDAY, "02:00", "409 ROTA_SHIFT_OVERLAP"],
    [TUESDAY, "04:00", "204"]
  ])(
    "beside Monday 22:00–04:00 elsewhere, answers %s %s–08:00 with %s",
    async (date, startTime, expected) => {
      const business = await createEmployer();
      await putShift(business, MONDAY, "22:00", "04:00", {
        locationId: await addTestLocation(business)
      }).expect(204);
      expect(describeResponse(await putShift(business, date, startTime, "08:00"))).toBe(expected);
    }
  );

  it("is refused by the database itself", async () => {
    const business = await createEmployer();
    await putShift(business, MONDAY, "09:00", "17:00").expect(204);
    const insertion = context.pool.query(
      `INSERT INTO rota_shifts (business_id, membership_id, location_id, starts_at, ends_at, note)
       SELECT business_id, membership_id, $2, starts_at, ends_at, '' FROM rota_shifts WHERE business_id = $1`,
      [business.id, await addTestLocation(business)]
    );
    await expect(insertion).rejects.toMatchObject({ constraint: "rota_shift_overlap" });
  });
});

describe("saving a shift", () => {
  it("refuses an end before the start", async () => {
    const response = await putShift(await createEmployer(), MONDAY, "17:00", "09:00", {
      endsNextDay: false
    });
    expect(response.body).toMatchObject({ code: "END_BEFORE_START", field: "endTime" });
  });

  it("refuses a member of another location", async () => {
    const business = await createEmployer();
    const { membershipId } = await addEmployee(business, "staff", [
      await addTestLocation(business)
    ]);
    expect(
      describeResponse(await putShift(business, MONDAY, "09:00", "17:00", { membershipId }))
    ).toBe("422 MEMBER_NOT_AT_LOCATION");
  });

  it("refuses the id of another business's shift", async () => {
    const id = randomUUID();
    await putShift(await createEmployer(), MONDAY, "09:00", "17:00", { id }).expect(204);
    expect(
      describeResponse(await putShift(await createEmployer(), MONDAY, "09:00", "17:00", { id }))
    ).toBe("409 ID_CONFLICT");
  });
});

it("marks the days on which a member works at another location", async () => {
  const business = await createEmployer();
  await putShift(business, TUESDAY, "00:30", "08:00", {
    locationId: await addTestLocation(business)
  });
  const rota = await getResource(
    business,
    `/rota?locationId=${business.locationId}&date=${MONDAY}`
  );
  expect(rota.daysElsewhere).toEqual([
    { membershipId: business.employee.membershipId, date: TUESDAY }
  ]);
});

describe("publishing", () => {
  it("shows a member their shifts only afterwards", async () => {
    const business = await createEmployer();
    await putShift(business, MONDAY, "09:00", "17:00");
    expect(await listOwnShifts(business)).toEqual([]);
    await postWeek(business, "publication", MONDAY).expect(204);
    expect(await listOwnShifts(business)).toMatchObject([{ startTime: "09:00", minutes: 480 }]);
  });

  it("notifies a member once for several shifts", async () => {
    const business = await createEmployer();
    await putShift(business, MONDAY, "09:00", "17:00");
    await putShift(business, TUESDAY, "09:00", "17:00");
    await postWeek(business, "publication", MONDAY);
    expect(await listNotifications(business.employee)).toMatchObject([{ kind: "rotaPublished" }]);
  });

  it("makes a later deletion notify the member", async () => {
    const business = await createEmployer();
    const id = randomUUID();
    await putShift(business, MONDAY, "09:00", "17:00", { id });
    await postWeek(business, "publication", MONDAY);
    await business.owner.client.delete(`${business.path}/rota/shifts/${id}`).expect(204);
    expect(await listNotifications(business.employee)).toContainEqual(
      expect.objectContaining({ kind: "rotaShiftChanged" })
    );
  });
});

describe("copying last week", () => {
  it("keeps wall-clock times across a clock change", async () => {
    const business = await createEmployer();
    await putShift(business, "2026-10-19", "09:00", "17:00");
    await postWeek(business, "copy", "2026-10-26").expect(200);
    const { shifts } = await getResource(
      business,
      `/rota?locationId=${business.locationId}&date=2026-10-26`
    );
    expect(shifts).toMatchObject([{ date: "2026-10-26", startTime: "09:00", isPublished: false }]);
  });

  it.each([
    ["another shift", business => putShift(business, NEXT_MONDAY, "16:00", "20:00")],
    ["approved leave", business => addApprovedLeave(business, NEXT_MONDAY, NEXT_MONDAY)],
    ["left the team", business => removeTestMember(business, business.employee)]
  ])("skips a member who has %s", async (_reason, arrange) => {
    const business = await createEmployer();
    await putShift(business, MONDAY, "09:00", "17:00");
    await arrange(business);
    expect((await postWeek(business, "copy", NEXT_MONDAY)).body).toEqual({
      copiedCount: 0,
      skippedCount: 1
    });
  });
});
