import type { LeadSource, LeadStageInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  type Database,
  type Transaction
} from "../../db/query";

/** Returns false, and does nothing, if a lead with `lead.id` exists. */
export async function insertLead(
  database: Database,
  businessId: string,
  lead: { id: string; contactId: string; title: string; value: string; source: LeadSource },
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO leads (business_id, id, contact_id, title, value, source, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7) ON CONFLICT DO NOTHING`,
    [businessId, lead.id, lead.contactId, lead.title, lead.value, lead.source, now]
  );
  return rowCount > 0;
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

export async function lockLead(
  transaction: Transaction,
  businessId: string,
  leadId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "SELECT 1 FROM leads WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE",
    [businessId, leadId]
  );
}

/** Omitted fields keep their values. The lead moves to the top of its stage. */
export async function updateLead(
  transaction: Transaction,
  leadId: string,
  fields: { title?: string; value?: string; quotationId?: string },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE leads SET title = coalesce($2, title), value = coalesce($3, value),
       quotation_id = coalesce($4, quotation_id), updated_at = $5
     WHERE id = $1`,
    [leadId, fields.title, fields.value, fields.quotationId, now]
  );
}

export async function updateLeadStage(
  transaction: Transaction,
  leadId: string,
  { stage, lostReason }: LeadStageInput,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE leads SET stage = $2, updated_at = $4,
       lost_reason = CASE WHEN $2 = 'lost' THEN $3 ELSE '' END,
       closed_at = CASE WHEN $2 IN ('won', 'lost') THEN $4::timestamptz END
     WHERE id = $1`,
    [leadId, stage, lostReason, now]
  );
}

export async function deleteLeadRow(transaction: Transaction, leadId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM leads WHERE id = $1", [leadId]);
}
