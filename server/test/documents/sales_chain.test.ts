import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { issueRecurringInvoices } from "../../src/modules/documents/recurrence_service";
import {
  buildProductLine,
  buildTextLine,
  convertTestDocument,
  createBusinessWithContact,
  createTestDocument,
  getDocumentPath,
  getTestDocument,
  postDocument,
  postDocumentAction,
  postPayment
} from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";
import { clock, context } from "../support/test_server";

/** The document has 4 of a product with 5 in stock, at price 10.00, tax 20% and cost 4.00. */
async function createSale(kind) {
  const { business, contact } = await createBusinessWithContact();
  const product = await createTestProduct(business);
  const document = await createTestDocument(business, contact, [buildProductLine(product, "4")], {
    kind
  });
  const getStock = async () => Number((await getProductStock(business, product)).quantity);
  return { business, contact, document, getStock };
}

function postDelivery(business, order, qty, id = randomUUID()) {
  return postDocumentAction(business, order, "deliveries", { id, lines: [{ lineNumber: 1, qty }] });
}

function postPart(business, source, kind, qty, overrides = {}) {
  const lines = [{ ...source.lines[0], sourceLineNumber: 1, qty }];
  return postDocument(business, { id: source.contactId }, lines, {
    kind,
    sourceDocumentId: source.id,
    ...overrides
  });
}

describe("the sales chain", () => {
  it("links quotation, order and invoice, and posts revenue and stock once", async () => {
    const { business, document: quote, getStock } = await createSale("quote");
    const invoice = await convertTestDocument(business, await convertTestDocument(business, quote));
    expect(invoice.chain.map(link => `${link.number} ${link.status}`)).toEqual([
      "QUO-2026-0001 accepted",
      "SO-2026-0001 accepted",
      "INV-2026-0001 sent"
    ]);
    expect(await getBalance(business, "sales")).toBe("-40.00");
    expect(await getStock()).toBe(1);
    await expectCleanLedger(business);
  });

  it("creates one invoice when two members convert an order at once", async () => {
    const { business, document: order } = await createSale("order");
    const responses = await Promise.all(
      [1, 2].map(() =>
        postDocumentAction(business, order, "convert", { id: randomUUID(), shouldIssue: true })
      )
    );
    expect(responses.map(response => response.body.code).sort()).toEqual([
      "DOCUMENT_ALREADY_CONVERTED",
      undefined
    ]);
  });

  it("refuses to issue a draft whose order has been invoiced since", async () => {
    const { business, document: order } = await createSale("order");
    const draft = await convertTestDocument(business, order, false);
    await convertTestDocument(business, order);
    expect((await postDocumentAction(business, draft, "issue", { version: 1 })).body.code).toBe(
      "QUANTITY_EXCEEDS_SOURCE"
    );
  });
});

describe("delivery", () => {
  it("leaves only the undelivered rest for the invoices to move", async () => {
    const { business, document: order, getStock } = await createSale("order");
    await postDelivery(business, order, "3").expect(200);
    await postPart(business, order, "invoice", "2").expect(200);
    expect(await getStock()).toBe(2);
    await convertTestDocument(business, order);
    expect(await getStock()).toBe(1);
    expect(await getBalance(business, "costOfGoodsSold")).toBe("16.00");
    await expectCleanLedger(business);
  });

  it("moves stock once when the same id arrives twice at once", async () => {
    const { business, document: order, getStock } = await createSale("order");
    const id = randomUUID();
    await Promise.all([1, 2].map(() => postDelivery(business, order, "1", id).expect(200)));
    expect(await getStock()).toBe(4);
  });

  it("refuses more than is left of the order", async () => {
    const { business, document: order } = await createSale("order");
    await postDelivery(business, order, "3").expect(200);
    expect((await postDelivery(business, order, "2")).body).toMatchObject({
      code: "DELIVERY_EXCEEDS_ORDER",
      parameters: { remainingQty: "1" }
    });
  });
});

describe("cancelling", () => {
  it("undoes an invoice's revenue and its own stock moves, but not a delivery", async () => {
    const { business, document: order, getStock } = await createSale("order");
    await postDelivery(business, order, "1").expect(200);
    await postDocumentAction(business, await convertTestDocument(business, order), "cancel").expect(
      200
    );
    expect(await getBalance(business, "sales")).toBe("0.00");
    expect(await getStock()).toBe(4);
    expect((await getTestDocument(business, order)).lines).toMatchObject([
      { movedQty: "1", convertedQty: "0" }
    ]);
    await expectCleanLedger(business);
  });

  it("is refused for an order with a delivery", async () => {
    const { business, document: order } = await createSale("order");
    await postDelivery(business, order, "1").expect(200);
    expect((await postDocumentAction(business, order, "cancel")).body.code).toBe(
      "DOCUMENT_HAS_MOVED_STOCK"
    );
  });

  it("is refused for a quotation with an order", async () => {
    const { business, document: quote } = await createSale("quote");
    await convertTestDocument(business, quote);
    expect((await postDocumentAction(business, quote, "cancel")).body.code).toBe(
      "DOCUMENT_HAS_SUCCESSOR"
    );
  });
});

describe("a credit note", () => {
  it("reduces what is left to pay, and restocks at the invoice's cost", async () => {
    const { business, document: invoice, getStock } = await createSale("invoice");
    await postPart(business, invoice, "creditNote", "1", { returnsStock: true }).expect(200);
    expect(await getTestDocument(business, invoice)).toMatchObject({
      openAmount: "36.00",
      contactCredit: "0.00"
    });
    expect(await getStock()).toBe(2);
    expect(await getBalance(business, "costOfGoodsSold")).toBe("12.00");
    await expectCleanLedger(business);
  });

  it("becomes the customer's credit when the invoice is paid", async () => {
    const { business, document: invoice } = await createSale("invoice");
    await postPayment(business, invoice, "48.00").expect(200);
    expect((await postPart(business, invoice, "creditNote", "1")).body.contactCredit).toBe("12.00");
    await expectCleanLedger(business);
  });

  it("adds up to its invoice exactly when issued in parts", async () => {
    const { business, contact } = await createBusinessWithContact();
    const invoice = await createTestDocument(business, contact, [
      buildTextLine("0.99", { qty: "3", taxRate: "0.19" })
    ]);
    for (const qty of ["1", "1", "1"])
      await postPart(business, invoice, "creditNote", qty).expect(200);
    expect(await getBalance(business, "receivables")).toBe("0.00");
    expect(await getBalance(business, "taxCollected")).toBe("0.00");
  });

  it("cannot exceed its invoice", async () => {
    const { business, document: invoice } = await createSale("invoice");
    const response = await postPart(business, invoice, "creditNote", "1", {
      lines: [buildTextLine("48.01")]
    });
    expect(response.body.code).toBe("CREDIT_NOTE_EXCEEDS_SOURCE");
  });
});

describe("a recurring invoice", () => {
  function putFrequency(business, invoice, frequency) {
    return business.owner.client
      .put(`${getDocumentPath(business, invoice)}/recurrence`)
      .send({ frequency })
      .expect(200);
  }

  async function runJobAt(time) {
    clock.setTime(time);
    await Promise.all([1, 2].map(() => issueRecurringInvoices(context)));
  }

  async function listInvoices(business) {
    const { rows } = await context.pool.query(
      "SELECT issue_date, status FROM documents WHERE business_id = $1 ORDER BY issue_date",
      [business.id]
    );
    return rows.map(row => `${row.issue_date} ${row.status}`);
  }

  it("is issued once a month, and returns to the 31st after a shorter month", async () => {
    const { business, contact } = await createBusinessWithContact();
    const invoice = await createTestDocument(business, contact, [buildTextLine("10.00")], {
      issueDate: "2026-05-31"
    });
    await putFrequency(business, invoice, "monthly");
    for (const day of ["06-30", "07-30", "07-31"]) await runJobAt(`2026-${day}T08:00:00Z`);
    expect(await listInvoices(business)).toEqual([
      "2026-05-31 sent",
      "2026-06-30 sent",
      "2026-07-31 sent"
    ]);
    await expectCleanLedger(business);
  });

  it("stays a draft when stock is short", async () => {
    const { business, document: invoice } = await createSale("invoice");
    await putFrequency(business, invoice, "weekly");
    await runJobAt("2026-06-22T08:00:00Z");
    expect(await listInvoices(business)).toEqual(["2026-06-15 sent", "2026-06-22 draft"]);
  });

  it("stops when its frequency is removed", async () => {
    const { business, document: invoice } = await createSale("invoice");
    await putFrequency(business, invoice, "weekly");
    await putFrequency(business, invoice, null);
    await runJobAt("2026-06-22T08:00:00Z");
    expect(await listInvoices(business)).toEqual(["2026-06-15 sent"]);
  });
});
