import { FOLLOWER_TAG, MAX_CONTACT_TAG_COUNT, type ContactKind } from "@tradehall/shared";
import { executeStatement, queryOptionalRow, type Database } from "../../db/query";
import { CONTACT_COLUMNS } from "./contact_repository";
import type { Contact } from "./contact_schemas";

export interface NewLinkedContact {
  businessId: string;
  linkedUserId: string | null;
  linkedBusinessId: string | null;
  kind: ContactKind;
  createdAt: Date;
}

// Of a user, only the name is copied. Of a business, the details that its documents print.
const INSERT_LINKED_CONTACT = `
  INSERT INTO contacts (id, business_id, linked_user_id, linked_business_id, kind, created_at,
    name, address, tax_number, is_name_from_profile)
  SELECT gen_random_uuid(), $1, $2, $3, $4, $5, party.* FROM (
    SELECT name, address, tax_number, false FROM businesses WHERE id = $3::uuid
    UNION ALL
    SELECT name, '', '', true FROM users WHERE id = $2::uuid AND $3 IS NULL AND purged_at IS NULL) party
  ON CONFLICT (business_id, linked_party_id) WHERE linked_party_id IS NOT NULL`;

function toValues(contact: NewLinkedContact): unknown[] {
  const { businessId, linkedUserId, linkedBusinessId, kind, createdAt } = contact;
  return [businessId, linkedUserId, linkedBusinessId, kind, createdAt];
}

/** Returns null if the party does not exist. */
export function upsertLinkedContact(
  database: Database,
  contact: NewLinkedContact
): Promise<Contact | null> {
  return queryOptionalRow(
    database,
    `${INSERT_LINKED_CONTACT} DO UPDATE
       SET is_archived = false, linked_user_id = coalesce(excluded.linked_user_id, contacts.linked_user_id),
         kind = CASE WHEN contacts.kind = excluded.kind THEN contacts.kind ELSE 'partner' END
     RETURNING ${CONTACT_COLUMNS}`,
    toValues(contact)
  );
}

/** Leaves an existing contact as it is, archived or not. */
export async function insertLinkedContact(
  database: Database,
  contact: NewLinkedContact
): Promise<void> {
  await executeStatement(database, `${INSERT_LINKED_CONTACT} DO NOTHING`, toValues(contact));
}

export async function updateFollowerTag(
  database: Database,
  businessId: string,
  userId: string,
  isFollower: boolean
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE contacts
     SET tags = CASE WHEN $3 THEN (array_append(array_remove(tags, $4), $4))[:$5] ELSE array_remove(tags, $4) END
     WHERE business_id = $1 AND linked_party_id = $2`,
    [businessId, userId, isFollower, FOLLOWER_TAG, MAX_CONTACT_TAG_COUNT]
  );
}

/** Returns null if the contact is missing, or linked to another party. */
export function updateLinkedUser(
  database: Database,
  businessId: string,
  contactId: string,
  userId: string
): Promise<Contact | null> {
  return queryOptionalRow(
    database,
    `UPDATE contacts SET linked_user_id = $3
     WHERE business_id = $1 AND id = $2 AND coalesce(linked_party_id, $3) = $3
     RETURNING ${CONTACT_COLUMNS}`,
    [businessId, contactId, userId]
  );
}
