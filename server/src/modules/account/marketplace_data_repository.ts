import type { UserDataRule } from "./user_data_rule";

const IS_PERSONAL_ORDER = "buyer_user_id = $1 AND buyer_business_id IS NULL";

/** An order is the seller's record too, and stays. A purge clears a person's address and notes. */
export const MARKETPLACE_DATA_RULES: UserDataRule[] = [
  { reference: "listings.publisher_user_id", purgeStatement: null, export: null },
  { reference: "trade_documents.recipient_user_id", purgeStatement: null, export: null },
  {
    reference: "market_orders.buyer_user_id",
    purgeStatement: `
      WITH cleared AS (
        UPDATE market_orders SET address = '', note = '' WHERE ${IS_PERSONAL_ORDER} RETURNING id
      )
      UPDATE market_order_events SET note = '' WHERE party = 'buyer' AND order_id IN (SELECT id FROM cleared)`,
    export: {
      name: "orders",
      query: `
        SELECT number, (SELECT name FROM businesses WHERE id = seller_business_id) AS seller_name, status,
          address, note, currency, total, created_at,
          (SELECT json_agg(json_build_object('description', description, 'qty', qty::text,
             'unitPrice', unit_price::text) ORDER BY line_number)
           FROM market_order_lines WHERE order_id = id) AS lines
        FROM market_orders WHERE ${IS_PERSONAL_ORDER}`
    }
  },
  {
    reference: "ratings.user_id",
    purgeStatement: "DELETE FROM ratings WHERE user_id = $1 AND buyer_business_id IS NULL",
    export: {
      name: "ratings",
      query: `
        SELECT (SELECT name FROM businesses WHERE id = business_id) AS seller_name, stars, comment, created_at
        FROM ratings WHERE user_id = $1`
    }
  }
];
