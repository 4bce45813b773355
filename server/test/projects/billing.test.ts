import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  buildTextLine,
  createTestDocument,
  getDocumentPath,
  getTestDocument,
  postDocumentAction
} from "../support/documents";
import { buildExpense, postExpense } from "../support/finances";
import { createProjectFixture, postTime, putProject } from "../support/projects";

function postTimeInvoice({ owner, business, projectPath }, id = randomUUID()) {
  return owner.client
    .post(`${projectPath}/time-invoices`)
    .send({ id, locationId: business.locationId });
}

async function createTimeInvoice(fixture) {
  const id = randomUUID();
  await postTimeInvoice(fixture, id).expect(204);
  return getTestDocument(fixture.business, { side: "sales", id });
}

async function getFinances({ owner, projectPath }) {
  return (await owner.client.get(projectPath).expect(200)).body.finances;
}

function postLink({ owner, projectPath }, kind, recordId) {
  return owner.client.post(`${projectPath}/links`).send({ kind, recordId });
}

async function createLinkedExpense(fixture) {
  const expense = buildExpense(fixture.business, { amount: "36", tax: "6" });
  await postExpense(fixture.business, expense).expect(200);
  await postLink(fixture, "expense", expense.id).expect(204);
  return expense;
}

async function createLinkedInvoice(fixture) {
  const invoice = await createTestDocument(fixture.business, fixture.contact, [
    buildTextLine("100", { qty: "2", taxRate: "0.2" })
  ]);
  await postLink(fixture, "invoice", invoice.id).expect(204);
  return invoice;
}

describe("logging time", () => {
  it("records a repeated id once", async () => {
    const fixture = await createProjectFixture();
    const id = randomUUID();
    await Promise.all([1, 2].map(() => postTime(fixture, "2", { id }).expect(204)));
    expect((await getFinances(fixture)).loggedHours).toBe("2");
  });

  it("returns TIME_DAY_FULL past 24 hours on one date", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "20").expect(204);
    expect((await postTime(fixture, "4.01")).body.code).toBe("TIME_DAY_FULL");
  });

  it("returns PROJECT_COMPLETED on a completed project", async () => {
    const fixture = await createProjectFixture();
    await fixture.owner.client
      .put(`${fixture.projectPath}/status`)
      .send({ status: "completed" })
      .expect(204);
    expect((await postTime(fixture, "1")).body.code).toBe("PROJECT_COMPLETED");
  });

  it("lists only their own entries to staff", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "1").expect(204);
    await postTime({ ...fixture, staff: fixture.owner }, "5").expect(204);
    const { body } = await fixture.staff.client.get(`${fixture.projectPath}/time-entries`);
    expect(body.items.map(entry => entry.hours)).toEqual(["1"]);
  });
});

describe("invoicing time", () => {
  it("drafts one line for a task's billable hours, with tax on top", async () => {
    const fixture = await createProjectFixture({ projectOverrides: { billingRate: "33.33" } });
    await postTime(fixture, "1.25").expect(204);
    await postTime(fixture, "0.25").expect(204);
    await postTime(fixture, "3", { isBillable: false }).expect(204);
    expect(await createTimeInvoice(fixture)).toMatchObject({
      status: "draft",
      subtotal: "50.00",
      total: "60.00",
      lines: [{ description: "Survey", qty: "1.5" }]
    });
  });

  it("bills the time once under concurrent requests", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "2").expect(204);
    const responses = await Promise.all([postTimeInvoice(fixture), postTimeInvoice(fixture)]);
    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
    expect(await getFinances(fixture)).toMatchObject({ draftAmount: "120.00", unbilledHours: "0" });
  });

  it("leaves later time unbilled when an invoice id is repeated", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "2").expect(204);
    const invoice = await createTimeInvoice(fixture);
    await postTime(fixture, "1").expect(204);
    await postTimeInvoice(fixture, invoice.id).expect(204);
    expect((await getFinances(fixture)).unbilledHours).toBe("1");
  });

  it("makes the time billable again when the draft is deleted", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "2").expect(204);
    const invoice = await createTimeInvoice(fixture);
    await fixture.owner.client.delete(getDocumentPath(fixture.business, invoice)).expect(204);
    expect((await getFinances(fixture)).unbilledAmount).toBe("120.00");
  });

  it("makes the time billable again when the invoice is cancelled", async () => {
    const fixture = await createProjectFixture();
    await postTime(fixture, "2").expect(204);
    const invoice = await createTimeInvoice(fixture);
    await postDocumentAction(fixture.business, invoice, "issue", {
      version: invoice.version
    }).expect(200);
    await postDocumentAction(fixture.business, invoice, "cancel").expect(200);
    expect(await getFinances(fixture)).toMatchObject({ revenue: "0.00", unbilledAmount: "120.00" });
  });

  it("refuses to delete billed time", async () => {
    const fixture = await createProjectFixture();
    const id = randomUUID();
    await postTime(fixture, "2", { id }).expect(204);
    await createTimeInvoice(fixture);
    const { body } = await fixture.staff.client.delete(
      `${fixture.business.path}/time-entries/${id}`
    );
    expect(body.code).toBe("TIME_ALREADY_BILLED");
  });

  it.each([
    [{ contactId: null }, "PROJECT_WITHOUT_CLIENT"],
    [{ billingRate: null }, "PROJECT_WITHOUT_RATE"]
  ])("refuses a project with %o", async (projectOverrides, expectedCode) => {
    const fixture = await createProjectFixture({ projectOverrides });
    await postTime(fixture, "2").expect(204);
    expect((await postTimeInvoice(fixture)).body.code).toBe(expectedCode);
  });
});

describe("margin", () => {
  it("is revenue less expenses and time, before tax", async () => {
    const fixture = await createProjectFixture();
    await createLinkedInvoice(fixture);
    await createLinkedExpense(fixture);
    await postTime(fixture, "2.5").expect(204);
    expect(await getFinances(fixture)).toMatchObject({
      revenue: "200.00",
      expenseCost: "30.00",
      timeCost: "50.00",
      margin: "120.00",
      marginPct: "60.0"
    });
  });

  it("subtracts a credit note from revenue", async () => {
    const fixture = await createProjectFixture();
    const invoice = await createLinkedInvoice(fixture);
    await createTestDocument(
      fixture.business,
      fixture.contact,
      [buildTextLine("100", { taxRate: "0.2", sourceLineNumber: 1 })],
      {
        kind: "creditNote",
        sourceDocumentId: invoice.id
      }
    );
    expect((await getFinances(fixture)).revenue).toBe("100.00");
  });

  it("leaves out a reversed expense", async () => {
    const fixture = await createProjectFixture();
    const expense = await createLinkedExpense(fixture);
    await fixture.owner.client
      .post(`${fixture.business.path}/expenses/${expense.id}/reversal`)
      .expect(204);
    expect((await getFinances(fixture)).expenseCost).toBe("0.00");
  });

  it("refuses an expense that belongs to another project", async () => {
    const fixture = await createProjectFixture();
    const expense = await createLinkedExpense(fixture);
    const other = (await putProject(fixture.business)).body;
    const projectPath = `${fixture.business.path}/projects/${other.id}`;
    expect((await postLink({ ...fixture, projectPath }, "expense", expense.id)).body.code).toBe(
      "PROJECT_LINK_TAKEN"
    );
  });

  it("is left out for staff, with the budget and rates", async () => {
    const { staff, projectPath } = await createProjectFixture();
    const { text } = await staff.client.get(projectPath).expect(200);
    expect(text).not.toMatch(/finances|budget|Rate/);
  });
});
