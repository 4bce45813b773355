import { randomUUID } from "node:crypto";
import { sumDecimals } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { createTestContact } from "../support/contacts";
import {
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  postDocumentAction
} from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { readPdfPages } from "../support/pdf";
import { putProject } from "../support/projects";
import { getReport } from "../support/reports";
import { getBusinessResource } from "../support/sales";

/** A project with one stage, 5% retention and 20% tax. */
async function createJob(price = "10000", businessOverrides = {}) {
  const { business, contact } = await createBusinessWithContact({
    industry: "construction",
    ...businessOverrides
  });
  const { client } = business.owner;
  const { body: project } = await putProject(business, { contactId: contact.id }).expect(200);
  const projectPath = `${business.path}/projects/${project.id}`;
  const stage = { id: randomUUID(), name: "Roof", price };
  const putSchedule = (overrides = {}) =>
    client.put(`${projectPath}/billing-schedule`).send({
      locationId: business.locationId,
      retentionPct: "5",
      taxRate: "0.2",
      stages: [stage],
      ...overrides
    });
  await putSchedule().expect(204);
  const postProgress = (completePct, id = randomUUID()) =>
    client
      .post(`${projectPath}/progress-invoices`)
      .send({ id, stages: [{ id: stage.id, completePct }] });
  return {
    business,
    client,
    project,
    projectPath,
    stage,
    putSchedule,
    postProgress,
    async billProgress(completePct) {
      const id = randomUUID();
      await postProgress(completePct, id).expect(204);
      return getBusinessResource(business, `/documents/sales/${id}`);
    },
    postRelease: (amount, id = randomUUID()) =>
      client.post(`${projectPath}/retention-releases`).send({ id, amount }),
    getSchedule: async () => (await client.get(`${projectPath}/billing-schedule`)).body.schedule,
    getFinances: async () => (await client.get(projectPath)).body.finances
  };
}

describe("a progress invoice", () => {
  it("charges the work less retention, with tax on the rest", async () => {
    const { billProgress } = await createJob();
    expect(await billProgress("40")).toMatchObject({
      status: "sent",
      subtotal: "3800.00",
      tax: "760.00",
      total: "4560.00"
    });
  });

  it("posts all the work as revenue, and the retention to its account", async () => {
    const { business, billProgress } = await createJob();
    await billProgress("40");
    expect([await getBalance(business, "sales"), await getBalance(business, "retention")]).toEqual([
      "-4000.00",
      "200.00"
    ]);
    await expectCleanLedger(business);
  });

  it("shows the retention and its tax treatment on the PDF", async () => {
    const { business, client, billProgress } = await createJob();
    const { id } = await billProgress("40");
    const [page] = await readPdfPages(
      (await client.get(`${business.path}/documents/sales/${id}/pdf`)).body
    );
    expect(page).toMatch(/-£200\.00 ?Less 5% retention.*Tax on the retention is charged when/);
  });

  it("adds up to the stage's price and its retention exactly", async () => {
    const { billProgress } = await createJob("100.10");
    const invoices = [
      await billProgress("33.33"),
      await billProgress("66.67"),
      await billProgress("100")
    ];
    const sumLine = index =>
      sumDecimals(invoices.map(invoice => invoice.lines[index].subtotal)).toFixed(2);
    expect([sumLine(0), sumLine(1)]).toEqual(["100.10", "-5.01"]);
  });

  it("counts in the sales report with its retention", async () => {
    const { business, billProgress } = await createJob();
    await billProgress("40");
    const report = await getReport(business, "sales");
    const breakdowns = report.sections.filter(({ key }) => /product|member/i.test(key));
    expect(breakdowns.map(({ rows }) => rows[0].amount)).toEqual(["4000.00", "4000.00"]);
  });

  it("is refused above 100%", async () => {
    const { postProgress } = await createJob();
    expect((await postProgress("100.01")).body).toMatchObject({
      status: 422,
      field: "stages.0.completePct"
    });
  });

  it("is refused below what is already billed", async () => {
    const { billProgress, postProgress } = await createJob();
    await billProgress("40");
    expect((await postProgress("30")).body.code).toBe("STAGE_PROGRESS_BELOW_BILLED");
  });

  it("bills the price once for two concurrent requests of 100%", async () => {
    const { business, postProgress } = await createJob();
    const responses = await Promise.all([postProgress("100"), postProgress("100")]);
    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
    expect(await getBalance(business, "sales")).toBe("-10000.00");
  });

  it("is issued once when its request is repeated", async () => {
    const { postProgress, getSchedule } = await createJob();
    const id = randomUUID();
    await Promise.all([postProgress("40", id).expect(204), postProgress("40", id).expect(204)]);
    expect((await getSchedule()).invoices).toHaveLength(1);
  });

  it("reopens its amount when it is cancelled", async () => {
    const { business, billProgress } = await createJob();
    const firstInvoice = await billProgress("40");
    await billProgress("70");
    await postDocumentAction(business, firstInvoice, "cancel").expect(200);
    expect((await billProgress("100")).lines).toMatchObject([
      { subtotal: "7000.00" },
      { subtotal: "-350.00" }
    ]);
    await expectCleanLedger(business);
  });

  it("cannot be credited while it has retention", async () => {
    const { business, billProgress } = await createJob();
    const { body } = await postDocumentAction(business, await billProgress("40"), "convert", {
      id: randomUUID(),
      shouldIssue: true
    });
    expect(body.code).toBe("INVOICE_HAS_RETENTION");
  });

  it("is refused after the project has moved to another client", async () => {
    const { business, project, billProgress, postProgress } = await createJob();
    await billProgress("40");
    const { id: contactId } = await createTestContact(business, { name: "Other client" });
    await putProject(business, { contactId }, project.id).expect(200);
    expect((await postProgress("50")).body.code).toBe("BILLING_CLIENT_CHANGED");
  });
});

describe("releasing retention", () => {
  it("invoices it with its tax, and adds no revenue", async () => {
    const { business, billProgress, postRelease, getFinances } = await createJob();
    await billProgress("100");
    await postRelease("500").expect(204);
    expect([
      await getBalance(business, "receivables"),
      await getBalance(business, "retention"),
      (await getFinances()).revenue
    ]).toEqual(["12000.00", "0.00", "10000.00"]);
    await expectCleanLedger(business);
  });

  it("accepts one of two concurrent requests that together exceed it", async () => {
    const { billProgress, postRelease } = await createJob();
    await billProgress("100");
    const responses = await Promise.all([postRelease("300"), postRelease("300")]);
    expect(responses.map(response => response.body.code).sort()).toEqual([
      "RELEASE_EXCEEDS_RETENTION",
      undefined
    ]);
  });

  it("keeps the invoice that withheld it from being cancelled", async () => {
    const { business, billProgress, postRelease } = await createJob();
    const invoice = await billProgress("100");
    await postRelease("1").expect(204);
    expect((await postDocumentAction(business, invoice, "cancel")).body.code).toBe(
      "RETENTION_ALREADY_RELEASED"
    );
  });

  it("is undone by cancelling its invoice", async () => {
    const { business, billProgress, postRelease, getSchedule } = await createJob();
    const id = randomUUID();
    await billProgress("100");
    await postRelease("500", id).expect(204);
    await postDocumentAction(business, { side: "sales", id }, "cancel").expect(200);
    expect((await getSchedule()).heldAmount).toBe("500.00");
    await expectCleanLedger(business);
  });
});

describe("editing a billed schedule", () => {
  it("refuses a price below what is billed", async () => {
    const { stage, billProgress, putSchedule } = await createJob();
    await billProgress("40");
    expect((await putSchedule({ stages: [{ ...stage, price: "3999.99" }] })).body).toMatchObject({
      code: "STAGE_ALREADY_BILLED",
      field: "stages.0.price"
    });
  });

  it("refuses to drop a billed stage", async () => {
    const { stage, billProgress, putSchedule } = await createJob();
    await billProgress("40");
    expect((await putSchedule({ stages: [{ ...stage, id: randomUUID() }] })).body.code).toBe(
      "STAGE_ALREADY_BILLED"
    );
  });

  it("refuses another retention rate", async () => {
    const { billProgress, putSchedule } = await createJob();
    await billProgress("40");
    expect((await putSchedule({ retentionPct: "3" })).body.code).toBe("BILLING_TERMS_FIXED");
  });
});

it("adds up what is unbilled, held and left to pay", async () => {
  const { business, billProgress } = await createJob();
  await billProgress("40");
  expect(await getBusinessResource(business, "/billing-schedules/totals")).toEqual({
    scheduleCount: 1,
    unbilledAmount: "6000.00",
    heldAmount: "200.00",
    openAmount: "4560.00"
  });
});

it.each([
  { isTaxRegistered: true, expectedCost: "200.00" },
  { isTaxRegistered: false, expectedCost: "240.00" }
])(
  "costs a linked bill less its credit note at $expectedCost when isTaxRegistered is $isTaxRegistered",
  async ({ isTaxRegistered, expectedCost }) => {
    const { business, client, projectPath, getFinances } = await createJob("10000", {
      isTaxRegistered
    });
    const supplier = await createTestContact(business, { name: "Merchant", kind: "supplier" });
    const createPurchase = (unitPrice, overrides) =>
      createTestDocument(
        business,
        supplier,
        [buildTextLine(unitPrice, { taxRate: "0.2" })],
        overrides
      );
    const bill = await createPurchase("300", { kind: "bill" });
    await createPurchase("100", { kind: "supplierCreditNote", sourceDocumentId: bill.id });
    await client.post(`${projectPath}/links`).send({ kind: "bill", recordId: bill.id }).expect(204);
    expect(await getFinances()).toMatchObject({ billCost: expectedCost, totalCost: expectedCost });
  }
);
