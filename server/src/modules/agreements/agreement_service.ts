import { createHash } from "node:crypto";
import type { AgreementInput } from "@tradehall/shared";
import { subHours } from "date-fns";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import { isSameSignature } from "../../signing";
import { listPermittedUserIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { notifyUsers } from "../notifications/notification_service";
import { loadProject } from "../projects/project_access";
import {
  getMediaRecord,
  readMediaContent,
  setAttachedFiles,
  toMedia
} from "../uploads/media_service";
import { createLinkToken, isFullySigned, queueAgreementEmail } from "./agreement_mail";
import {
  insertSignature,
  selectAgreement,
  selectAgreements,
  selectEmailCount,
  selectSigner,
  updateCancelled,
  upsertAgreement
} from "./agreement_repository";
import type {
  Agreement,
  AgreementListQuery,
  AgreementRecord,
  AgreementSummary,
  Signature
} from "./agreement_schemas";

function requireOwnAgreement(member: Member, agreement: AgreementRecord | null): AgreementRecord {
  return requireRecord(
    agreement?.businessId === member.business.id ? agreement : null,
    `agreement of businessId ${member.business.id}`
  );
}

function runWithAgreement(
  context: ServerContext,
  agreementId: string,
  operation: (transaction: Transaction, agreement: AgreementRecord | null) => Promise<void>
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `agreement:${agreementId}`);
    await operation(transaction, await selectAgreement(transaction, agreementId));
  });
}

function assertNotCancelled({ id, isCancelled }: AgreementRecord): void {
  if (isCancelled) throw new ApiError("AGREEMENT_CANCELLED", `agreementId ${id} is cancelled`);
}

async function hashFile(context: ServerContext, mediaId: string): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of await readMediaContent(context, mediaId, "original"))
    hash.update(chunk);
  return hash.digest("hex");
}

async function sendWithinLimit(
  transaction: Transaction,
  context: ServerContext,
  agreement: { id: string; businessId: string }
): Promise<void> {
  const now = context.clock.getNow();
  const limit = context.config.DOCUMENT_EMAILS_PER_BUSINESS_PER_DAY;
  if (
    (await selectEmailCount(transaction, agreement.businessId, subHours(now, 24))).emailCount >=
    limit
  )
    throw new ApiError("RATE_LIMITED", `limit is ${limit} agreement emails in 24 hours`);
  await queueAgreementEmail(transaction, agreement, now);
}

export async function getAgreement(
  context: ServerContext,
  member: Member,
  agreementId: string
): Promise<Agreement> {
  const agreement = requireOwnAgreement(member, await selectAgreement(context.pool, agreementId));
  return {
    ...agreement,
    file: toMedia(context, await getMediaRecord(context.pool, agreement.mediaId))
  };
}

export function listAgreements(
  context: ServerContext,
  businessId: string,
  query: AgreementListQuery
): Promise<Page<AgreementSummary>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectAgreements(context.pool, { ...query, businessId }, afterKey, rowLimit)
  );
}

/** The recipient is emailed when the agreement is new, and when its file or their address changes. */
export function saveAgreement(
  context: ServerContext,
  member: Member,
  id: string,
  input: AgreementInput
): Promise<void> {
  const businessId = member.business.id;
  return runWithAgreement(context, id, async (transaction, previous) => {
    if (previous) assertNotCancelled(requireOwnAgreement(member, previous));
    if (previous?.signatures.length)
      throw new ApiError("AGREEMENT_SIGNED", `agreementId ${id} has a signature`);
    if (input.projectId) await loadProject(transaction, member, input.projectId);
    await setAttachedFiles(transaction, { kind: "agreement", id }, [input.mediaId], member.userId, [
      "document"
    ]);
    const fileHash = await hashFile(context, input.mediaId);
    await upsertAgreement(
      transaction,
      { ...input, id, businessId, fileHash },
      context.clock.getNow()
    );
    if (previous?.fileHash !== fileHash || previous.recipientEmail !== input.recipientEmail)
      await sendWithinLimit(transaction, context, { id, businessId });
  });
}

export function resendAgreement(
  context: ServerContext,
  member: Member,
  agreementId: string
): Promise<void> {
  return runWithAgreement(context, agreementId, (transaction, record) => {
    const agreement = requireOwnAgreement(member, record);
    assertNotCancelled(agreement);
    return sendWithinLimit(transaction, context, agreement);
  });
}

export function cancelAgreement(
  context: ServerContext,
  member: Member,
  agreementId: string
): Promise<void> {
  return runWithAgreement(context, agreementId, (transaction, agreement) => {
    if (isFullySigned(requireOwnAgreement(member, agreement)))
      throw new ApiError("AGREEMENT_SIGNED", `agreementId ${agreementId} has both signatures`);
    return updateCancelled(transaction, agreementId);
  });
}

/** A side signs once. `fileHash` is that of the file which the signer read. */
async function recordSignature(
  transaction: Transaction,
  context: ServerContext,
  agreement: AgreementRecord,
  signer: Omit<Signature, "signedAt">,
  fileHash: string
): Promise<void> {
  assertNotCancelled(agreement);
  if (agreement.signatures.some(signature => signature.side === signer.side)) return;
  if (fileHash !== agreement.fileHash)
    throw new ApiError(
      "AGREEMENT_FILE_CHANGED",
      `fileHash ${fileHash} is not the present ${agreement.fileHash}`
    );
  const now = context.clock.getNow();
  await insertSignature(transaction, agreement, { ...signer, signedAt: now.toISOString() });
  if (agreement.signatures.length > 0) await queueAgreementEmail(transaction, agreement, now);
  if (signer.side === "business") return;
  await notifyUsers(
    transaction,
    await listPermittedUserIds(transaction, agreement.businessId, "projects.manage", null),
    {
      kind: "agreementSigned",
      businessId: agreement.businessId,
      subjectId: agreement.id,
      parameters: { title: agreement.title, signerName: signer.signerName },
      createdAt: now
    }
  );
}

export function signAsMember(
  context: ServerContext,
  member: Member,
  agreementId: string,
  fileHash: string
): Promise<void> {
  return runWithAgreement(context, agreementId, async (transaction, agreement) => {
    const signer = await selectSigner(transaction, member.userId);
    await recordSignature(
      transaction,
      context,
      requireOwnAgreement(member, agreement),
      { ...signer, side: "business" },
      fileHash
    );
  });
}

function matchLink(
  context: ServerContext,
  agreement: AgreementRecord | null,
  token: string
): AgreementRecord | null {
  return agreement && isSameSignature(createLinkToken(context, agreement), token)
    ? agreement
    : null;
}

export async function findLinkedAgreement(
  context: ServerContext,
  agreementId: string,
  token: string
): Promise<AgreementRecord | null> {
  return matchLink(context, await selectAgreement(context.pool, agreementId), token);
}

export function signAsRecipient(
  context: ServerContext,
  agreementId: string,
  input: { token: string; signerName: string; fileHash: string }
): Promise<void> {
  return runWithAgreement(context, agreementId, (transaction, record) => {
    const agreement = requireRecord(
      matchLink(context, record, input.token),
      `agreementId ${agreementId}`
    );
    const signer = {
      side: "recipient",
      signerName: input.signerName,
      signerEmail: agreement.recipientEmail
    } as const;
    return recordSignature(transaction, context, agreement, signer, input.fileHash);
  });
}
