import { prepareStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { BillNode } from "./bill_graph";

/** Selects the products `$2` and their components, following the bills that meet `condition`. */
function buildGraphQuery(condition: string): string {
  return `
    WITH RECURSIVE reachable (id) AS (
      SELECT unnest($2::uuid[])
      UNION
      SELECT component.component_id FROM reachable
      JOIN bill_components component ON component.product_id = reachable.id
      JOIN products parent ON parent.id = component.product_id
      WHERE component.business_id = $1 AND ${condition}
    )
    SELECT id, sku, name, type, category, icon, unit, price, tax_rate, tracks_inventory,
      reorder_level, barcode, preferred_supplier_id, photo_ids, cost, is_archived,
      (SELECT json_build_object('yieldQty', yield_qty::text, 'components', (
           SELECT json_agg(json_build_object('productId', component_id, 'qty', qty::text, 'unit', component.unit)
                           ORDER BY line_number)
           FROM bill_components component WHERE component.product_id = bill.product_id))
       FROM bills_of_materials bill JOIN products parent ON parent.id = bill.product_id
       WHERE bill.product_id = product.id AND ${condition}) AS bill
    FROM products product
    WHERE business_id = $1 AND id = ANY(ARRAY(SELECT id FROM reachable))`;
}

export function selectBillNodes(
  database: Database,
  businessId: string,
  productIds: string[]
): Promise<BillNode[]> {
  return queryRows(database, buildGraphQuery("true"), [businessId, productIds]);
}

// One statement locks products and ingredients in id order, so that sales cannot deadlock.
const LOCK_PRODUCTS_WITH_INGREDIENTS = prepareStatement(
  `${buildGraphQuery("NOT parent.tracks_inventory")} ORDER BY id FOR NO KEY UPDATE OF product`
);

/** Follows only the bills of made-to-order products. */
export function selectIngredientNodesForUpdate(
  transaction: Transaction,
  businessId: string,
  productIds: string[]
): Promise<BillNode[]> {
  return queryRows(transaction, LOCK_PRODUCTS_WITH_INGREDIENTS, [businessId, productIds]);
}
