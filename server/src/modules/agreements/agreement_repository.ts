import type { AgreementInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { AgreementRecord, AgreementSummary, Signature } from "./agreement_schemas";
import type { TimeKey } from "../../http/pagination";

const SELECT_AGREEMENTS = `
  SELECT agreement.*, business.name AS business_name, business.time_zone, business.locale,
    (SELECT name FROM projects WHERE id = project_id) AS project_name,
    (SELECT status FROM agreement_emails WHERE agreement_id = agreement.id ORDER BY id DESC LIMIT 1) AS mail_status,
    (SELECT coalesce(json_agg(json_build_object(
       'side', side, 'signerName', signer_name, 'signerEmail', signer_email, 'signedAt', signed_at) ORDER BY signed_at), '[]')
     FROM agreement_signatures WHERE agreement_id = agreement.id) AS signatures
  FROM agreements agreement JOIN businesses business ON business.id = agreement.business_id`;

export function selectAgreement(
  database: Database,
  agreementId: string
): Promise<AgreementRecord | null> {
  return queryOptionalRow(database, `${SELECT_AGREEMENTS} WHERE agreement.id = $1`, [agreementId]);
}

export function selectAgreements(
  database: Database,
  filter: { businessId: string; projectId?: string },
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<AgreementRecord[]> {
  return queryRows(
    database,
    `${SELECT_AGREEMENTS}
     WHERE agreement.business_id = $1 AND ($2::uuid IS NULL OR project_id = $2)
       AND ($3::timestamptz IS NULL OR (agreement.created_at, agreement.id) < ($3, $4))
     ORDER BY agreement.created_at DESC, agreement.id DESC LIMIT $5`,
    [filter.businessId, filter.projectId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export async function upsertAgreement(
  transaction: Transaction,
  agreement: AgreementInput & { id: string; businessId: string; fileHash: string },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO agreements (id, business_id, project_id, title, message, media_id, file_hash, recipient_name, recipient_email, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET project_id = $3, title = $4, message = $5, media_id = $6, file_hash = $7,
       recipient_name = $8, recipient_email = $9`,
    [
      agreement.id,
      agreement.businessId,
      agreement.projectId,
      agreement.title,
      agreement.message,
      agreement.mediaId,
      agreement.fileHash,
      agreement.recipientName,
      agreement.recipientEmail,
      now
    ]
  );
}

export async function updateCancelled(
  transaction: Transaction,
  agreementId: string
): Promise<void> {
  await executeStatement(transaction, "UPDATE agreements SET is_cancelled = true WHERE id = $1", [
    agreementId
  ]);
}

export async function insertSignature(
  transaction: Transaction,
  agreement: AgreementRecord,
  signature: Signature
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO agreement_signatures (agreement_id, file_hash, side, signer_name, signer_email, signed_at) VALUES ($1, $2, $3, $4, $5, $6)",
    [
      agreement.id,
      agreement.fileHash,
      signature.side,
      signature.signerName,
      signature.signerEmail,
      signature.signedAt
    ]
  );
}

export function selectSigner(
  database: Database,
  userId: string
): Promise<Pick<Signature, "signerName" | "signerEmail">> {
  return queryRow(
    database,
    "SELECT name AS signer_name, email AS signer_email FROM users WHERE id = $1",
    [userId]
  );
}

export function insertEmail(
  transaction: Transaction,
  agreement: { id: string; businessId: string },
  now: Date
): Promise<{ emailId: string }> {
  return queryRow(
    transaction,
    "INSERT INTO agreement_emails (business_id, agreement_id, created_at) VALUES ($1, $2, $3) RETURNING id AS email_id",
    [agreement.businessId, agreement.id, now]
  );
}

export function selectEmailCount(
  database: Database,
  businessId: string,
  since: Date
): Promise<{ emailCount: number }> {
  return queryRow(
    database,
    "SELECT count(*)::integer AS email_count FROM agreement_emails WHERE business_id = $1 AND created_at > $2",
    [businessId, since]
  );
}

export function selectAgreementOfUnsentEmail(
  database: Database,
  emailId: string
): Promise<AgreementRecord | null> {
  return queryOptionalRow(
    database,
    `${SELECT_AGREEMENTS} WHERE agreement.id = (SELECT agreement_id FROM agreement_emails WHERE id = $1 AND status <> 'sent')`,
    [emailId]
  );
}

export async function updateEmailStatus(
  database: Database,
  emailId: string,
  status: AgreementSummary["mailStatus"]
): Promise<void> {
  await executeStatement(database, "UPDATE agreement_emails SET status = $2 WHERE id = $1", [
    emailId,
    status
  ]);
}
