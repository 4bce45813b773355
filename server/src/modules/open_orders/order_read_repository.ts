import { queryOptionalRow, queryRow, queryRows, type Database } from "../../db/query";
import type { KitchenTicket, OrderRecord } from "./open_order_schemas";

const KITCHEN_ITEM_FIELDS = `
  'id', item.id, 'name', item.name, 'optionNames', option_names, 'note', note, 'qty', qty,
  'voidedQty', voided_qty, 'status', item.status`;

const ORDER_SELECT = `
  SELECT id, location_id, kind, table_id, name, cover_count, opened_at, closed_at,
    (SELECT coalesce(json_agg(json_build_object(${KITCHEN_ITEM_FIELDS},
        'productId', product_id, 'roundNumber', round_number, 'unitPrice', unit_price::text,
        'taxRate', tax_rate::text, 'paidQty', paid_qty,
        'voidReasons', ARRAY(SELECT reason FROM open_order_voids entry
                             WHERE item_id = item.id ORDER BY entry.voided_qty)
      ) ORDER BY round_number, line_number), '[]')
     FROM open_order_items item WHERE order_id = open_orders.id) AS items,
    (SELECT coalesce(json_agg(json_build_object(
        'id', sale.id, 'number', number, 'total', total::text, 'tip', tip::text
      ) ORDER BY received_at, number), '[]')
     FROM open_order_sales JOIN sales sale ON sale.id = sale_id WHERE order_id = open_orders.id) AS sales
  FROM open_orders`;

export function selectOrder(
  database: Database,
  businessId: string,
  orderId: string
): Promise<OrderRecord | null> {
  return queryOptionalRow(database, `${ORDER_SELECT} WHERE business_id = $1 AND id = $2`, [
    businessId,
    orderId
  ]);
}

export function selectTableOrder(database: Database, tableId: string): Promise<OrderRecord | null> {
  return queryOptionalRow(database, `${ORDER_SELECT} WHERE table_id = $1 AND closed_at IS NULL`, [
    tableId
  ]);
}

export function selectOpenOrders(database: Database, locationId: string): Promise<OrderRecord[]> {
  return queryRows(
    database,
    `${ORDER_SELECT} WHERE location_id = $1 AND closed_at IS NULL ORDER BY opened_at, id`,
    [locationId]
  );
}

export async function countOpenOrders(database: Database, locationId: string): Promise<number> {
  const { orderCount } = await queryRow<{ orderCount: number }>(
    database,
    "SELECT count(*)::int AS order_count FROM open_orders WHERE location_id = $1 AND closed_at IS NULL",
    [locationId]
  );
  return orderCount;
}

/** Leaves out takeaways, and orders that closed without a sale. */
export async function countCovers(
  database: Database,
  locationId: string,
  since: Date
): Promise<number> {
  const { coverCount } = await queryRow<{ coverCount: number }>(
    database,
    `SELECT coalesce(sum(cover_count), 0)::int AS cover_count FROM open_orders
     WHERE location_id = $1 AND opened_at >= $2 AND kind <> 'takeaway'
       AND (closed_at IS NULL OR EXISTS (SELECT FROM open_order_sales WHERE order_id = open_orders.id))`,
    [locationId, since]
  );
  return coverCount;
}

/** Selects the newest `rowLimit` rounds that have something left to serve, oldest first. */
export function selectKitchenTickets(
  database: Database,
  locationId: string,
  since: Date,
  rowLimit: number
): Promise<KitchenTicket[]> {
  return queryRows(
    database,
    `SELECT ticket.order_id, ticket.round_number, ticket.sent_at, open_order.kind, open_order.name,
       waiter.name AS waiter_name,
       (SELECT json_agg(json_build_object(${KITCHEN_ITEM_FIELDS}) ORDER BY line_number)
        FROM open_order_items item
        WHERE item.order_id = ticket.order_id AND item.round_number = ticket.round_number) AS items
     FROM (SELECT DISTINCT sent_at, order_id, round_number, membership_id FROM open_order_items
           WHERE location_id = $1 AND sent_at > $2 AND status <> 'served' AND voided_qty < qty
           ORDER BY sent_at DESC LIMIT $3) ticket
     JOIN open_orders open_order ON open_order.id = ticket.order_id
     JOIN memberships membership ON membership.id = ticket.membership_id
     JOIN users waiter ON waiter.id = membership.user_id
     ORDER BY ticket.sent_at, ticket.order_id, ticket.round_number`,
    [locationId, since, rowLimit]
  );
}
