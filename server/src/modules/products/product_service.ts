import type { ProductInput } from "@tradehall/shared";
import Big from "big.js";
import { isConstraintViolation, type Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import {
  insertProduct,
  selectProductsForUpdate,
  SKU_CONSTRAINT,
  updateProductCosts,
  updateProductFields
} from "./product_repository";
import type { ProductRecord } from "./product_schemas";

/** Products that the current transaction has locked. A product's lock also guards its stock. */
export interface LockedProducts {
  /** Throws PRODUCT_UNKNOWN if the business has no such product. */
  getProduct(productId: string): ProductRecord;
}

export async function lockProducts(
  transaction: Transaction,
  businessId: string,
  productIds: string[]
): Promise<LockedProducts> {
  const products = await selectProductsForUpdate(transaction, businessId, productIds);
  const productsById = new Map(products.map(product => [product.id, product]));
  return {
    getProduct(productId) {
      const product = productsById.get(productId);
      if (product) return product;
      throw new ApiError(
        "PRODUCT_UNKNOWN",
        `productId ${productId} does not exist in businessId ${businessId}`
      );
    }
  };
}

function normalizeProduct(member: Member, productId: string, input: ProductInput): ProductInput {
  const tracksInventory = input.type === "good" && input.tracksInventory;
  return {
    ...input,
    sku: input.sku || productId.slice(-8).toUpperCase(),
    taxRate: member.business.isTaxRegistered ? input.taxRate : "0",
    tracksInventory,
    reorderLevel: tracksInventory ? input.reorderLevel : null
  };
}

function translateSkuConflict(error: unknown, sku: string): never {
  if (!isConstraintViolation(error, SKU_CONSTRAINT)) throw error;
  throw new ApiError("DUPLICATE_SKU", `sku ${sku} belongs to another product`, { field: "sku" });
}

/** Returns false if `input.id` is already claimed, which makes a retry safe. */
export async function createProduct(
  transaction: Transaction,
  member: Member,
  input: ProductRecord,
  now: Date
): Promise<boolean> {
  // Without the lock, a concurrent retry could hit the SKU constraint before the id constraint.
  await acquireTransactionLock(transaction, `product:${input.id}`);
  const product = { ...input, ...normalizeProduct(member, input.id, input) };
  return insertProduct(transaction, member.business.id, product, now).catch(error =>
    translateSkuConflict(error, product.sku)
  );
}

/** `current` must be locked. Returns the product as stored. */
export async function updateProduct(
  transaction: Transaction,
  member: Member,
  current: ProductRecord,
  input: ProductInput,
  now: Date
): Promise<ProductInput> {
  const product = normalizeProduct(member, current.id, input);
  await updateProductFields(transaction, member.business.id, current.id, product).catch(error =>
    translateSkuConflict(error, product.sku)
  );
  if (!new Big(current.price).eq(product.price)) {
    await recordActivity(transaction, member, {
      kind: "priceChanged",
      subjectId: current.id,
      parameters: { name: product.name, oldAmount: current.price, newAmount: product.price },
      occurredAt: now
    });
  }
  return product;
}

/** The products must be locked. */
export async function setProductCosts(
  transaction: Transaction,
  costs: { id: string; cost: string }[]
): Promise<void> {
  if (costs.length > 0) await updateProductCosts(transaction, costs);
}
