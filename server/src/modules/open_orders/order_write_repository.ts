import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type {
  ItemStatusInput,
  OpenOrderInput,
  OrderItem,
  OrderPaymentInput,
  OrderRecord,
  Seating,
  VoidInput
} from "./open_order_schemas";

export type NewItem = Pick<
  OrderItem,
  "id" | "productId" | "name" | "optionNames" | "note" | "unitPrice" | "taxRate" | "qty"
>;

/** Returns false if `id` is taken. */
export async function insertOrder(
  transaction: Transaction,
  businessId: string,
  { id, locationId }: OpenOrderInput,
  seating: Seating,
  openedAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO open_orders (business_id, id, location_id, kind, table_id, name, cover_count, opened_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (id) DO NOTHING`,
    [
      businessId,
      id,
      locationId,
      seating.kind,
      seating.tableId,
      seating.name,
      seating.coverCount,
      openedAt
    ]
  );
  return insertedCount === 1;
}

/** Also reopens a closed order. */
export async function updateSeating(
  transaction: Transaction,
  orderId: string,
  seating: Seating
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE open_orders SET kind = $2, table_id = $3, name = $4, cover_count = $5, closed_at = NULL WHERE id = $1",
    [orderId, seating.kind, seating.tableId, seating.name, seating.coverCount]
  );
}

export async function markOrderClosed(
  transaction: Transaction,
  orderId: string,
  closedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE open_orders SET closed_at = $2 WHERE id = $1 AND closed_at IS NULL",
    [orderId, closedAt]
  );
}

/** Inserts `items` as the order's next round. Returns how many of their ids were free. */
export function insertRound(
  transaction: Transaction,
  member: Member,
  order: OrderRecord,
  items: NewItem[],
  sentAt: Date
): Promise<number> {
  const roundNumber = (order.items.at(-1)?.roundNumber ?? 0) + 1;
  const rows = items.map((item, index) => ({ ...item, lineNumber: index + 1 }));
  return executeStatement(
    transaction,
    `INSERT INTO open_order_items (business_id, membership_id, order_id, location_id, round_number, sent_at,
       id, line_number, product_id, name, option_names, note, unit_price, tax_rate, qty)
     SELECT $1, $2, $3, $4, $5, $6, * FROM json_to_recordset($7) AS item (id uuid, "lineNumber" smallint,
       "productId" uuid, name text, "optionNames" text[], note text, "unitPrice" numeric, "taxRate" numeric, qty smallint)
     ON CONFLICT (id) DO NOTHING`,
    [
      member.business.id,
      member.membershipId,
      order.id,
      order.locationId,
      roundNumber,
      sentAt,
      JSON.stringify(rows)
    ]
  );
}

export async function updateItemStatuses(
  transaction: Transaction,
  orderId: string,
  { itemIds, status }: ItemStatusInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE open_order_items SET status = $3 WHERE order_id = $1 AND id = ANY($2) AND status <> 'served'",
    [orderId, itemIds, status]
  );
}

export async function insertVoid(
  transaction: Transaction,
  member: Member,
  itemId: string,
  { voidedQty, reason }: VoidInput,
  createdAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH item AS (UPDATE open_order_items SET voided_qty = $4 WHERE id = $3)
     INSERT INTO open_order_voids (business_id, membership_id, item_id, voided_qty, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [member.business.id, member.membershipId, itemId, voidedQty, reason, createdAt]
  );
}

export async function insertOrderSale(
  transaction: Transaction,
  businessId: string,
  orderId: string,
  payment: OrderPaymentInput
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH link AS (INSERT INTO open_order_sales (business_id, order_id, sale_id) VALUES ($1, $2, $3))
     UPDATE open_order_items item SET paid_qty = paid_qty + paid.qty
     FROM unnest($4::uuid[], $5::smallint[]) AS paid (id, qty) WHERE item.id = paid.id`,
    [businessId, orderId, payment.id, ...toColumns(payment.items, ["id", "qty"])]
  );
}
