import { randomBytes } from "node:crypto";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { listPermittedUserIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { lockDocument, type DocumentOwner } from "../documents/document_access";
import { toBusinessDate } from "../businesses/business_time";
import type { StoredDocument } from "../documents/document_schemas";
import { markAccepted } from "../documents/issue_service";
import { notifyUsers } from "../notifications/notification_service";
import { insertAcceptance, selectLinkOrigin, upsertLink } from "./sending_repository";
import type { DocumentOrigin } from "./sending_schemas";
import { loadOwnedDocument } from "./view_service";

export const LINK_PATH = "/shared/document";
const TOKEN_BYTE_COUNT = 24;
const TOKEN_PATTERN = /^[\w-]{32}$/;

/** The token is in the query string, which the request log leaves out. */
export function toLinkUrl({ config }: ServerContext, token: string): string {
  return `${config.PUBLIC_URL}${LINK_PATH}?token=${token}`;
}

export function findOrCreateToken(
  database: Database,
  member: Member,
  documentId: string
): Promise<string> {
  return upsertLink(
    database,
    member,
    documentId,
    randomBytes(TOKEN_BYTE_COUNT).toString("base64url")
  );
}

export async function findLinkOrigin(
  context: ServerContext,
  token: string
): Promise<DocumentOrigin | null> {
  return TOKEN_PATTERN.test(token) ? selectLinkOrigin(context.pool, token) : null;
}

/** Returns null for any document but an active quotation. */
export function getQuotationState(
  { business, document }: { business: DocumentOwner; document: StoredDocument },
  now: Date
): "open" | "accepted" | "expired" | null {
  if (document.kind !== "quote" || document.status === "cancelled") return null;
  if (document.status === "accepted") return "accepted";
  return document.dueDate && document.dueDate < toBusinessDate(business, now) ? "expired" : "open";
}

/** Accepts an open quotation for its customer. In any other state it changes nothing. */
export async function acceptQuotation(
  transaction: Transaction,
  business: DocumentOwner,
  documentId: string,
  now: Date
): Promise<void> {
  const document = await lockDocument(transaction, business, documentId, now);
  if (getQuotationState({ business, document }, now) !== "open") return;
  await markAccepted(transaction, document);
  await insertAcceptance(transaction, { businessId: business.id, documentId }, now);
  const userIds = await listPermittedUserIds(
    transaction,
    business.id,
    "sales.manage",
    document.locationId
  );
  await notifyUsers(transaction, userIds, {
    kind: "quotationAccepted",
    businessId: business.id,
    subjectId: document.id,
    parameters: { number: document.number ?? "", contactName: document.contactName },
    createdAt: now
  });
}

export async function acceptLinkedQuotation(
  context: ServerContext,
  origin: DocumentOrigin
): Promise<void> {
  const { business } = await loadOwnedDocument(context, origin);
  await runInTransaction(context.pool, transaction =>
    acceptQuotation(transaction, business, origin.documentId, context.clock.getNow())
  );
}
