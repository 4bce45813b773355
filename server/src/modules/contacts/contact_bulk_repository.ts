import type { NewContactInput } from "@tradehall/shared";
import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";

export function selectAllContacts(
  database: Database,
  businessId: string
): Promise<(NewContactInput & { isArchived: boolean })[]> {
  return queryRows(
    database,
    `SELECT id, name, kind, phone, email, address, tax_number, tags, is_archived
     FROM contacts WHERE business_id = $1
     ORDER BY created_at, id`,
    [businessId]
  );
}

export async function upsertContacts(
  transaction: Transaction,
  businessId: string,
  contacts: NewContactInput[],
  createdAt: Date
): Promise<void> {
  // The rows travel as JSON because unnest cannot produce a column of arrays.
  await executeStatement(
    transaction,
    `INSERT INTO contacts (business_id, created_at, id, name, kind, phone, email, address, tax_number, tags)
     SELECT $1, $2, * FROM json_to_recordset($3) AS input (id uuid, name text, kind text, phone text,
       email text, address text, "taxNumber" text, tags text[])
     ON CONFLICT (business_id, id) DO UPDATE
       SET name = excluded.name, kind = excluded.kind, phone = excluded.phone, email = excluded.email,
         address = excluded.address, tax_number = excluded.tax_number, tags = excluded.tags,
         is_name_from_profile = contacts.is_name_from_profile AND contacts.name = excluded.name`,
    [businessId, createdAt, JSON.stringify(contacts)]
  );
}
