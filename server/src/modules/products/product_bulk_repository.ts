import { normalizeBarcode } from "@tradehall/shared";
import {
  executeStatement,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { BulkProduct } from "./product_bulk_service";

export function selectAllProducts(
  database: Database,
  businessId: string
): Promise<(BulkProduct & { isArchived: boolean })[]> {
  return queryRows(
    database,
    `SELECT id, sku, barcode, name, type, category, unit, price, tax_rate, cost, tracks_inventory,
       reorder_level, is_archived
     FROM products WHERE business_id = $1
     ORDER BY created_at, id`,
    [businessId]
  );
}

export async function upsertProducts(
  transaction: Transaction,
  businessId: string,
  products: BulkProduct[],
  createdAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO products (business_id, created_at, icon, id, sku, barcode, name, type, category, unit,
       price, tax_rate, cost, tracks_inventory, reorder_level, barcode_key)
     SELECT $1, $2, 'box', * FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[],
       $8::text[], $9::text[], $10::numeric[], $11::numeric[], $12::numeric[], $13::boolean[],
       $14::numeric[], $15::text[])
     ON CONFLICT (business_id, id) DO UPDATE
       SET sku = excluded.sku, barcode = excluded.barcode, barcode_key = excluded.barcode_key,
         name = excluded.name, category = excluded.category, unit = excluded.unit, price = excluded.price,
         tax_rate = excluded.tax_rate, reorder_level = excluded.reorder_level`,
    [
      businessId,
      createdAt,
      ...toColumns(products, [
        "id",
        "sku",
        "barcode",
        "name",
        "type",
        "category",
        "unit",
        "price",
        "taxRate",
        "cost",
        "tracksInventory",
        "reorderLevel"
      ]),
      products.map(product => product.barcode && normalizeBarcode(product.barcode))
    ]
  );
}
