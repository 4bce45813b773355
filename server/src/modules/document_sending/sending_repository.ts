import type { DocumentEmailInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { DocumentOrigin, MailStatus, SendingEvent, StoredEmail } from "./sending_schemas";

const MAX_LISTED_EVENT_COUNT = 50;

/** Returns the document's token, which is `newToken` unless it already has one. */
export async function upsertLink(
  database: Database,
  member: Member,
  documentId: string,
  newToken: string
): Promise<string> {
  const { token } = await queryRow<{ token: string }>(
    database,
    `INSERT INTO document_links (business_id, membership_id, document_id, token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (document_id) DO UPDATE SET token = document_links.token RETURNING token`,
    [member.business.id, member.membershipId, documentId, newToken]
  );
  return token;
}

export async function deleteLink(database: Database, documentId: string): Promise<void> {
  await executeStatement(database, "DELETE FROM document_links WHERE document_id = $1", [
    documentId
  ]);
}

export async function selectHasLink(database: Database, documentId: string): Promise<boolean> {
  const statement = "SELECT 1 FROM document_links WHERE document_id = $1";
  return (await queryOptionalRow(database, statement, [documentId])) !== null;
}

export function selectLinkOrigin(
  database: Database,
  token: string
): Promise<DocumentOrigin | null> {
  return queryOptionalRow(
    database,
    `SELECT link.business_id, link.document_id, membership.user_id
     FROM document_links link
     JOIN memberships membership ON membership.id = link.membership_id
     JOIN businesses business ON business.id = link.business_id AND business.closed_at IS NULL
     WHERE link.token = $1`,
    [token]
  );
}

export function selectEvents(database: Database, documentId: string): Promise<SendingEvent[]> {
  return queryRows(
    database,
    `SELECT id, kind, recipient, mail_status, created_at FROM sending_events
     WHERE document_id = $1 ORDER BY created_at DESC, id LIMIT $2`,
    [documentId, MAX_LISTED_EVENT_COUNT]
  );
}

export async function insertEmail(
  transaction: Transaction,
  member: Member,
  documentId: string,
  { id, kind, recipient, message }: DocumentEmailInput,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO sending_events
       (business_id, membership_id, document_id, id, kind, recipient, message, mail_status, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'queued', $8)`,
    [member.business.id, member.membershipId, documentId, id, kind, recipient, message, now]
  );
}

export async function insertAcceptance(
  transaction: Transaction,
  { businessId, documentId }: Omit<DocumentOrigin, "userId">,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO sending_events (id, business_id, document_id, kind, created_at)
     VALUES (gen_random_uuid(), $1, $2, 'acceptance', $3)`,
    [businessId, documentId, now]
  );
}

export async function countEmails(
  database: Database,
  businessId: string,
  since: Date
): Promise<number> {
  const { emailCount } = await queryRow<{ emailCount: number }>(
    database,
    `SELECT count(*)::integer AS email_count FROM sending_events
     WHERE business_id = $1 AND created_at > $2 AND kind <> 'acceptance'`,
    [businessId, since]
  );
  return emailCount;
}

export function selectEmail(database: Database, emailId: string): Promise<StoredEmail | null> {
  return queryOptionalRow(
    database,
    `SELECT event.id, event.business_id, event.document_id, event.kind, recipient, message, mail_status,
       membership.user_id, users.email AS sender_address, link.token
     FROM sending_events event
     JOIN memberships membership ON membership.id = event.membership_id
     JOIN users ON users.id = membership.user_id
     LEFT JOIN document_links link ON link.document_id = event.document_id
     WHERE event.id = $1`,
    [emailId]
  );
}

export async function updateMailStatus(
  database: Database,
  emailId: string,
  mailStatus: MailStatus
): Promise<void> {
  await executeStatement(database, "UPDATE sending_events SET mail_status = $2 WHERE id = $1", [
    emailId,
    mailStatus
  ]);
}

export function selectLocation(
  database: Database,
  locationId: string
): Promise<{ name: string; address: string }> {
  return queryRow(database, "SELECT name, address FROM locations WHERE id = $1", [locationId]);
}
