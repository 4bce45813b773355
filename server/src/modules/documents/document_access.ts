import { isActiveStatus, type DocumentSide } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertLocationAccess } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import type { Contact } from "../contacts/contact_schemas";
import { createUnknownContactError, findContact } from "../contacts/contact_service";
import { toBusinessDate } from "../businesses/business_time";
import { selectDocument, type ReadScope } from "./document_read_repository";
import type { IssuedDocument, StoredDocument } from "./document_schemas";

/** One member's write, inside its transaction. */
export interface Operation {
  transaction: Transaction;
  member: Member;
  now: Date;
}

export type DocumentOwner = Pick<Business, "id" | "timeZone">;

export interface DocumentReference {
  side: DocumentSide;
  id: string;
}

export function runOperation<Result>(
  context: ServerContext,
  member: Member,
  run: (operation: Operation) => Promise<Result>
): Promise<Result> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, transaction => run({ transaction, member, now }));
}

export function createReadScope(business: DocumentOwner, now: Date): ReadScope {
  return { businessId: business.id, today: toBusinessDate(business, now) };
}

/** Loads a document of either side, without checking access. */
export async function loadDocument(
  database: Database,
  business: DocumentOwner,
  documentId: string,
  now: Date
): Promise<StoredDocument> {
  const document = await selectDocument(database, createReadScope(business, now), documentId);
  return requireRecord(document, `documentId ${documentId}`);
}

/**
 * Guards all of a contact's documents, payments and credit. A chain has one contact, so no write
 * needs a second lock of this kind.
 */
export function lockContactAccount(transaction: Transaction, contactId: string): Promise<void> {
  return acquireTransactionLock(transaction, `contactAccount:${contactId}`);
}

/** Locks the document with its whole chain, without checking access. Call it before `lockStock`. */
export async function lockDocument(
  transaction: Transaction,
  business: DocumentOwner,
  documentId: string,
  now: Date
): Promise<StoredDocument> {
  const { contactId } = await loadDocument(transaction, business, documentId, now);
  await lockContactAccount(transaction, contactId);
  const document = await loadDocument(transaction, business, documentId, now);
  if (document.contactId !== contactId) {
    throw new ApiError("DOCUMENT_CHANGED", `documentId ${documentId} moved to another contact`);
  }
  return document;
}

export function assertDocumentAccess(
  member: Member,
  side: DocumentSide,
  document: StoredDocument
): void {
  if (document.side !== side) {
    throw new ApiError("NOT_FOUND", `documentId ${document.id} does not exist on side ${side}`);
  }
  assertLocationAccess(member, document.locationId);
}

/** Like `lockDocument`, and checks the side and the member's locations. */
export async function lockMemberDocument(
  { transaction, member, now }: Operation,
  { side, id }: DocumentReference
): Promise<StoredDocument> {
  const document = await lockDocument(transaction, member.business, id, now);
  assertDocumentAccess(member, side, document);
  return document;
}

export async function loadSourceDocument(
  { transaction, member, now }: Operation,
  { sourceDocumentId }: Pick<StoredDocument, "sourceDocumentId">
): Promise<StoredDocument | null> {
  return sourceDocumentId
    ? loadDocument(transaction, member.business, sourceDocumentId, now)
    : null;
}

export function assertActive(document: StoredDocument): asserts document is IssuedDocument {
  if (isActiveStatus(document.status)) return;
  throw new ApiError(
    "DOCUMENT_NOT_ACTIVE",
    `documentId ${document.id} has status ${document.status}`
  );
}

export async function requireContact(
  { transaction, member }: Operation,
  contactId: string
): Promise<Contact> {
  const contact = await findContact(transaction, member.business.id, contactId);
  if (!contact) throw createUnknownContactError(contactId, "contactId");
  return contact;
}
