import {
  DEFAULT_PAYMENT_TERM_DAYS,
  type ContactInput,
  type NewContactInput
} from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type { Contact, ContactListQuery } from "./contact_schemas";

export const CONTACT_COLUMNS = `id, name, kind, phone, email, address, tax_number, tags, payment_term_days,
  discount_pct, is_archived, linked_user_id, linked_business_id`;

function toFieldValues(contact: ContactInput): unknown[] {
  const { name, kind, phone, email, address, taxNumber, tags, paymentTermDays, discountPct } =
    contact;
  return [name, kind, phone, email, address, taxNumber, tags, paymentTermDays, discountPct];
}

/** Does nothing if a contact with `contact.id` exists. */
export async function insertContact(
  database: Database,
  businessId: string,
  contact: NewContactInput,
  createdAt: Date
): Promise<void> {
  const { paymentTermDays = DEFAULT_PAYMENT_TERM_DAYS, discountPct = "0" } = contact;
  await executeStatement(
    database,
    `INSERT INTO contacts (business_id, id, name, kind, phone, email, address, tax_number, tags,
       payment_term_days, discount_pct, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT DO NOTHING`,
    [
      businessId,
      contact.id,
      ...toFieldValues({ ...contact, paymentTermDays, discountPct }),
      createdAt
    ]
  );
}

export function updateContactFields(
  database: Database,
  businessId: string,
  contactId: string,
  contact: ContactInput
): Promise<Contact | null> {
  return queryOptionalRow(
    database,
    `UPDATE contacts
     SET name = $3, kind = $4, phone = $5, email = $6, address = $7, tax_number = $8, tags = $9,
       payment_term_days = coalesce($10, payment_term_days), discount_pct = coalesce($11, discount_pct),
       is_name_from_profile = is_name_from_profile AND name = $3
     WHERE business_id = $1 AND id = $2
     RETURNING ${CONTACT_COLUMNS}`,
    [businessId, contactId, ...toFieldValues(contact)]
  );
}

export function updateContactArchived(
  database: Database,
  businessId: string,
  contactId: string,
  isArchived: boolean
): Promise<Contact | null> {
  return queryOptionalRow(
    database,
    `UPDATE contacts SET is_archived = $3 WHERE business_id = $1 AND id = $2
     RETURNING ${CONTACT_COLUMNS}`,
    [businessId, contactId, isArchived]
  );
}

export function selectContact(
  database: Database,
  businessId: string,
  contactId: string
): Promise<Contact | null> {
  return queryOptionalRow(
    database,
    `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE business_id = $1 AND id = $2`,
    [businessId, contactId]
  );
}

export function selectContactPage(
  database: Database,
  businessId: string,
  query: ContactListQuery,
  afterKey: [name: string, id: string] | null,
  rowLimit: number
): Promise<Contact[]> {
  // Phone numbers are indexed without spaces, so a number matches however it is grouped.
  const search = /^[+\d ]+$/.test(query.search) ? query.search.replaceAll(" ", "") : query.search;
  return queryRows(
    database,
    `SELECT ${CONTACT_COLUMNS} FROM contacts
     WHERE business_id = $1 AND is_archived = $2
       AND ($3::text IS NULL OR name || ' ' || email || ' ' || replace(phone, ' ', '') ILIKE $3)
       AND ($4::text IS NULL OR kind = $4)
       AND ($5::text IS NULL OR $5 = ANY(tags))
       AND ($6::text IS NULL OR (lower(name), id) > (lower($6), $7))
     ORDER BY lower(name), id
     LIMIT $8`,
    [
      businessId,
      query.status === "archived",
      search ? toContainsPattern(search) : null,
      query.kind,
      query.tag,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

export async function selectMostUsedTags(
  database: Database,
  businessId: string,
  rowLimit: number
): Promise<string[]> {
  const rows = await queryRows<{ tag: string }>(
    database,
    `SELECT tag FROM contacts, unnest(tags) AS tag
     WHERE business_id = $1 AND NOT is_archived
     GROUP BY tag ORDER BY count(*) DESC, tag LIMIT $2`,
    [businessId, rowLimit]
  );
  return rows.map(row => row.tag);
}
