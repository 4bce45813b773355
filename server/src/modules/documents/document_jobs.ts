import { z } from "zod";
import type { Transaction } from "../../db/query";
import { addJob, type JobType } from "../../jobs/job";
import type { Member } from "../businesses/business_schemas";
import { findContact } from "../contacts/contact_service";
import type { DocumentSummary } from "./document_schemas";
import type { Payment } from "./payment_schemas";

export interface DocumentChange {
  businessId: string;
  documentId: string;
  /** The member who made the change. */
  userId: string;
}

/** A document of a contact on Tradehall was issued, fulfilled, paid or cancelled. */
export const documentChangedJob: JobType<DocumentChange> = {
  name: "sync_linked_document",
  payloadSchema: z.object({ businessId: z.uuid(), documentId: z.uuid(), userId: z.uuid() })
};

export async function announceDocumentChange(
  transaction: Transaction,
  { business, userId }: Member,
  { id: documentId, isContactLinked }: Pick<DocumentSummary, "id" | "isContactLinked">
): Promise<void> {
  if (!isContactLinked) return;
  await addJob(transaction, documentChangedJob, { businessId: business.id, documentId, userId });
}

export async function announcePayment(
  transaction: Transaction,
  member: Member,
  payment: Payment
): Promise<void> {
  const contact = await findContact(transaction, member.business.id, payment.contactId);
  const isContactLinked = Boolean(contact?.linkedUserId ?? contact?.linkedBusinessId);
  for (const { itemId } of payment.allocations.filter(allocation => !allocation.isSale))
    await announceDocumentChange(transaction, member, { id: itemId, isContactLinked });
}
