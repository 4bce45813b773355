import { emitWebhookEvent } from "../webhooks/delivery_service";
import { loadDocument, type Operation } from "./document_access";

/** Does nothing for another kind of document, or for `paid` while something is left to pay. */
export async function emitInvoiceEvent(
  { transaction, member: { business }, now }: Operation,
  documentId: string,
  change: "issued" | "paid" | "cancelled"
): Promise<void> {
  if (!business.activeModules.includes("integrations")) return;
  const {
    kind,
    id,
    number,
    status,
    contactId,
    contactName,
    locationId,
    issueDate,
    dueDate,
    subtotal,
    tax,
    total,
    paidAmount
  } = await loadDocument(transaction, business, documentId, now);
  if (kind !== "invoice" || (change === "paid" && status !== "paid")) return;
  await emitWebhookEvent(transaction, {
    businessId: business.id,
    type: `invoice.${change}`,
    occurredAt: now,
    data: {
      id,
      number,
      status,
      contactId,
      contactName,
      locationId,
      issueDate,
      dueDate,
      currency: business.currency,
      subtotal,
      tax,
      total,
      paidAmount
    }
  });
}
