import { randomUUID } from "node:crypto";
import { isActiveStatus } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInSnapshot, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { publishAfterCommit } from "../../websocket/publisher";
import {
  assertLocationAccess,
  getLocationIds,
  listPermittedUserIds
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { acceptQuotation, getQuotationState } from "../document_sending/link_service";
import { assertActive, loadDocument, runOperation } from "../documents/document_access";
import { toBusinessDate } from "../businesses/business_time";
import type { StoredDocument } from "../documents/document_schemas";
import { createDocument, EMPTY_FIELDS } from "../documents/draft_service";
import { compareInvoice, findPurchaseLine, type Purchase } from "./invoice_comparison";
import {
  assertCanManageTrade,
  canManageTrade,
  findBuyerAccess,
  findPermittedMember,
  listBuyerUserIds,
  loadOrder,
  type PartyAccess
} from "./order_access";
import { tradeChangedEvent } from "./order_events";
import { selectProductMatches } from "./product_match_repository";
import { lockSupplierContact } from "./product_match_service";
import { selectPendingInvoicePage, selectTradeDocument } from "./trade_document_repository";
import type { IncomingInvoice, TradeDocument, TradeDocumentRecord } from "./trade_schemas";

type Trade = TradeDocumentRecord & { document: StoredDocument };

async function loadTrade(database: Database, documentId: string, now: Date): Promise<Trade> {
  const record = await selectTradeDocument(database, documentId);
  const trade = requireRecord(record, `documentId ${documentId}`);
  return { ...trade, document: await loadDocument(database, trade.seller, documentId, now) };
}

/** Throws NOT_FOUND unless the user acts for the sender or the recipient. */
async function getTradeAccess(
  database: Database,
  userId: string,
  trade: Trade
): Promise<PartyAccess> {
  const { id, locationId } = trade.document;
  const scope = { businessId: trade.seller.id, locationId };
  const member = await findPermittedMember(
    database,
    userId,
    scope,
    trade.orderId ? ["sales.view", "marketplace.sell"] : ["sales.view"]
  );
  if (member) return { party: "seller", member };
  return requireRecord(await findBuyerAccess(database, userId, trade), `documentId ${id}`);
}

async function findPurchase(database: Database, trade: Trade, now: Date): Promise<Purchase | null> {
  const order = trade.orderId ? await loadOrder(database, trade.orderId) : null;
  if (!order?.buyerBusiness || !order.purchaseOrderId) return null;
  const purchaseOrder = await loadDocument(
    database,
    order.buyerBusiness,
    order.purchaseOrderId,
    now
  );
  return isActiveStatus(purchaseOrder.status) ? { order, purchaseOrder } : null;
}

/** Refreshes both parties' screens, if the document has been sent on Tradehall. */
export async function publishTradeChange(
  transaction: Transaction,
  context: ServerContext,
  { id, locationId }: StoredDocument
): Promise<void> {
  const trade = await selectTradeDocument(transaction, id);
  if (!trade) return;
  const userIds = [
    ...(await listPermittedUserIds(transaction, trade.seller.id, "sales.view", locationId)),
    ...(await listBuyerUserIds(transaction, trade))
  ];
  publishAfterCommit(transaction, context, tradeChangedEvent, { userIds }, { id });
}

export function getTradeDocument(
  context: ServerContext,
  userId: string,
  documentId: string
): Promise<TradeDocument> {
  const now = context.clock.getNow();
  return runInSnapshot(context.pool, async transaction => {
    const trade = await loadTrade(transaction, documentId, now);
    const { document, seller } = trade;
    const access = await getTradeAccess(transaction, userId, trade);
    const isBuyer = access.party === "buyer";
    const quotationState = getQuotationState({ business: seller, document }, now);
    const isBillable =
      isBuyer &&
      document.kind === "invoice" &&
      isActiveStatus(document.status) &&
      trade.buyerBusinessId !== null &&
      !trade.buyerCurrency &&
      !trade.bill;
    const purchase = isBillable ? await findPurchase(transaction, trade, now) : null;
    const action = isBillable ? "addBill" : quotationState === "open" ? "acceptQuotation" : null;
    return {
      ...trade,
      ...document,
      kind: document.kind === "quote" ? "quote" : "invoice",
      number: document.number ?? "",
      isPastDue: document.overdueDayCount > 0 || quotationState === "expired",
      sellerId: seller.id,
      viewerParty: access.party,
      action: isBuyer && canManageTrade(access) ? action : null,
      bill: isBuyer ? trade.bill : null,
      comparison: purchase && compareInvoice(purchase, document)
    };
  });
}

/** Accepts a quotation as its recipient. A repeat changes nothing. */
export function acceptTradeQuotation(
  context: ServerContext,
  userId: string,
  documentId: string
): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const trade = await loadTrade(transaction, documentId, now);
    const { document, seller } = trade;
    const access = await findBuyerAccess(transaction, userId, trade);
    assertCanManageTrade(requireRecord(access, `documentId ${documentId}`));
    const state = getQuotationState({ business: seller, document }, now);
    if (state === null)
      throw new ApiError("DOCUMENT_NOT_ACTIVE", `documentId ${documentId} is no active quotation`);
    if (state === "expired")
      throw new ApiError(
        "QUOTATION_EXPIRED",
        `documentId ${documentId} ended on ${document.dueDate}`
      );
    await acceptQuotation(transaction, seller, documentId, now);
    await publishTradeChange(transaction, context, document);
  });
}

/** Issues the member's bill with the invoice's amounts. A repeat changes nothing. */
export function addInvoiceAsBill(
  context: ServerContext,
  member: Member,
  documentId: string
): Promise<void> {
  const { business } = member;
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const sent = await selectTradeDocument(transaction, documentId);
    const { seller } = requireRecord(
      sent?.buyerBusinessId === business.id ? sent : null,
      `documentId ${documentId}`
    );
    const contactId = await lockSupplierContact(operation, seller.id);
    const trade = await loadTrade(transaction, documentId, now);
    const { document: invoice, currency, buyerCurrency } = trade;
    requireRecord(invoice.kind === "invoice" ? invoice : null, `invoice ${documentId}`);
    const locationId =
      trade.buyerLocationId ?? member.locations.find(location => !location.isArchived)?.id ?? "";
    assertLocationAccess(member, locationId);
    if (trade.bill) return;
    assertActive(invoice);
    if (buyerCurrency) {
      const detail = `currency ${buyerCurrency} is not the invoice's currency ${currency}`;
      throw new ApiError("CURRENCY_MISMATCH", detail, { parameters: { currency, buyerCurrency } });
    }
    const purchase = await findPurchase(transaction, trade, now);
    const productIds = invoice.lines.flatMap(line => line.productId ?? []);
    const matches = await selectProductMatches(transaction, business.id, productIds);
    // The seller's day may have begun before the buyer's.
    const [issueDate] = [invoice.issueDate, toBusinessDate(business, now)].sort();
    await createDocument(operation, {
      ...EMPTY_FIELDS,
      id: randomUUID(),
      kind: "bill",
      locationId,
      contactId,
      sourceDocumentId: purchase?.purchaseOrder.id ?? null,
      issueDate,
      dueDate: invoice.dueDate,
      supplierReference: invoice.number,
      pricesIncludeTax: invoice.pricesIncludeTax,
      lines: invoice.lines.map(line => {
        const source = purchase && findPurchaseLine(purchase, line);
        const match = matches.find(({ partnerProductId }) => partnerProductId === line.productId);
        return {
          ...line,
          sourceLineNumber: source?.lineNumber ?? null,
          productId: source ? source.productId : (match?.product?.id ?? null),
          unitsPerPack: (source ?? match)?.unitsPerPack ?? "1"
        };
      }),
      shouldIssue: true
    });
  });
}

export function listIncomingInvoices(
  context: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<IncomingInvoice>> {
  const locationIds = getLocationIds(member);
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectPendingInvoicePage(context.pool, member.business.id, locationIds, afterKey, rowLimit)
  );
}
