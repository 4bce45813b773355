import { normalizeBarcode, type ProductInput } from "@tradehall/shared";
import {
  executeStatement,
  prepareStatement,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { NewProductRecord, ProductRecord } from "./product_schemas";

export const SKU_CONSTRAINT = "products_sku_key";
export const BARCODE_CONSTRAINT = "products_barcode_key";
export const SUPPLIER_CONSTRAINT = "products_preferred_supplier_fkey";
export const UNIT_CONSTRAINTS = ["bills_of_materials_unit_fkey", "bill_components_unit_fkey"];

function toFieldValues(product: ProductInput): unknown[] {
  return [
    product.sku,
    product.name,
    product.type,
    product.category,
    product.icon,
    product.unit,
    product.price,
    product.taxRate,
    product.tracksInventory,
    product.reorderLevel,
    product.barcode,
    product.barcode && normalizeBarcode(product.barcode),
    product.preferredSupplierId,
    product.photoIds
  ];
}

/** Returns false if a product with `product.id` exists. */
export async function insertProduct(
  transaction: Transaction,
  businessId: string,
  product: NewProductRecord,
  createdAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO products (business_id, id, sku, name, type, category, icon, unit, price, tax_rate,
       tracks_inventory, reorder_level, barcode, barcode_key, preferred_supplier_id, photo_ids,
       cost, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     ON CONFLICT (id) DO NOTHING`,
    [businessId, product.id, ...toFieldValues(product), product.cost, createdAt]
  );
  return insertedCount === 1;
}

export async function updateProductFields(
  transaction: Transaction,
  businessId: string,
  productId: string,
  product: ProductInput
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE products
     SET sku = $3, name = $4, type = $5, category = $6, icon = $7, unit = $8, price = $9,
       tax_rate = $10, tracks_inventory = $11, reorder_level = $12, barcode = $13,
       barcode_key = $14, preferred_supplier_id = $15, photo_ids = $16
     WHERE business_id = $1 AND id = $2`,
    [businessId, productId, ...toFieldValues(product)]
  );
}

export async function updateProductArchived(
  transaction: Transaction,
  productId: string,
  isArchived: boolean
): Promise<void> {
  await executeStatement(transaction, "UPDATE products SET is_archived = $2 WHERE id = $1", [
    productId,
    isArchived
  ]);
}

const SELECT_PRODUCTS = `
  SELECT id, sku, name, type, category, icon, unit, price, tax_rate, tracks_inventory,
    reorder_level, barcode, preferred_supplier_id, photo_ids, cost, is_archived
  FROM products WHERE business_id = $1 AND id = ANY($2)`;

export function selectProducts(
  database: Database,
  businessId: string,
  productIds: string[]
): Promise<ProductRecord[]> {
  return queryRows(database, SELECT_PRODUCTS, [businessId, productIds]);
}

// Rows are locked in id order so that concurrent transactions cannot deadlock.
const LOCK_PRODUCTS = prepareStatement(`${SELECT_PRODUCTS} ORDER BY id FOR NO KEY UPDATE`);

export function selectProductsForUpdate(
  transaction: Transaction,
  businessId: string,
  productIds: string[]
): Promise<ProductRecord[]> {
  return queryRows(transaction, LOCK_PRODUCTS, [businessId, productIds]);
}

export async function updateProductCosts(
  transaction: Transaction,
  costs: { id: string; cost: string }[]
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE products SET cost = input.cost
     FROM unnest($1::uuid[], $2::numeric[]) AS input (id, cost)
     WHERE products.id = input.id`,
    toColumns(costs, ["id", "cost"])
  );
}

export async function updateMissingSupplier(
  transaction: Transaction,
  productId: string,
  contactId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE products SET preferred_supplier_id = $2 WHERE id = $1 AND preferred_supplier_id IS NULL",
    [productId, contactId]
  );
}
