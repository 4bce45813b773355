import type { Database, Transaction } from "../../db/query";
import { selectAllProducts, upsertProducts } from "./product_bulk_repository";
import type { ProductRecord } from "./product_schemas";
import { translateUnitViolation } from "./product_service";

/** The fields of a product that a file can carry. */
export type BulkProduct = Omit<
  ProductRecord,
  "icon" | "photoIds" | "preferredSupplierId" | "isArchived"
>;

/** Returns every product, archived ones included, oldest first. */
export function listAllProducts(
  database: Database,
  businessId: string
): Promise<(BulkProduct & { isArchived: boolean })[]> {
  return selectAllProducts(database, businessId);
}

/** Creates or updates by id. An existing product must be locked, and keeps its type, tracking and cost. */
export function saveProducts(
  transaction: Transaction,
  businessId: string,
  products: BulkProduct[],
  now: Date
): Promise<void> {
  return upsertProducts(transaction, businessId, products, now).catch(translateUnitViolation);
}
