import { queryOptionalRow, type Database } from "../../db/query";

/** The phone number is compared only when there is no email address. */
export function selectContactByDetails(
  database: Database,
  businessId: string,
  details: { email: string; phone: string }
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `SELECT id FROM contacts
     WHERE business_id = $1 AND NOT is_archived AND (($2 <> '' AND email = $2) OR ($2 = '' AND $3 <> '' AND phone = $3))
     ORDER BY created_at LIMIT 1`,
    [businessId, details.email, details.phone]
  );
}
