import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import { buildNameCondition, selectIdsByName } from "../../db/search_repository";
import type { Lead, LeadListQuery, StageTotal } from "./crm_schemas";
import type { TimeKey } from "../../http/pagination";

/** The id of the business's conversation with the linked user of `contact`, or null. */
export const CONTACT_CONVERSATION_ID = `(
  SELECT id FROM conversations
  WHERE contact.linked_user_id IS NOT NULL AND party_key =
    least(contact.linked_user_id, contact.business_id) || ',' || greatest(contact.linked_user_id, contact.business_id))`;

const LEAD_COLUMNS = `lead.id, lead.contact_id, contact.name AS contact_name, title, source, stage, value,
  lost_reason, quotation_id, lead.created_at, updated_at, ${CONTACT_CONVERSATION_ID} AS conversation_id,
  (SELECT number FROM documents WHERE id = quotation_id) AS quotation_number,
  (SELECT min(due_at) FROM contact_activities WHERE lead_id = lead.id AND completed_at IS NULL) AS next_follow_up_at`;

// $1 is the business's id.
const LEADS_OF_BUSINESS = `leads lead JOIN contacts contact ON contact.id = lead.contact_id WHERE lead.business_id = $1`;

export function selectLead(
  database: Database,
  businessId: string,
  leadId: string
): Promise<Lead | null> {
  return queryOptionalRow(
    database,
    `SELECT ${LEAD_COLUMNS} FROM ${LEADS_OF_BUSINESS} AND lead.id = $2`,
    [businessId, leadId]
  );
}

export async function selectLeadPage(
  database: Database,
  businessId: string,
  { search, stage }: LeadListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<Lead[]> {
  const contactIds = await selectIdsByName(database, "contacts", businessId, search);
  return queryRows(
    database,
    `SELECT ${LEAD_COLUMNS} FROM ${LEADS_OF_BUSINESS}
       AND (title ILIKE $2 OR ${buildNameCondition("lead.contact_id", "contacts", { ids: "$7", pattern: "$2" })})
       AND ($3::text IS NULL OR stage = $3)
       AND ($4::timestamptz IS NULL OR (updated_at, lead.id) < ($4, $5::uuid))
     ORDER BY updated_at DESC, lead.id DESC LIMIT $6`,
    [
      businessId,
      toContainsPattern(search),
      stage,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit,
      contactIds
    ]
  );
}

export interface StageTotalFilter {
  search?: string;
  /** Counts only the won and lost leads that closed on these days. */
  closedIn?: { startDate: string; endDate: string };
}

/** Returns no row for a stage without leads. */
export function selectStageTotals(
  database: Database,
  business: { id: string; timeZone: string },
  { search = "", closedIn }: StageTotalFilter
): Promise<StageTotal[]> {
  return queryRows(
    database,
    `SELECT stage, count(*)::integer AS count, sum(value) AS value
     FROM leads lead
     WHERE business_id = $1
       AND ($2::text IS NULL OR title ILIKE $2
         OR contact_id IN (SELECT id FROM contacts WHERE business_id = $1 AND name ILIKE $2))
       AND (closed_at IS NULL OR $3::date IS NULL OR (closed_at AT TIME ZONE $5)::date BETWEEN $3 AND $4::date)
     GROUP BY stage`,
    [
      business.id,
      search ? toContainsPattern(search) : null,
      closedIn?.startDate,
      closedIn?.endDate,
      business.timeZone
    ]
  );
}

export function selectLeadSettings(
  database: Database,
  businessId: string
): Promise<{ currency: string; isCrmActive: boolean }> {
  return queryRow(
    database,
    "SELECT currency, 'crm' = ANY(active_modules) AS is_crm_active FROM businesses WHERE id = $1",
    [businessId]
  );
}
