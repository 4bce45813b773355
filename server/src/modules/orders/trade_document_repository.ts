import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { BuyerIdentity } from "./order_access";
import type { IncomingInvoice, TradeDocumentRecord } from "./trade_schemas";

const FROM_TRADE_DOCUMENTS = `
  FROM trade_documents trade
  JOIN documents document ON document.id = document_id
  JOIN businesses seller ON seller.id = trade.business_id
  LEFT JOIN businesses buyer ON buyer.id = recipient_business_id
  LEFT JOIN market_orders market ON market.id = order_id`;

// An invoice's bill is the one that names its number, whether it was accepted or typed in.
const BILL = `(
  SELECT json_build_object('id', bill.id, 'number', bill.number, 'status', bill.status)
  FROM contacts supplier JOIN documents bill ON bill.contact_id = supplier.id
  WHERE supplier.business_id = buyer.id AND supplier.linked_party_id = seller.id AND bill.kind = 'bill'
    AND bill.status NOT IN ('draft', 'cancelled') AND bill.supplier_reference = document.number
  OFFSET 0 LIMIT 1)`;

export function selectTradeDocument(
  database: Database,
  documentId: string
): Promise<TradeDocumentRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT json_build_object('id', seller.id, 'timeZone', seller.time_zone) AS seller, seller.name AS seller_name,
       seller.currency, nullif(buyer.currency, seller.currency) AS buyer_currency, order_id,
       recipient_user_id AS buyer_user_id, recipient_business_id AS buyer_business_id, buyer_location_id,
       ${BILL} AS bill
     ${FROM_TRADE_DOCUMENTS} WHERE document_id = $1`,
    [documentId]
  );
}

/** Returns false if the document has been sent already. */
export async function insertTradeDocument(
  transaction: Transaction,
  trade: BuyerIdentity & { documentId: string; orderId: string | null },
  now: Date
): Promise<boolean> {
  const { documentId, orderId, buyerUserId, buyerBusinessId } = trade;
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO trade_documents (document_id, business_id, order_id, recipient_user_id, recipient_business_id, created_at)
     SELECT id, business_id, $2, $3, $4, $5 FROM documents WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [documentId, orderId, buyerBusinessId ? null : buyerUserId, buyerBusinessId, now]
  );
  return insertedCount > 0;
}

/** The invoices that the business $1 could add as bills at the locations $2. */
const FROM_PENDING_INVOICES = `${FROM_TRADE_DOCUMENTS}
  WHERE recipient_business_id = $1 AND (buyer_location_id IS NULL OR buyer_location_id = ANY($2))
    AND document.kind = 'invoice' AND document.status <> 'cancelled'
    AND NOT EXISTS ${BILL} AND buyer.currency = seller.currency`;

export function selectPendingInvoicePage(
  database: Database,
  businessId: string,
  locationIds: string[],
  afterKey: [createdAt: string, id: string] | null,
  rowLimit: number
): Promise<IncomingInvoice[]> {
  return queryRows(
    database,
    `SELECT document.id, document.number, seller.name AS seller_name, seller.currency, document.total,
       document.due_date, trade.created_at
     ${FROM_PENDING_INVOICES}
       AND ($4::timestamptz IS NULL OR (trade.created_at, document_id) < ($4, $5::uuid))
     ORDER BY trade.created_at DESC, document_id DESC LIMIT $3`,
    [businessId, locationIds, rowLimit, ...(afterKey ?? [null, null])]
  );
}

export async function selectPendingInvoiceCount(
  database: Database,
  businessId: string,
  locationIds: string[]
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::int ${FROM_PENDING_INVOICES}`,
    [businessId, locationIds]
  );
  return count;
}
