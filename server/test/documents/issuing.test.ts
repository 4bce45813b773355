import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  addMemberWithPermissions,
  addTestLocation,
  addTestMember,
  createTestBusiness
} from "../support/businesses";
import {
  buildProductLine,
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  getDocumentPath,
  postDocument,
  postDocumentAction,
  postPayment
} from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { getBusinessResource } from "../support/sales";
import { clock } from "../support/test_server";

const LINES = [buildTextLine("100.00", { taxRate: "0.2" })];

async function createInvoice(overrides = {}, contactOverrides = {}) {
  const { business, contact } = await createBusinessWithContact({}, contactOverrides);
  return {
    business,
    contact,
    invoice: await createTestDocument(business, contact, LINES, overrides)
  };
}

function putDraft(business, draft, overrides = {}) {
  return business.owner.client
    .put(getDocumentPath(business, draft))
    .send({ ...draft, ...overrides });
}

describe("numbers", () => {
  it("gives 20 concurrent invoices 0001 to 0020, and another business 0001", async () => {
    const { business, contact } = await createBusinessWithContact();
    const [other, ...invoices] = await Promise.all([
      createInvoice(),
      ...Array.from({ length: 20 }, () => createTestDocument(business, contact, LINES))
    ]);
    const expectedNumbers = invoices.map(
      (_invoice, index) => `INV-2026-${String(index + 1).padStart(4, "0")}`
    );
    expect(invoices.map(invoice => invoice.number).sort()).toEqual(expectedNumbers);
    expect(other.invoice.number).toBe("INV-2026-0001");
  });

  it("takes the year from the business's time zone", async () => {
    clock.setTime("2026-12-31T23:48:00Z");
    const { business, contact } = await createBusinessWithContact({ timeZone: "Asia/Jakarta" });
    expect((await createTestDocument(business, contact, LINES)).number).toBe("INV-2027-0001");
  });

  it("uses no number for an invoice that is refused for its stock", async () => {
    const { business, contact } = await createBusinessWithContact();
    const lines = [buildProductLine(await createTestProduct(business), "6")];
    expect((await postDocument(business, contact, lines)).body.code).toBe("INSUFFICIENT_STOCK");
    expect((await createTestDocument(business, contact, LINES)).number).toBe("INV-2026-0001");
  });
});

describe("issuing", () => {
  it("applies the customer's payment terms and standing discount", async () => {
    const { invoice } = await createInvoice({}, { paymentTermDays: 14, discountPct: "10" });
    expect(invoice).toMatchObject({
      dueDate: "2026-06-29",
      subtotal: "90.00",
      tax: "18.00",
      total: "108.00"
    });
  });

  it("marks an invoice of zero as paid", async () => {
    expect((await createInvoice({}, { discountPct: "100" })).invoice.status).toBe("paid");
  });

  it("creates one invoice when the same id arrives twice at once", async () => {
    const { business, contact } = await createBusinessWithContact();
    const id = randomUUID();
    await Promise.all([1, 2].map(() => createTestDocument(business, contact, LINES, { id })));
    expect(await getBalance(business, "receivables")).toBe("120.00");
  });

  it("posts a draft once when two members issue it at once", async () => {
    const { business, invoice } = await createInvoice({ shouldIssue: false });
    const responses = await Promise.all(
      [1, 2].map(() => postDocumentAction(business, invoice, "issue", { version: 1 }))
    );
    expect(responses.map(response => response.body.number)).toEqual([
      "INV-2026-0001",
      "INV-2026-0001"
    ]);
    await expectCleanLedger(business);
  });

  it("accepts one of two concurrent edits of a draft", async () => {
    const { business, invoice } = await createInvoice({ shouldIssue: false });
    const responses = await Promise.all(
      ["a", "b"].map(notes => putDraft(business, invoice, { notes }))
    );
    expect(responses.map(response => response.body.code).sort()).toEqual([
      "DOCUMENT_CHANGED",
      undefined
    ]);
  });

  it("refuses to edit or delete an issued invoice", async () => {
    const { business, invoice } = await createInvoice();
    expect((await putDraft(business, invoice)).body.code).toBe("DOCUMENT_ISSUED");
    expect((await business.owner.client.delete(getDocumentPath(business, invoice))).body.code).toBe(
      "DOCUMENT_ISSUED"
    );
  });

  it("deletes a draft", async () => {
    const { business, invoice } = await createInvoice({ shouldIssue: false });
    await business.owner.client.delete(getDocumentPath(business, invoice)).expect(204);
    await business.owner.client.get(getDocumentPath(business, invoice)).expect(404);
  });

  it.each([
    [{ dueDate: "2026-06-14" }, "DUE_DATE_BEFORE_ISSUE"],
    [{ issueDate: "2026-06-16" }, "BOOKING_DATE_IN_FUTURE"],
    [{ contactId: randomUUID() }, "CONTACT_UNKNOWN"],
    [{ lines: [] }, "VALIDATION_FAILED"],
    [{ kind: "bill", statedTax: "100.01" }, "STATED_TAX_TOO_HIGH"]
  ])("refuses case %# with its error code", async (overrides, expectedCode) => {
    const { business, contact } = await createBusinessWithContact();
    expect((await postDocument(business, contact, LINES, overrides).expect(422)).body.code).toBe(
      expectedCode
    );
  });

  it("refuses another business's product", async () => {
    const { business, contact } = await createBusinessWithContact();
    const lines = [buildProductLine(await createTestProduct(await createTestBusiness()), "1")];
    expect((await postDocument(business, contact, lines, { kind: "quote" })).body.code).toBe(
      "PRODUCT_UNKNOWN"
    );
  });

  it("spreads a supplier's stated tax over the lines", async () => {
    const { business, contact } = await createBusinessWithContact();
    const bill = await createTestDocument(business, contact, [...LINES, ...LINES], {
      kind: "bill",
      statedTax: "40.01"
    });
    expect(bill).toMatchObject({ total: "240.01", lines: [{ tax: "20.01" }, { tax: "20.00" }] });
  });
});

describe("an opening balance", () => {
  it.each([
    ["sales", "receivables", "80.00", "-80.00"],
    ["purchases", "payables", "-80.00", "80.00"]
  ])(
    "on side %s posts to %s against equity, and can be paid",
    async (side, accountKey, expectedDebt, expectedEquity) => {
      const { business, contact } = await createBusinessWithContact();
      const { body: document } = await business.owner.client
        .post(`${business.path}/opening-balances/${side}`)
        .send({
          id: randomUUID(),
          locationId: business.locationId,
          contactId: contact.id,
          number: "77",
          description: "Earlier",
          issueDate: "2025-12-01",
          dueDate: "2025-12-31",
          amount: "80"
        })
        .expect(200);
      expect(document.number).toBe("77");
      expect(await getBalance(business, accountKey)).toBe(expectedDebt);
      expect(await getBalance(business, "ownersEquity")).toBe(expectedEquity);
      await postPayment(business, document, "80.00").expect(200);
      await expectCleanLedger(business);
    }
  );
});

describe("reading", () => {
  it("counts an invoice as overdue from the day after its due date", async () => {
    const { business, contact, invoice } = await createInvoice({
      issueDate: "2026-06-01",
      dueDate: "2026-06-14"
    });
    await createTestDocument(business, contact, LINES, { dueDate: "2026-06-15" });
    expect(
      (await getBusinessResource(business, "/documents/sales?state=overdue")).items
    ).toMatchObject([{ id: invoice.id, overdueDayCount: 1 }]);
    expect(await getBusinessResource(business, "/unpaid-totals/sales")).toMatchObject({
      unpaidAmount: "240.00",
      overdueAmount: "120.00"
    });
  });

  it("pages a search, latest issue date first", async () => {
    const { business, contact, invoice } = await createInvoice();
    const earlier = await createTestDocument(business, contact, LINES, { issueDate: "2026-06-01" });
    const path = "/documents/sales?search=hopper&limit=1";
    const first = await getBusinessResource(business, path);
    const second = await getBusinessResource(business, `${path}&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(item => item.id)).toEqual([
      invoice.id,
      earlier.id
    ]);
  });

  it("hides a document from a member of another location", async () => {
    const { business, invoice } = await createInvoice();
    const { client } = await addTestMember(business, "manager", [await addTestLocation(business)]);
    await client.get(getDocumentPath(business, invoice)).expect(403);
    expect((await client.get(`${business.path}/documents/sales`)).body.items).toEqual([]);
  });

  it("does not serve an invoice on the purchases side", async () => {
    const { business, invoice } = await createInvoice();
    const { client } = await addMemberWithPermissions(business, ["purchases.view"]);
    await client.get(getDocumentPath(business, { ...invoice, side: "purchases" })).expect(404);
  });
});
