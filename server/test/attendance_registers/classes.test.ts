import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  getMembershipId,
  listTestSessions,
  listUnbilledFees,
  postFeeInvoice,
  postSessionStep
} from "../support/attendance_registers";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { createTestContact } from "../support/contacts";
import { getResource } from "../support/crm";
import { getTestDocument, postDocumentAction } from "../support/documents";
import { expectCleanLedger } from "../support/ledger";

function putClass({ business, input }, overrides = {}) {
  const body = { ...input, ...overrides };
  return business.owner.client.put(`${business.path}/classes/${body.id}`).send(body);
}

function postEnrolment({ business, input, payer }, pupil) {
  return business.owner.client
    .post(`${business.path}/classes/${input.id}/enrolments`)
    .send({ id: randomUUID(), contactId: pupil.id, payerContactId: payer.id });
}

/** The class meets on Mondays, of which today is one, and has one of its two places taken. */
async function createSchool(overrides = {}) {
  const business = await createTestBusiness({ industry: "education" });
  const input = {
    id: randomUUID(),
    locationId: business.locationId,
    name: "Piano",
    membershipId: await getMembershipId(business.owner),
    capacity: "2",
    rate: "15",
    taxRate: "0",
    chargesAbsences: false,
    weekdays: [1],
    startTime: "10:00",
    endTime: "11:00",
    startDate: "2026-06-15",
    endDate: "2026-11-02",
    ...overrides
  };
  const pupil = await createTestContact(business, { name: "Tom" });
  const payer = await createTestContact(business, { name: "Tom's mother" });
  await putClass({ business, input }).expect(204);
  await postEnrolment({ business, input, payer }, pupil).expect(204);
  const [lesson] = await listTestSessions(business, "2026-06-15");
  return { business, input, pupil, payer, lesson };
}

function putMark({ business, lesson, pupil }, mark, user = business.owner) {
  return user.client
    .put(`${business.path}/scheduled-sessions/${lesson.id}/register`)
    .send({ marks: [{ contactId: pupil.id, mark }] });
}

async function createMarkedSchool() {
  const school = await createSchool();
  await putMark(school, "present").expect(204);
  return school;
}

describe("a timetable", () => {
  it("keeps its wall-clock time across a clock change", async () => {
    const { business, lesson } = await createSchool();
    const [winterLesson] = await listTestSessions(business, "2026-11-02");
    expect([lesson.startsAt, winterLesson.startsAt]).toEqual([
      "2026-06-15T09:00:00.000Z",
      "2026-11-02T10:00:00.000Z"
    ]);
  });

  it("refuses a teacher who has another class at that time", async () => {
    const response = await putClass(await createSchool(), {
      id: randomUUID(),
      startTime: "10:30",
      endTime: "12:00"
    });
    expect(response.body).toMatchObject({
      code: "SESSION_OVERLAP",
      parameters: { date: "15 Jun 2026" }
    });
  });

  it("moves the unmarked lessons and keeps the marked one", async () => {
    const school = await createMarkedSchool();
    await putClass(school, { weekdays: [2] }).expect(204);
    const { nextLessons } = await getResource(school.business, `/classes/${school.input.id}`);
    expect(nextLessons.map(lesson => lesson.date)).toEqual([
      "2026-06-15",
      "2026-06-16",
      "2026-06-23",
      "2026-06-30"
    ]);
  });

  it("can be saved after a cancelled lesson's time is given to another class", async () => {
    const school = await createSchool();
    await postSessionStep(school.business, school.lesson.id, "cancellation", {
      includesLater: false
    }).expect(204);
    await putClass(school, { id: randomUUID(), endDate: "2026-06-15" }).expect(204);
    await putClass(school, { name: "Piano 1" }).expect(204);
  });

  it("shows on the teacher's calendar", async () => {
    const { business } = await createSchool();
    const items = await getResource(business, "/calendar", {
      startDate: "2026-06-15",
      endDate: "2026-06-21"
    });
    expect(items).toMatchObject([{ kind: "lesson", title: "Piano" }]);
  });
});

describe("enrolment", () => {
  it("gives the last place to one of several concurrent requests", async () => {
    const school = await createSchool();
    const pupils = await Promise.all([1, 2, 3].map(() => createTestContact(school.business)));
    const responses = await Promise.all(pupils.map(pupil => postEnrolment(school, pupil)));
    expect(responses.map(({ body }) => body.code ?? "enrolled").sort()).toEqual([
      "CLASS_FULL",
      "CLASS_FULL",
      "enrolled"
    ]);
  });

  it("refuses a pupil who is already enrolled", async () => {
    const school = await createSchool();
    expect((await postEnrolment(school, school.pupil)).body.code).toBe("ALREADY_ENROLLED");
  });

  it("refuses a capacity below the number enrolled", async () => {
    const school = await createSchool();
    await postEnrolment(school, school.payer).expect(204);
    expect((await putClass(school, { capacity: "1" })).body.code).toBe("CAPACITY_BELOW_ENROLMENT");
  });

  it("takes a withdrawn pupil off the register", async () => {
    const school = await createSchool();
    const path = `/classes/${school.input.id}`;
    const [{ id }] = (await getResource(school.business, path)).enrolments;
    await school.business.owner.client
      .delete(`${school.business.path}${path}/enrolments/${id}`)
      .expect(204);
    expect((await putMark(school, "present")).body.code).toBe("PUPIL_NOT_ON_REGISTER");
  });
});

describe("a register", () => {
  it.each([
    ["late", false, ["15.00"]],
    ["absent", false, []],
    ["absent", true, ["15.00"]],
    ["excused", true, []]
  ])(
    "with mark %s and chargesAbsences %s gives fees %j",
    async (mark, chargesAbsences, expectedAmounts) => {
      const school = await createSchool({ chargesAbsences });
      await putMark(school, mark).expect(204);
      expect((await listUnbilledFees(school.business)).map(payer => payer.amount)).toEqual(
        expectedAmounts
      );
    }
  );

  it("is overdue until every pupil is marked", async () => {
    const school = await createSchool();
    await postEnrolment(school, school.payer).expect(204);
    await putMark(school, "present").expect(204);
    expect(await listTestSessions(school.business)).toMatchObject([{ status: "started" }]);
  });

  it("cannot be marked before its day", async () => {
    const school = await createSchool();
    const [lesson] = await listTestSessions(school.business, "2026-06-22");
    expect((await putMark({ ...school, lesson }, "present")).body.code).toBe("SESSION_NOT_DUE");
  });

  it("is hidden from staff who do not teach it", async () => {
    const school = await createSchool();
    await putMark(school, "present", await addTestMember(school.business, "staff")).expect(404);
  });
});

describe("invoicing fees", () => {
  it("issues the invoice to the payer", async () => {
    const [{ business, payer }, id] = [await createMarkedSchool(), randomUUID()];
    await postFeeInvoice(business, payer, id).expect(204);
    expect(await getTestDocument(business, { id, side: "sales" })).toMatchObject({
      contactId: payer.id,
      total: "15.00",
      lines: [{ description: "Piano for Tom, 15 Jun 2026" }]
    });
    await expectCleanLedger(business);
  });

  it("bills a fee once under concurrent requests", async () => {
    const { business, payer } = await createMarkedSchool();
    const responses = await Promise.all([
      postFeeInvoice(business, payer),
      postFeeInvoice(business, payer)
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it("accepts a retry with the same id", async () => {
    const [{ business, payer }, id] = [await createMarkedSchool(), randomUUID()];
    await postFeeInvoice(business, payer, id).expect(204);
    await postFeeInvoice(business, payer, id).expect(204);
  });

  it("refuses a mark that would change a billed fee", async () => {
    const school = await createMarkedSchool();
    await postFeeInvoice(school.business, school.payer).expect(204);
    expect((await putMark(school, "excused")).body.code).toBe("FEE_ALREADY_BILLED");
  });

  it("makes the fees of a cancelled invoice billable again", async () => {
    const [{ business, payer }, id] = [await createMarkedSchool(), randomUUID()];
    await postFeeInvoice(business, payer, id).expect(204);
    await postDocumentAction(business, { id, side: "sales" }, "cancel").expect(200);
    expect(await listUnbilledFees(business)).toMatchObject([{ id: payer.id, amount: "15.00" }]);
  });
});
