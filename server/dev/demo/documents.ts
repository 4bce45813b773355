import { randomUUID } from "node:crypto";
import { newDocumentInputSchema, type DocumentKind } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { requireRecord } from "../../src/http/api_error";
import { listAllContacts } from "../../src/modules/contacts/contact_bulk_service";
import { deliverOrder } from "../../src/modules/documents/delivery_service";
import { addDaysToDate } from "../../src/modules/documents/document_dates";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import {
  addDocument,
  addOpeningBalance,
  convertDocument
} from "../../src/modules/documents/draft_service";
import { recordPayment } from "../../src/modules/documents/payment_service";
import { setRecurrence } from "../../src/modules/documents/recurrence_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";

/** A product's name, or free text with its price. */
type LineRow = [description: string, qty: string, unitPrice?: string];

export async function createDemoDocuments(context: ServerContext, demo: DemoData): Promise<void> {
  const { owner, locationId } = demo.grocery;
  const contacts = await listAllContacts(context.pool, owner.business.id);
  const today = toBusinessDate(owner.business, context.clock.getNow());

  function getContactId(name: string): string {
    return requireRecord(
      contacts.find(contact => contact.name === name),
      `contact ${name}`
    ).id;
  }

  async function addSale(
    ageDays: number,
    kind: DocumentKind,
    name: string,
    rows: LineRow[],
    overrides = {}
  ): Promise<string> {
    const lines = rows.map(([description, qty, unitPrice]) => {
      const product = demo.groceryProducts.find(candidate => candidate.name === description);
      return {
        productId: product?.id,
        description,
        qty,
        unitPrice: unitPrice ?? product?.price,
        taxRate: product?.taxRate ?? "0.2"
      };
    });
    const id = randomUUID();
    const input = {
      id,
      kind,
      locationId,
      contactId: getContactId(name),
      lines,
      shouldIssue: true,
      ...overrides
    };
    await addDocument(
      createPastContext(context, ageDays),
      owner,
      "sales",
      newDocumentInputSchema.parse(input)
    );
    return id;
  }

  async function convertSale(ageDays: number, sourceId: string): Promise<string> {
    const id = randomUUID();
    await convertDocument(
      createPastContext(context, ageDays),
      owner,
      { side: "sales", id: sourceId },
      { id, shouldIssue: true }
    );
    return id;
  }

  async function payInvoice(
    ageDays: number,
    name: string,
    itemId: string,
    amount: string
  ): Promise<void> {
    await recordPayment(createPastContext(context, ageDays), owner, "sales", {
      id: randomUUID(),
      locationId,
      contactId: getContactId(name),
      accountKey: "bank",
      isRefund: false,
      amount,
      reference: "",
      allocations: [{ itemId, amount }]
    });
  }

  await addOpeningBalance(context, owner, "sales", {
    id: randomUUID(),
    locationId,
    contactId: getContactId("Ben Castellano"),
    number: "1187",
    description: "Balance brought forward",
    issueDate: addDaysToDate(today, -70),
    dueDate: addDaysToDate(today, -40),
    amount: "86.40"
  });
  await addSale(38, "invoice", "Little Acorns Nursery", [
    ["Snack boxes, autumn term", "40", "4.50"]
  ]);
  const fruitBoxId = await addSale(12, "invoice", "Amara Bello", [
    ["Office fruit box", "4", "18.00"]
  ]);
  await payInvoice(9, "Amara Bello", fruitBoxId, "72.00");
  await setRecurrence(context, owner, fruitBoxId, "monthly");

  const quoteId = await addSale(8, "quote", "Harbour Café", [
    ["Cheese table for 30", "2", "54.00"],
    ["Delivery and set-up", "1", "12.00"]
  ]);
  const invoiceId = await convertSale(4, await convertSale(6, quoteId));
  await payInvoice(1, "Harbour Café", invoiceId, "50.00");

  const orderId = await addSale(2, "order", "Little Acorns Nursery", [
    ["Whole milk 1 L", "12"],
    ["Apples", "4"],
    ["Local delivery", "1"]
  ]);
  await deliverOrder(context, owner, orderId, {
    id: randomUUID(),
    lines: [{ lineNumber: 1, qty: "6" }]
  });
  await addSale(
    1,
    "quote",
    "Hana Kowalski",
    [
      ["Rioja Crianza", "12"],
      ["Glass hire", "48", "0.40"]
    ],
    {
      dueDate: addDaysToDate(today, 13),
      notes: "Unopened bottles can be returned within a week."
    }
  );
  await addSale(
    0,
    "invoice",
    "Ben Castellano",
    [
      ["House coffee", "3"],
      ["Local delivery", "1"]
    ],
    { shouldIssue: false }
  );
}
