import type { LeadSource } from "@tradehall/shared";
import { executeStatement, queryOptionalRow, type Transaction } from "../../db/query";

/** Does nothing if a lead with `lead.id` exists. */
export async function insertLead(
  transaction: Transaction,
  businessId: string,
  lead: { id: string; contactId: string; title: string; value: string; source: LeadSource },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO leads (business_id, id, contact_id, title, value, source, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7) ON CONFLICT DO NOTHING`,
    [businessId, lead.id, lead.contactId, lead.title, lead.value, lead.source, now]
  );
}

/** Moves the contact's newest open lead to the top of its stage. Returns its id, or null. */
export async function updateOpenLeadOfContact(
  transaction: Transaction,
  contactId: string,
  value: string,
  now: Date
): Promise<string | null> {
  const lead = await queryOptionalRow<{ id: string }>(
    transaction,
    `UPDATE leads SET updated_at = $3, value = CASE WHEN value = 0 THEN $2 ELSE value END
     WHERE id = (
       SELECT id FROM leads WHERE contact_id = $1 AND closed_at IS NULL
       ORDER BY created_at DESC, id LIMIT 1 FOR NO KEY UPDATE)
     RETURNING id`,
    [contactId, value, now]
  );
  return lead?.id ?? null;
}
