import { normalizeBarcode } from "@tradehall/shared";
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type { ProductRecord } from "../products/product_schemas";
import type { ProductListQuery, RegisterProduct } from "./catalog_schemas";

const PRODUCT_COLUMNS = `
  product.id, product.sku, product.name, product.type, product.category, product.icon, product.unit,
  product.price, product.tax_rate, product.tracks_inventory, product.reorder_level,
  product.barcode, product.is_archived`;

const SELECT_PRODUCTS = `
  SELECT ${PRODUCT_COLUMNS}, product.cost, product.photo_ids, product.preferred_supplier_id,
    (SELECT name FROM contacts WHERE id = product.preferred_supplier_id) AS preferred_supplier_name,
    (SELECT json_object_agg(location_id, quantity::text) FROM stock_levels WHERE product_id = product.id)
      AS levels_by_location_id
  FROM products product`;

export interface ProductRow extends ProductRecord {
  preferredSupplierName: string | null;
  levelsByLocationId: Record<string, string> | null;
}

export interface RegisterProductRow extends Omit<RegisterProduct, "thumbnailUrl"> {
  photoId: string | null;
}

export function selectProduct(
  database: Database,
  businessId: string,
  productId: string
): Promise<ProductRow | null> {
  return queryOptionalRow(
    database,
    `${SELECT_PRODUCTS} WHERE product.business_id = $1 AND product.id = $2`,
    [businessId, productId]
  );
}

export function selectProductPage(
  database: Database,
  businessId: string,
  { search, status }: ProductListQuery,
  lowStockLocationIds: string[],
  afterKey: [name: string, id: string] | null,
  rowLimit: number
): Promise<ProductRow[]> {
  return queryRows(
    database,
    `${SELECT_PRODUCTS}
     WHERE product.business_id = $1 AND product.is_archived = ($2 = 'archived')
       AND ($3::text IS NULL OR product.name || ' ' || product.sku ILIKE $3 OR product.barcode_key = $4)
       AND ($2 <> 'lowStock' OR product.reorder_level >= ANY(
         SELECT coalesce(level.quantity, 0) FROM unnest($5::uuid[]) AS location (id)
         LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = location.id))
       AND ($6::text IS NULL OR (lower(product.name), product.id) > (lower($6), $7))
     ORDER BY lower(product.name), product.id
     LIMIT $8`,
    [
      businessId,
      status,
      search ? toContainsPattern(search) : null,
      normalizeBarcode(search),
      lowStockLocationIds,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

export interface SyncPosition {
  /** Changes when the database restarts or is restored, after which transaction ids can repeat. */
  epoch: string;
  /** Every transaction that is still running, or starts later, has an id at or above this one. */
  transactionId: string;
}

export function selectSyncPosition(database: Database): Promise<SyncPosition> {
  return queryRow(
    database,
    `SELECT oid || '-' || extract(epoch FROM pg_postmaster_start_time())::bigint AS epoch,
       pg_snapshot_xmin(pg_current_snapshot())::text AS transaction_id
     FROM pg_database WHERE datname = current_database()`
  );
}

// Rows restored from another cluster's dump can carry ids that this cluster has not reached.
const IS_CHANGED = "change_xid >= $3 AND change_xid < pg_snapshot_xmax(pg_current_snapshot())";

/** A null `sinceTransactionId` selects every product. */
export function selectChangedRegisterProducts(
  database: Database,
  businessId: string,
  { locationId, sinceTransactionId }: { locationId: string; sinceTransactionId: string | null },
  afterId: string | null,
  rowLimit: number
): Promise<RegisterProductRow[]> {
  return queryRows(
    database,
    `SELECT ${PRODUCT_COLUMNS}, product.photo_ids[1] AS photo_id,
       coalesce(level.quantity, 0) AS stock_level
     FROM products product
     LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = $2
     WHERE product.business_id = $1
       AND ($3::xid8 IS NULL OR product.id = ANY(ARRAY(
         SELECT id FROM products WHERE business_id = $1 AND ${IS_CHANGED}
         UNION
         SELECT product_id FROM stock_levels WHERE location_id = $2 AND ${IS_CHANGED})))
       AND ($4::uuid IS NULL OR product.id > $4)
     ORDER BY product.id
     LIMIT $5`,
    [businessId, locationId, sinceTransactionId, afterId, rowLimit]
  );
}
