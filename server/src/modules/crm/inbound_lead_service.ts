import { randomUUID } from "node:crypto";
import { createExcerpt, toAmountString, type LeadSource } from "@tradehall/shared";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { listPermittedUserIds } from "../businesses/access_service";
import { notifyUsers } from "../notifications/notification_service";
import { insertActivity } from "./activity_repository";
import { selectLeadSettings } from "./lead_read_repository";
import { insertLead, updateOpenLeadOfContact } from "./lead_write_repository";
import { emitLeadEvent } from "./lead_events";

export interface InboundLead {
  businessId: string;
  contactId: string;
  source: Exclude<LeadSource, "manual">;
  /** What the contact asked about, such as a listing's title. It names a new lead. */
  title: string;
  /** An estimate in the business's currency. An open lead takes it only if its own value is 0. */
  value?: string;
  /** The id of the lead's history entry. Repeating it adds no second entry. */
  activityId?: string;
}

/**
 * Opens a lead in stage `new`, or adds to the contact's open one. It stores nothing that the contact
 * wrote: that stays in the conversation, where a purge reaches it.
 */
export async function openOrAddToLead(
  transaction: Transaction,
  inbound: InboundLead,
  now: Date
): Promise<{ leadId: string; isNew: boolean }> {
  const { businessId, contactId, source, activityId = randomUUID() } = inbound;
  const title = createExcerpt(inbound.title);
  const { currency, isCrmActive } = await selectLeadSettings(transaction, businessId);
  const value = toAmountString(inbound.value ?? 0, currency);
  await acquireTransactionLock(transaction, `openLead:${contactId}`);
  const openLeadId = await updateOpenLeadOfContact(transaction, contactId, value, now);
  const leadId = openLeadId ?? randomUUID();
  if (!openLeadId) {
    await insertLead(transaction, businessId, { id: leadId, contactId, title, value, source }, now);
    await emitLeadEvent(transaction, { businessId, leadId }, "created", now);
    const userIds = isCrmActive
      ? await listPermittedUserIds(transaction, businessId, "crm.manage", null)
      : [];
    await notifyUsers(transaction, userIds, {
      kind: "leadReceived",
      businessId,
      subjectId: leadId,
      parameters: { title },
      createdAt: now
    });
  }
  await insertActivity(transaction, {
    id: activityId,
    businessId,
    contactId,
    leadId,
    kind: source === "enquiry" ? "enquiry" : "campaignReply",
    text: title,
    createdAt: now
  });
  return { leadId, isNew: !openLeadId };
}
