import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  getMembershipId,
  listTestSessions,
  listUnbilledFees,
  postFeeInvoice,
  postSessionStep
} from "../support/attendance_registers";
import { addMemberWithPermissions, addTestMember, createTestBusiness } from "../support/businesses";
import { createTestContact } from "../support/contacts";
import { getResource } from "../support/crm";
import { expectCleanLedger } from "../support/ledger";
import { context } from "../support/test_server";

const NOTE = "Took her tablets with breakfast";

function postVisit({ business, visit }, overrides = {}) {
  return business.owner.client.post(`${business.path}/visits`).send({ ...visit, ...overrides });
}

/** Schedules 20 minutes today, a Monday, at 25 an hour, for a member with the staff role. */
async function createAgency(overrides = {}) {
  const business = await createTestBusiness({ industry: "care" });
  const carer = await addTestMember(business, "staff");
  const client = await createTestContact(business, { name: "Edith" });
  const visit = {
    id: randomUUID(),
    locationId: business.locationId,
    membershipId: await getMembershipId(carer),
    contactId: client.id,
    payerContactId: null,
    date: "2026-06-15",
    startTime: "09:00",
    endTime: "09:20",
    endsNextDay: false,
    rate: "25",
    taxRate: "0",
    repeatUntil: null,
    weekdays: [],
    ...overrides
  };
  await postVisit({ business, visit }).expect(204);
  return { business, carer, client, visit };
}

function postCarerStep({ business, visit, carer }, step, body?) {
  return postSessionStep(business, visit.id, step, body, carer);
}

async function createCompletedVisit() {
  const agency = await createAgency();
  await postCarerStep(agency, "check-in").expect(204);
  await postCarerStep(agency, "check-out", { note: NOTE }).expect(204);
  return agency;
}

function getNote({ business, visit }, user) {
  return user.client.get(`${business.path}/scheduled-sessions/${visit.id}/note`);
}

describe("scheduling visits", () => {
  it("accepts one of several concurrent requests for a carer's time", async () => {
    const agency = await createAgency();
    const responses = await Promise.all(
      [1, 2, 3].map(() => postVisit(agency, { id: randomUUID(), date: "2026-06-16" }))
    );
    expect(responses.map(response => response.status).sort()).toEqual([204, 409, 409]);
  });

  it("accepts a visit that starts as another ends", async () => {
    await postVisit(await createAgency(), {
      id: randomUUID(),
      startTime: "09:20",
      endTime: "10:00"
    }).expect(204);
  });

  it("is backed by an exclusion constraint", async () => {
    const { visit } = await createAgency({ repeatUntil: "2026-06-22", weekdays: [1] });
    const update = context.pool.query(
      "UPDATE scheduled_sessions SET ends_at = '2026-06-30' WHERE id = $1",
      [visit.id]
    );
    await expect(update).rejects.toMatchObject({ constraint: "session_overlap" });
  });

  it("creates none of a series when a later visit clashes", async () => {
    const agency = await createAgency({ date: "2026-06-29" });
    await postVisit(agency, {
      id: randomUUID(),
      date: "2026-06-15",
      repeatUntil: "2026-07-31",
      weekdays: [1]
    }).expect(409);
    expect(await listTestSessions(agency.business, "2026-06-15")).toEqual([]);
  });

  it("creates a retried series once", async () => {
    const agency = await createAgency({ repeatUntil: "2026-06-30", weekdays: [1, 3] });
    await postVisit(agency).expect(204);
    expect(await listTestSessions(agency.business, "2026-06-24")).toHaveLength(1);
  });

  it("refuses a series without weekdays", async () => {
    const response = await postVisit(await createAgency(), {
      id: randomUUID(),
      repeatUntil: "2026-07-01"
    });
    expect(response.body).toMatchObject({ code: "SESSION_DATES_EMPTY", field: "weekdays" });
  });

  it("moves a visit over its own time", async () => {
    const { business, visit } = await createAgency();
    await business.owner.client
      .put(`${business.path}/scheduled-sessions/${visit.id}/schedule`)
      .send({ ...visit, endTime: "10:00" })
      .expect(204);
    expect((await getResource(business, `/scheduled-sessions/${visit.id}`)).endTime).toBe("10:00");
  });

  it("cancels the later visits of a series", async () => {
    const { business, visit } = await createAgency({ repeatUntil: "2026-06-22", weekdays: [1] });
    await postSessionStep(business, visit.id, "cancellation", { includesLater: true }).expect(204);
    expect(await listTestSessions(business, "2026-06-22")).toMatchObject([{ status: "cancelled" }]);
  });

  it("lists only their own visits to staff", async () => {
    const { business } = await createAgency();
    expect(
      await listTestSessions(business, "2026-06-15", await addTestMember(business, "staff"))
    ).toEqual([]);
  });
});

describe("completing a visit", () => {
  it("refuses a check-out before the check-in", async () => {
    const response = await postCarerStep(await createAgency(), "check-out", { note: NOTE });
    expect(response.body.code).toBe("SESSION_STATUS_CHANGED");
  });

  it("accepts the carer's retry of a check-out", async () => {
    await postCarerStep(await createCompletedVisit(), "check-out", { note: NOTE }).expect(204);
  });

  it("bills nothing before the check-out", async () => {
    const agency = await createAgency();
    await postCarerStep(agency, "check-in").expect(204);
    expect(await listUnbilledFees(agency.business)).toEqual([]);
  });

  it("invoices the scheduled time, rounded once", async () => {
    const [{ business, client }, id] = [await createCompletedVisit(), randomUUID()];
    await postFeeInvoice(business, client, id).expect(204);
    expect(await getResource(business, `/documents/sales/${id}`)).toMatchObject({
      total: "8.33",
      lines: [{ description: "Visit to Edith, 15 Jun 2026, 09:00 to 09:20" }]
    });
    await expectCleanLedger(business);
  });

  it("refuses to cancel a completed visit", async () => {
    const { business, visit } = await createCompletedVisit();
    await postSessionStep(business, visit.id, "cancellation", { includesLater: false }).expect(409);
  });
});

describe("a visit's note", () => {
  it("is readable by its author", async () => {
    const agency = await createCompletedVisit();
    expect((await getNote(agency, agency.carer)).body.text).toBe(NOTE);
  });

  it("is readable with attendanceRegisters.viewNotes alone", async () => {
    const agency = await createCompletedVisit();
    const nurse = await addMemberWithPermissions(agency.business, [
      "attendanceRegisters.viewNotes"
    ]);
    expect((await getNote(agency, nurse)).body.text).toBe(NOTE);
  });

  it("is refused with attendanceRegisters.manage alone", async () => {
    const agency = await createCompletedVisit();
    await getNote(
      agency,
      await addMemberWithPermissions(agency.business, ["attendanceRegisters.manage"])
    ).expect(403);
  });

  it("is hidden from another carer", async () => {
    const agency = await createCompletedVisit();
    await getNote(agency, await addTestMember(agency.business, "staff")).expect(404);
  });

  it("is in no other table, also after the visit is invoiced", async () => {
    const { business, client } = await createCompletedVisit();
    await postFeeInvoice(business, client).expect(204);
    const { rows } = await context.pool.query(
      `SELECT table_name FROM information_schema.tables
       WHERE table_schema IN ('public', 'graphile_worker') AND table_type = 'BASE TABLE'
         AND strpos(query_to_xml(format('TABLE %I.%I', table_schema, table_name), false, false, '')::text, $1) > 0`,
      [NOTE]
    );
    expect(rows).toEqual([{ table_name: "session_notes" }]);
  });

  it("is not in the visit itself", async () => {
    const { business, visit } = await createCompletedVisit();
    expect(
      JSON.stringify(await getResource(business, `/scheduled-sessions/${visit.id}`))
    ).not.toContain(NOTE);
  });
});
