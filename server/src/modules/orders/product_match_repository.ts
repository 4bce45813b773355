import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { ProductMatch } from "./order_schemas";

export interface NewProductMatch {
  partnerProductId: string;
  productId: string | null;
  unitsPerPack: string;
}

export async function upsertProductMatch(
  transaction: Transaction,
  businessId: string,
  match: NewProductMatch
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO product_matches (business_id, partner_product_id, product_id, units_per_pack)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (business_id, partner_product_id) DO UPDATE SET product_id = $3, units_per_pack = $4`,
    [businessId, match.partnerProductId, match.productId, match.unitsPerPack]
  );
}

/**
 * Returns the business's products for `partnerProductIds`. For each one its own match comes first,
 * then those that the partner made in the other direction.
 */
export function selectProductMatches(
  database: Database,
  businessId: string,
  partnerProductIds: string[]
): Promise<(ProductMatch & { partnerProductId: string })[]> {
  return queryRows(
    database,
    `SELECT partner_product_id, units_per_pack,
       CASE WHEN product.id IS NOT NULL THEN json_build_object('id', product.id, 'name', product.name) END AS product
     FROM (
       SELECT partner_product_id, product_id, units_per_pack, true AS is_own
       FROM product_matches WHERE business_id = $1 AND partner_product_id = ANY($2)
       UNION ALL
       SELECT product_id, partner_product_id, units_per_pack, false FROM product_matches WHERE product_id = ANY($2)
     ) match
     LEFT JOIN products product ON product.id = match.product_id
     WHERE match.product_id IS NULL OR product.business_id = $1 AND NOT product.is_archived
     ORDER BY is_own DESC, product.id`,
    [businessId, partnerProductIds]
  );
}
