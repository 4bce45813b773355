import { queryRows, type Database } from "../../db/query";
import type { LowStockRow } from "./reorder_schemas";

export interface LowStockFilter {
  businessId: string;
  locationId: string;
  /** The member who reorders, and so must be able to see a supplier's listing. */
  userId: string;
  /** Purchase orders issued before this date no longer count as on their way. */
  orderedSince: string;
}

/**
 * Returns the products whose stock and open orders together are at or below the reorder level. The
 * supplier is the preferred one, or else the latest; pack and price are from its listing of the
 * product if it has one on Tradehall, and otherwise from the last purchase there.
 */
export function selectLowStockRows(
  database: Database,
  { businessId, locationId, userId, orderedSince }: LowStockFilter,
  rowLimit: number
): Promise<LowStockRow[]> {
  return queryRows(
    database,
    `WITH on_order AS (
       SELECT line.product_id, sum((line.qty - line.moved_qty) * line.units_per_pack) AS qty
       FROM documents document JOIN document_lines line ON line.document_id = document.id
       WHERE document.business_id = $1 AND side = 'purchases' AND kind = 'purchaseOrder'
         AND location_id = $2 AND status <> 'cancelled' AND NOT is_closed AND issue_date >= $3
       GROUP BY line.product_id
     )
     SELECT product.id AS product_id, product.name, product.icon, product.unit, product.reorder_level,
       coalesce(level.quantity, 0) AS stock_qty, trim_scale(coalesce(on_order.qty, 0)) AS on_order_qty,
       coalesce(listed.units_per_pack, latest.units_per_pack, 1) AS units_per_pack,
       coalesce(listed.unit_price, latest.unit_price, product.cost) AS unit_price,
       coalesce(listed.tax_rate, latest.tax_rate, product.tax_rate) AS tax_rate,
       coalesce(listed.min_qty, 1) AS min_pack_count,
       supplier.id AS supplier_id, supplier.name AS supplier_name
     FROM products product
     LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = $2
     LEFT JOIN on_order ON on_order.product_id = product.id
     LEFT JOIN LATERAL (
       SELECT contact_id, units_per_pack, unit_price, tax_rate
       FROM document_lines line JOIN documents document ON document.id = line.document_id
       WHERE line.product_id = product.id AND kind IN ('purchaseOrder', 'bill')
         AND status NOT IN ('draft', 'cancelled')
         AND contact_id = coalesce(product.preferred_supplier_id, contact_id)
       ORDER BY issued_at DESC, kind = 'bill' DESC LIMIT 1
     ) latest ON true
     LEFT JOIN contacts supplier
       ON supplier.id = coalesce(product.preferred_supplier_id, latest.contact_id) AND NOT supplier.is_archived
     LEFT JOIN LATERAL (
       SELECT match.units_per_pack, listing.min_qty, tax.rate AS tax_rate,
         CASE WHEN seller.prices_include_tax THEN round(listing.price / (1 + tax.rate), 6)
           ELSE listing.price END AS unit_price
       FROM product_matches match
       JOIN visible_listings($5) listing ON listing.product_id = match.partner_product_id
       JOIN products offered ON offered.id = listing.product_id
       JOIN businesses seller ON seller.id = listing.business_id
       CROSS JOIN LATERAL (SELECT CASE WHEN seller.is_tax_registered THEN offered.tax_rate ELSE 0 END AS rate) tax
       WHERE match.product_id = product.id AND seller.id = supplier.linked_business_id
         AND seller.currency = (SELECT currency FROM businesses WHERE id = $1)
       ORDER BY match.units_per_pack IS DISTINCT FROM latest.units_per_pack, listing.sequence LIMIT 1
     ) listed ON true
     WHERE product.business_id = $1 AND product.tracks_inventory AND NOT product.is_archived
       AND coalesce(level.quantity, 0) + coalesce(on_order.qty, 0) <= product.reorder_level
     ORDER BY lower(supplier.name), supplier.id, lower(product.name)
     LIMIT $4`,
    [businessId, locationId, orderedSince, rowLimit, userId]
  );
}
