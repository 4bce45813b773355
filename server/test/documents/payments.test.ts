import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createTestContact } from "../support/contacts";
import {
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  getTestDocument,
  postDocumentAction,
  postPayment,
  postReversal
} from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";
import {
  buildRefund,
  buildSale,
  buildSaleLine,
  getBusinessResource,
  postRefund,
  syncSale
} from "../support/sales";

async function createInvoice(total, overrides = {}) {
  const { business, contact } = await createBusinessWithContact();
  const invoice = await createTestDocument(business, contact, [buildTextLine(total)], overrides);
  return { business, contact, invoice };
}

async function createOverpaidInvoice() {
  const records = await createInvoice("850.00");
  const allocations = [{ itemId: records.invoice.id, amount: "850.00" }];
  const { body } = await postPayment(records.business, records.invoice, "1000.00", {
    allocations
  }).expect(200);
  return { ...records, payment: body };
}

async function createAccountSale() {
  const { business, contact, invoice } = await createInvoice("50.00");
  const product = await createTestProduct(business);
  const sale = buildSale(business, [buildSaleLine(product, "2")], {
    contactId: contact.id,
    tenders: [{ method: "account", amount: "24.00" }],
    cashReceived: null
  });
  await syncSale(business.owner, sale);
  const allocations = [
    { itemId: invoice.id, amount: "50.00" },
    { itemId: sale.id, amount: "24.00" }
  ];
  await postPayment(business, invoice, "74.00", { allocations }).expect(200);
  return { business, contact, invoice, product, sale };
}

describe("payments", () => {
  it("moves an invoice of 30.30 to partlyPaid after 10.10 and to paid after 20.20", async () => {
    const { business, invoice } = await createInvoice("30.30");
    await postPayment(business, invoice, "10.10").expect(200);
    expect(await getTestDocument(business, invoice)).toMatchObject({
      status: "partlyPaid",
      openAmount: "20.20"
    });
    await postPayment(business, invoice, "20.20", { accountKey: "card" }).expect(200);
    expect((await getTestDocument(business, invoice)).status).toBe("paid");
    await expectCleanLedger(business);
  });

  it("leaves 50.00 received when 70.00 of 120.00 is reversed twice", async () => {
    const { business, invoice } = await createInvoice("120.00");
    await postPayment(business, invoice, "50.00").expect(200);
    const { body: payment } = await postPayment(business, invoice, "70.00").expect(200);
    await Promise.all([1, 2].map(() => postReversal(business, payment).expect(200)));
    expect(await getTestDocument(business, invoice)).toMatchObject({
      status: "partlyPaid",
      paidAmount: "50.00"
    });
    expect(await getBalance(business, "bank")).toBe("50.00");
    await expectCleanLedger(business);
  });

  it.each([
    ["0", "VALIDATION_FAILED"],
    ["1.005", "AMOUNT_TOO_PRECISE"]
  ])("refuses amount %s with %s", async (amount, code) => {
    const { business, invoice } = await createInvoice("120.00");
    expect((await postPayment(business, invoice, amount).expect(422)).body).toMatchObject({
      code,
      field: "amount"
    });
  });

  it("records one payment when the same id arrives twice at once", async () => {
    const { business, invoice } = await createInvoice("120.00");
    const id = randomUUID();
    await Promise.all(
      [1, 2].map(() => postPayment(business, invoice, "50.00", { id }).expect(200))
    );
    expect(await getBalance(business, "bank")).toBe("50.00");
  });

  it("accepts one of two concurrent payments of the whole balance", async () => {
    const { business, invoice } = await createInvoice("120.00");
    const responses = await Promise.all([1, 2].map(() => postPayment(business, invoice, "120.00")));
    expect(responses.map(response => response.body.code).sort()).toEqual([
      "ALLOCATION_EXCEEDS_BALANCE",
      undefined
    ]);
  });

  it("refuses an allocation to another contact's invoice", async () => {
    const { business, invoice } = await createInvoice("120.00");
    const { id: contactId } = await createTestContact(business);
    await postPayment(business, invoice, "10.00", { contactId }).expect(409);
  });

  it("settles an invoice and an on-account sale, and moves revenue and stock once", async () => {
    const { business, product } = await createAccountSale();
    expect(await getBalance(business, "receivables")).toBe("0.00");
    expect(await getBalance(business, "sales")).toBe("-70.00");
    expect(Number((await getProductStock(business, product)).quantity)).toBe(3);
    await expectCleanLedger(business);
  });

  it("pays a bill from the bank account", async () => {
    const { business, invoice: bill } = await createInvoice("40.00", { kind: "bill" });
    await postPayment(business, bill, "15.00").expect(200);
    expect(await getBalance(business, "payables")).toBe("-25.00");
    expect(await getBalance(business, "bank")).toBe("-15.00");
    await expectCleanLedger(business);
  });

  it("refuses to cancel an invoice that has a payment", async () => {
    const { business, invoice } = await createInvoice("120.00");
    await postPayment(business, invoice, "50.00").expect(200);
    expect((await postDocumentAction(business, invoice, "cancel")).body.code).toBe(
      "DOCUMENT_HAS_PAYMENTS"
    );
  });
});

describe("credit", () => {
  it("keeps 150.00 as credit when 1000.00 pays 850.00", async () => {
    const { business, invoice } = await createOverpaidInvoice();
    expect(await getTestDocument(business, invoice)).toMatchObject({
      status: "paid",
      contactCredit: "150.00"
    });
    await expectCleanLedger(business);
  });

  it("settles another invoice without moving money", async () => {
    const { business, contact } = await createOverpaidInvoice();
    const invoice = await createTestDocument(business, contact, [buildTextLine("100.00")]);
    await postPayment(business, invoice, "100.00", { accountKey: null }).expect(200);
    expect(await getTestDocument(business, invoice)).toMatchObject({
      status: "paid",
      contactCredit: "50.00"
    });
    expect(await getBalance(business, "bank")).toBe("1000.00");
    await expectCleanLedger(business);
  });

  it("is refunded up to its amount", async () => {
    const { business, invoice } = await createOverpaidInvoice();
    const refund = { isRefund: true, allocations: [] };
    expect((await postPayment(business, invoice, "150.01", refund)).body.code).toBe(
      "CREDIT_INSUFFICIENT"
    );
    await postPayment(business, invoice, "150.00", refund).expect(200);
    expect(await getBalance(business, "bank")).toBe("850.00");
    await expectCleanLedger(business);
  });

  it("blocks the reversal of its payment once it is spent", async () => {
    const { business, invoice, payment } = await createOverpaidInvoice();
    await postPayment(business, invoice, "10.00", { isRefund: true, allocations: [] }).expect(200);
    expect((await postReversal(business, payment)).body.code).toBe("CREDIT_IN_USE");
  });

  it("arises when a paid on-account sale is refunded at the register", async () => {
    const { business, invoice, sale } = await createAccountSale();
    await postRefund(business, sale, buildRefund(sale)).expect(204);
    expect((await getTestDocument(business, invoice)).contactCredit).toBe("12.00");
    await expectCleanLedger(business);
  });
});

describe("a statement", () => {
  it("carries earlier entries forward and keeps a running balance", async () => {
    const { business, contact, invoice } = await createInvoice("120.00", {
      issueDate: "2026-05-31"
    });
    await postPayment(business, invoice, "50.00", { paidOn: "2026-06-01" }).expect(200);
    await createTestDocument(business, contact, [buildTextLine("30.00")]);
    expect(
      await getBusinessResource(
        business,
        `/contacts/${contact.id}/statement/sales?from=2026-06-01&to=2026-06-15`
      )
    ).toMatchObject({
      openingBalance: "120.00",
      entries: [
        { kind: "payment", date: "2026-06-01", amount: "-50.00", balance: "70.00" },
        { kind: "invoice", reference: "INV-2026-0002", amount: "30.00", balance: "100.00" }
      ],
      closingBalance: "100.00"
    });
  });
});
