import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type { ProductRecord } from "../products/product_schemas";
import type { RegisterCatalogQuery, RegisterProduct } from "./catalog_schemas";

const PRODUCT_COLUMNS = `
  product.id, product.sku, product.name, product.type, product.category, product.icon, product.unit,
  product.price, product.tax_rate, product.tracks_inventory, product.reorder_level`;

export function selectProduct(
  database: Database,
  businessId: string,
  productId: string
): Promise<ProductRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PRODUCT_COLUMNS}, product.cost FROM products product
     WHERE product.business_id = $1 AND product.id = $2`,
    [businessId, productId]
  );
}

export function selectProductPage(
  database: Database,
  businessId: string,
  search: string,
  afterKey: [name: string, id: string] | null,
  rowLimit: number
): Promise<ProductRecord[]> {
  return queryRows(
    database,
    `SELECT ${PRODUCT_COLUMNS}, product.cost FROM products product
     WHERE product.business_id = $1
       AND ($2::text IS NULL OR product.name || ' ' || product.sku ILIKE $2)
       AND ($3::text IS NULL OR (lower(product.name), product.id) > (lower($3), $4))
     ORDER BY lower(product.name), product.id
     LIMIT $5`,
    [businessId, search ? toContainsPattern(search) : null, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

/** Every transaction that is still running, or starts later, has an id at or above the result. */
export async function selectOldestRunningTransactionId(database: Database): Promise<string> {
  const row = await queryRow<{ transactionId: string }>(
    database,
    "SELECT pg_snapshot_xmin(pg_current_snapshot())::text AS transaction_id"
  );
  return row.transactionId;
}

export function selectChangedRegisterProducts(
  database: Database,
  businessId: string,
  query: RegisterCatalogQuery,
  afterId: string | null,
  rowLimit: number
): Promise<RegisterProduct[]> {
  return queryRows(
    database,
    `SELECT ${PRODUCT_COLUMNS}, coalesce(level.quantity, 0) AS stock_level
     FROM products product
     LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = $2
     WHERE product.business_id = $1
       AND ($3 = '0'::xid8 OR product.id = ANY(ARRAY(
         SELECT id FROM products WHERE business_id = $1 AND change_xid >= $3
         UNION
         SELECT product_id FROM stock_levels WHERE location_id = $2 AND change_xid >= $3)))
       AND ($4::uuid IS NULL OR product.id > $4)
     ORDER BY product.id
     LIMIT $5`,
    [businessId, query.locationId, query.since, afterId, rowLimit]
  );
}
