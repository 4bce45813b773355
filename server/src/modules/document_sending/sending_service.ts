import type { DocumentEmailInput } from "@tradehall/shared";
import Big from "big.js";
import { subHours } from "date-fns";
import type { ServerContext } from "../../context";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { addJob } from "../../jobs/job";
import type { MailAttachment } from "../../mail/mailer";
import type { Member } from "../businesses/business_schemas";
import { findContact } from "../contacts/contact_service";
import {
  assertActive,
  assertDocumentAccess,
  loadDocument,
  lockMemberDocument,
  runOperation,
  type DocumentReference,
  type Operation
} from "../documents/document_access";
import type { IssuedDocument, StoredDocument } from "../documents/document_schemas";
import { SEND_DOCUMENT_EMAIL } from "./email_job";
import { findOrCreateToken, toLinkUrl } from "./link_service";
import {
  countEmails,
  deleteLink,
  insertEmail,
  selectEmail,
  selectEvents,
  selectHasLink
} from "./sending_repository";
import type { SendingState } from "./sending_schemas";
import { createPdfFile, loadDocumentView } from "./view_service";

const REMINDER_INTERVAL_HOURS = 1;

async function loadMemberDocument(
  { pool, clock }: ServerContext,
  member: Member,
  { side, id }: DocumentReference
): Promise<StoredDocument> {
  const document = await loadDocument(pool, member.business, id, clock.getNow());
  assertDocumentAccess(member, side, document);
  return document;
}

export async function getDocumentPdf(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<MailAttachment> {
  const document = await loadMemberDocument(context, member, reference);
  return createPdfFile(await loadDocumentView(context, { business: member.business, document }));
}

export async function getSendingState(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<SendingState> {
  const { id, contactId } = await loadMemberDocument(context, member, reference);
  const contact = await findContact(context.pool, member.business.id, contactId);
  return {
    contactEmail: contact?.email ?? "",
    hasLink: await selectHasLink(context.pool, id),
    events: await selectEvents(context.pool, id)
  };
}

/** Returns the same address until `revokeLink` is called. */
export async function createLink(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<{ url: string }> {
  assertActive(await loadMemberDocument(context, member, reference));
  return { url: toLinkUrl(context, await findOrCreateToken(context.pool, member, reference.id)) };
}

export async function revokeLink(
  context: ServerContext,
  member: Member,
  reference: DocumentReference
): Promise<void> {
  const { id } = await loadMemberDocument(context, member, reference);
  await deleteLink(context.pool, id);
}

async function assertRemindable(
  { transaction, now }: Operation,
  { id, kind, number, openAmount }: IssuedDocument,
  recipient: string
): Promise<void> {
  if (kind !== "invoice" || new Big(openAmount).eq(0)) {
    throw new ApiError("REMINDER_NOT_NEEDED", `documentId ${id} is not an unpaid invoice`, {
      parameters: { number }
    });
  }
  const since = subHours(now, REMINDER_INTERVAL_HOURS);
  const isRepeated = (await selectEvents(transaction, id)).some(
    event =>
      event.kind === "reminder" &&
      event.recipient === recipient &&
      new Date(event.createdAt) > since
  );
  if (!isRepeated) return;
  throw new ApiError(
    "REMINDER_ALREADY_SENT",
    `documentId ${id} has a reminder to this recipient after ${since.toISOString()}`
  );
}

async function assertUnderEmailLimit(
  { transaction, member, now }: Operation,
  limit: number
): Promise<void> {
  const businessId = member.business.id;
  await acquireTransactionLock(transaction, `documentEmails:${businessId}`);
  if ((await countEmails(transaction, businessId, subHours(now, 24))) < limit) return;
  throw new ApiError(
    "EMAIL_LIMIT_REACHED",
    `limit is ${limit} emails in 24 hours for businessId ${businessId}`,
    {
      parameters: { limit: String(limit) }
    }
  );
}

/** Queues the document with its PDF and link, once for each `input.id`. */
export function queueEmail(
  context: ServerContext,
  member: Member,
  reference: DocumentReference,
  input: DocumentEmailInput
): Promise<void> {
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const document = await lockMemberDocument(operation, reference);
    const earlierEmail = await selectEmail(transaction, input.id);
    if (earlierEmail?.documentId === document.id) return;
    if (earlierEmail)
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another document's email`);
    assertActive(document);
    if (input.kind === "reminder") await assertRemindable(operation, document, input.recipient);
    await assertUnderEmailLimit(operation, context.config.DOCUMENT_EMAILS_PER_BUSINESS_PER_DAY);
    await findOrCreateToken(transaction, member, document.id);
    await insertEmail(transaction, member, document.id, input, now);
    await addJob(transaction, SEND_DOCUMENT_EMAIL, { emailId: input.id });
  });
}
