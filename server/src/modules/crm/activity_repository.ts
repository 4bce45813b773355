import { MANUAL_ACTIVITY_KINDS, type ContactActivityKind } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { FollowUp } from "./crm_schemas";
import type { TimeKey } from "../../http/pagination";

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

export async function selectActivityBusinessId(
  database: Database,
  activityId: string
): Promise<string | null> {
  const activity = await queryOptionalRow<{ businessId: string }>(
    database,
    "SELECT business_id FROM contact_activities WHERE id = $1",
    [activityId]
  );
  return activity?.businessId ?? null;
}

/** A null `completedAt` reopens the follow-up. Returns null if there is no such follow-up. */
export function updateFollowUpCompletion(
  database: Database,
  businessId: string,
  activityId: string,
  completedAt: Date | null
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `UPDATE contact_activities SET completed_at = $3
     WHERE business_id = $1 AND id = $2 AND kind = 'followUp' RETURNING id`,
    [businessId, activityId, completedAt]
  );
}

/** Returns null if no member wrote such an activity. */
export function deleteManualActivity(
  transaction: Transaction,
  businessId: string,
  activityId: string
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    transaction,
    "DELETE FROM contact_activities WHERE business_id = $1 AND id = $2 AND kind = ANY($3) RETURNING id",
    [businessId, activityId, MANUAL_ACTIVITY_KINDS]
  );
}

export function selectOpenFollowUps(
  database: Database,
  businessId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<FollowUp[]> {
  return queryRows(
    database,
    `SELECT activity.id, contact_id, contact.name AS contact_name, lead_id, text, due_at
     FROM contact_activities activity JOIN contacts contact ON contact.id = contact_id
     WHERE activity.business_id = $1 AND due_at IS NOT NULL AND completed_at IS NULL
       AND ($2::timestamptz IS NULL OR (due_at, activity.id) > ($2, $3::uuid))
     ORDER BY due_at, activity.id LIMIT $4`,
    [businessId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectDueFollowUpCount(
  database: Database,
  businessId: string,
  now: Date
): Promise<{ dueFollowUpCount: number }> {
  return queryRow(
    database,
    `SELECT count(*)::integer AS due_follow_up_count FROM contact_activities
     WHERE business_id = $1 AND due_at <= $2 AND completed_at IS NULL`,
    [businessId, now]
  );
}

/** Marks the follow-ups that have come due as reminded, and returns them. */
export function claimDueFollowUps(
  transaction: Transaction,
  now: Date
): Promise<{ id: string; businessId: string; userId: string; text: string }[]> {
  return queryRows(
    transaction,
    `UPDATE contact_activities SET reminded_at = $1
     WHERE due_at <= $1 AND completed_at IS NULL AND reminded_at IS NULL
     RETURNING id, business_id, user_id, text`,
    [now]
  );
}
