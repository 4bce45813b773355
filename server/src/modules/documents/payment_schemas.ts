import {
  DOCUMENT_KINDS,
  DOCUMENT_SIDES,
  PAYMENT_METHODS,
  type DocumentSide
} from "@tradehall/shared";
import { z } from "zod";

/** Open items and credit are kept for each contact, side and location. */
export interface AccountScope {
  side: DocumentSide;
  contactId: string;
  locationId: string;
}

export const paymentSchema = z
  .object({
    id: z.uuid(),
    side: z.enum(DOCUMENT_SIDES),
    locationId: z.uuid(),
    contactId: z.uuid(),
    contactName: z.string(),
    isRefund: z.boolean(),
    method: z.enum(PAYMENT_METHODS),
    accountKey: z.string().nullable(),
    amount: z.string(),
    reference: z.string(),
    paidOn: z.iso.date(),
    occurredAt: z.iso.datetime(),
    reversedAt: z.iso.datetime().nullable(),
    allocations: z.array(
      z.object({ itemId: z.uuid(), isSale: z.boolean(), number: z.string(), amount: z.string() })
    )
  })
  .meta({ id: "Payment" });
export type Payment = z.infer<typeof paymentSchema>;

const openItemSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(["invoice", "bill", "sale"]),
    number: z.string(),
    issueDate: z.iso.date(),
    dueDate: z.iso.date(),
    total: z.string(),
    openAmount: z.string()
  })
  .meta({ id: "OpenItem" });
export type OpenItem = z.infer<typeof openItemSchema>;

export const openAccountSchema = z
  .object({
    contactName: z.string(),
    items: z.array(openItemSchema).describe("Earliest due date first."),
    credit: z.string()
  })
  .meta({ id: "OpenAccount" });
export type OpenAccount = z.infer<typeof openAccountSchema>;

const statementEntrySchema = z.object({
  kind: z.enum([...DOCUMENT_KINDS, "payment", "creditRefund", "sale", "saleRefund"]),
  recordId: z.uuid().describe("The document, payment or sale."),
  reference: z.string(),
  date: z.iso.date(),
  amount: z.string().describe("Positive when the debt grows."),
  isCorrection: z.boolean().describe("Set on a cancellation or a reversal.")
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

export const statementSchema = z
  .object({
    contactName: z.string(),
    openingBalance: z.string(),
    entries: z.array(statementEntrySchema.extend({ balance: z.string() })),
    closingBalance: z.string()
  })
  .meta({ id: "Statement" });
export type Statement = z.infer<typeof statementSchema>;
