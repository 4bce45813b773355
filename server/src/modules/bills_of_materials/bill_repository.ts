import type { BillOfMaterialsInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toColumns,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import type { BillListQuery } from "./bill_schemas";

export function selectBill(
  database: Database,
  businessId: string,
  productId: string
): Promise<{ note: string } | null> {
  return queryOptionalRow(
    database,
    "SELECT note FROM bills_of_materials WHERE business_id = $1 AND product_id = $2",
    [businessId, productId]
  );
}

export function selectBillPage(
  database: Database,
  businessId: string,
  { search, kind }: BillListQuery,
  afterKey: [name: string, id: string] | null,
  rowLimit: number
): Promise<{ id: string; name: string }[]> {
  return queryRows(
    database,
    `SELECT product.id, product.name
     FROM products product JOIN bills_of_materials bill ON bill.product_id = product.id
     WHERE product.business_id = $1 AND bill.business_id = $1 AND NOT product.is_archived
       AND ($2::text IS NULL OR product.name || ' ' || product.sku ILIKE $2)
       AND ($3 = 'all' OR product.tracks_inventory = ($3 = 'stocked'))
       AND ($4::text IS NULL OR (lower(product.name), product.id) > (lower($4), $5))
     ORDER BY lower(product.name), product.id
     LIMIT $6`,
    [
      businessId,
      search ? toContainsPattern(search) : null,
      kind,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

/** Returns the product and every product that contains it, at any depth. */
export async function selectAncestorIds(database: Database, productId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `WITH RECURSIVE ancestor (id) AS (
       SELECT $1::uuid
       UNION
       SELECT product_id FROM bill_components JOIN ancestor ON ancestor.id = component_id
     )
     SELECT id FROM ancestor`,
    [productId]
  );
  return rows.map(row => row.id);
}

export async function deleteBill(
  transaction: Transaction,
  businessId: string,
  productId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM bills_of_materials WHERE business_id = $1 AND product_id = $2",
    [businessId, productId]
  );
}

export async function insertBill(
  transaction: Transaction,
  businessId: string,
  productId: string,
  { yieldQty, note, components }: BillOfMaterialsInput
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH bill AS (
       INSERT INTO bills_of_materials (business_id, product_id, yield_qty, note, stock_unit)
       SELECT $1, $2, $3, $4, unit FROM products WHERE id = $2
     )
     INSERT INTO bill_components (business_id, product_id, component_id, qty, unit, line_number, stock_unit)
     SELECT $1, $2, line.*, products.unit
     FROM unnest($5::uuid[], $6::numeric[], $7::text[]) WITH ORDINALITY AS line (id, qty, unit, line_number)
     JOIN products USING (id)`,
    [businessId, productId, yieldQty, note, ...toColumns(components, ["productId", "qty", "unit"])]
  );
}
