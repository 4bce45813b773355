import type { ContactActivityKind } from "@tradehall/shared";
import { executeStatement, type Transaction } from "../../db/query";

interface NewActivity {
  id: string;
  businessId: string;
  contactId: string;
  leadId: string | null;
  kind: ContactActivityKind;
  text: string;
  userId?: string;
  dueAt?: string | null;
  createdAt: Date;
}

/** Does nothing if an activity with `activity.id` exists. */
export async function insertActivity(
  transaction: Transaction,
  activity: NewActivity
): Promise<void> {
  const { id, businessId, contactId, leadId, kind, text, userId, dueAt, createdAt } = activity;
  await executeStatement(
    transaction,
    `INSERT INTO contact_activities (id, business_id, contact_id, lead_id, kind, text, user_id, due_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [id, businessId, contactId, leadId, kind, text, userId, dueAt, createdAt]
  );
}
