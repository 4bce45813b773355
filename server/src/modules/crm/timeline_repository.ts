import { queryRows, type Database } from "../../db/query";
import type { TimelineEntry } from "./crm_schemas";
import type { TimeKey } from "../../http/pagination";
import { CONTACT_CONVERSATION_ID } from "./lead_read_repository";

export type TimelineSource = "pos" | "sales" | "purchases" | "crm" | "chat";

export interface TimelineFilter {
  contactId: string;
  leadId: string | null;
  sources: TimelineSource[];
  locationIds: string[];
  timeZone: string;
}

const MESSAGE_PREVIEW_LENGTH = 200;

const ENTRY_COLUMNS = `id, type, occurred_at, subject_id, text, amount, side, document_kind, stage,
  author_id, due_at, is_completed`;
const NO_ACTIVITY = "NULL::uuid, NULL::timestamptz, false";
const NEWEST_FIRST = "ORDER BY occurred_at DESC, id DESC LIMIT $8";

const ENTRY_SELECTS = [
  `SELECT id, kind, created_at, lead_id,
     CASE WHEN kind <> 'stageChange' THEN text
       WHEN $2::uuid IS NULL THEN (SELECT title FROM leads WHERE id = lead_id) ELSE '' END,
     NULL::numeric, NULL, NULL, CASE WHEN kind = 'stageChange' THEN text END,
     user_id, due_at, completed_at IS NOT NULL
   FROM contact_activities
   WHERE contact_id = $1 AND 'crm' = ANY($3) AND ($2::uuid IS NULL OR lead_id = $2)`,
  `SELECT id, 'lead', created_at, id, title, value, NULL, NULL, stage, ${NO_ACTIVITY}
   FROM leads WHERE contact_id = $1 AND 'crm' = ANY($3) AND $2 IS NULL`,
  `SELECT id, 'sale', created_at, id, number, total, NULL, NULL, NULL, ${NO_ACTIVITY}
   FROM sales WHERE contact_id = $1 AND 'pos' = ANY($3) AND location_id = ANY($4) AND $2 IS NULL`,
  `SELECT id, 'document', coalesce(issued_at, created_at), id, coalesce(number, ''), total, side, kind,
     NULL, ${NO_ACTIVITY}
   FROM documents
   WHERE contact_id = $1 AND side = ANY($3) AND location_id = ANY($4) AND status <> 'cancelled'
     AND ($2 IS NULL OR id = (SELECT quotation_id FROM leads WHERE id = $2))`,
  `SELECT id, CASE WHEN is_refund THEN 'refundPayment' ELSE 'payment' END, occurred_at, id, reference, amount,
     side, NULL, NULL, ${NO_ACTIVITY}
   FROM payments
   WHERE contact_id = $1 AND side = ANY($3) AND location_id = ANY($4) AND $2 IS NULL
     AND reversed_at IS NULL AND method <> 'credit'`,
  `SELECT DISTINCT ON ((sent_at AT TIME ZONE $5)::date) id, 'chat', sent_at, conversation_id,
     left(text, ${MESSAGE_PREVIEW_LENGTH}), NULL::numeric, NULL, NULL, NULL, sender_id, NULL::timestamptz, false
   FROM messages
   WHERE conversation_id = (SELECT ${CONTACT_CONVERSATION_ID} FROM contacts contact WHERE id = $1)
     AND 'chat' = ANY($3) AND $2 IS NULL AND NOT is_deleted
   ORDER BY (sent_at AT TIME ZONE $5)::date, number DESC`
];

// Each kind of entry is cut to one page before they are merged.
const ENTRY_PAGES = ENTRY_SELECTS.map(
  select => `(SELECT * FROM (${select}) entry (${ENTRY_COLUMNS})
    WHERE $6::timestamptz IS NULL OR (occurred_at, id) < ($6, $7::uuid) ${NEWEST_FIRST})`
).join(" UNION ALL ");

/** Newest first. A day of chat is one entry, which holds that day's last message. */
export function selectTimelineEntries(
  database: Database,
  filter: TimelineFilter,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<TimelineEntry[]> {
  const { contactId, leadId, sources, locationIds, timeZone } = filter;
  return queryRows(
    database,
    `SELECT entry.*, (SELECT name FROM users WHERE id = author_id) AS author_name
     FROM (${ENTRY_PAGES}) entry ${NEWEST_FIRST}`,
    [contactId, leadId, sources, locationIds, timeZone, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}
