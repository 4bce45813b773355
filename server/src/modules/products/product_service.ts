import type { ProductInput } from "@tradehall/shared";
import Big from "big.js";
import { isConstraintViolation, type Database, type Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import { createUnknownContactError } from "../contacts/contact_service";
import { setAttachedImages } from "../uploads/media_service";
import {
  BARCODE_CONSTRAINT,
  insertProduct,
  selectProducts,
  selectProductsForUpdate,
  SKU_CONSTRAINT,
  SUPPLIER_CONSTRAINT,
  UNIT_CONSTRAINTS,
  updateMissingSupplier,
  updateProductArchived,
  updateProductCosts,
  updateProductFields
} from "./product_repository";
import type { NewProductRecord, ProductRecord } from "./product_schemas";

/** Products that the current transaction has locked. A product's lock also guards its stock. */
export interface LockedProducts {
  /** Throws PRODUCT_UNKNOWN if the business has no such product. */
  getProduct(productId: string): ProductRecord;
}

/** Returns a function that finds one of `products` by id, or throws PRODUCT_UNKNOWN. */
export function createProductLookup<Product extends ProductRecord>(
  businessId: string,
  products: Product[]
): (productId: string) => Product {
  const productsById = new Map(products.map(product => [product.id, product]));
  return productId => {
    const product = productsById.get(productId);
    if (product) return product;
    throw new ApiError(
      "PRODUCT_UNKNOWN",
      `productId ${productId} does not exist in businessId ${businessId}`
    );
  };
}

/** Reads without locking, and returns a lookup by id. */
export async function loadProducts(
  database: Database,
  businessId: string,
  productIds: string[]
): Promise<(productId: string) => ProductRecord> {
  return createProductLookup(businessId, await selectProducts(database, businessId, productIds));
}

export async function lockProducts(
  transaction: Transaction,
  businessId: string,
  productIds: string[]
): Promise<LockedProducts> {
  const products = await selectProductsForUpdate(transaction, businessId, productIds);
  return { getProduct: createProductLookup(businessId, products) };
}

export function generateSku(productId: string): string {
  return productId.slice(-8).toUpperCase();
}

function normalizeProduct(member: Member, productId: string, input: ProductInput): ProductInput {
  const tracksInventory = input.type === "good" && input.tracksInventory;
  return {
    ...input,
    sku: input.sku || generateSku(productId),
    barcode: input.barcode || null,
    photoIds: [...new Set(input.photoIds)],
    taxRate: member.business.isTaxRegistered ? input.taxRate : "0",
    tracksInventory,
    reorderLevel: tracksInventory ? input.reorderLevel : null
  };
}

export function translateUnitViolation(error: unknown): never {
  if (UNIT_CONSTRAINTS.some(name => isConstraintViolation(error, name))) {
    throw new ApiError("PRODUCT_UNIT_IN_USE", "unit cannot change while a bill names the product", {
      field: "unit"
    });
  }
  throw error;
}

function translateConstraintViolation(error: unknown, product: ProductInput): never {
  if (isConstraintViolation(error, SKU_CONSTRAINT)) {
    throw new ApiError("DUPLICATE_SKU", `sku ${product.sku} belongs to another product`, {
      field: "sku"
    });
  }
  if (isConstraintViolation(error, BARCODE_CONSTRAINT)) {
    throw new ApiError(
      "DUPLICATE_BARCODE",
      `barcode ${product.barcode} belongs to another product`,
      { field: "barcode" }
    );
  }
  if (isConstraintViolation(error, SUPPLIER_CONSTRAINT)) {
    throw createUnknownContactError(product.preferredSupplierId, "preferredSupplierId");
  }
  return translateUnitViolation(error);
}

function attachPhotos(
  transaction: Transaction,
  member: Member,
  productId: string,
  photoIds: string[]
): Promise<void> {
  return setAttachedImages(
    transaction,
    { kind: "product", id: productId },
    photoIds,
    member.userId
  );
}

/** Returns false if `input.id` is already claimed, which makes a retry safe. */
export async function createProduct(
  transaction: Transaction,
  member: Member,
  input: NewProductRecord,
  now: Date
): Promise<boolean> {
  // Without the lock, a concurrent retry could hit the SKU constraint before the id constraint.
  await acquireTransactionLock(transaction, `product:${input.id}`);
  const product = { ...input, ...normalizeProduct(member, input.id, input) };
  const isCreated = await insertProduct(transaction, member.business.id, product, now).catch(
    error => translateConstraintViolation(error, product)
  );
  if (isCreated && product.photoIds.length > 0) {
    await attachPhotos(transaction, member, product.id, product.photoIds);
  }
  return isCreated;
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
    translateConstraintViolation(error, product)
  );
  await attachPhotos(transaction, member, current.id, product.photoIds);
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

/** `current` must be locked. An archived product keeps its stock and history. */
export async function changeProductArchived(
  transaction: Transaction,
  member: Member,
  current: ProductRecord,
  isArchived: boolean,
  now: Date
): Promise<void> {
  if (current.isArchived === isArchived) return;
  await updateProductArchived(transaction, current.id, isArchived);
  if (!isArchived) return;
  await recordActivity(transaction, member, {
    kind: "productArchived",
    subjectId: current.id,
    parameters: { name: current.name },
    occurredAt: now
  });
}

/** The products must be locked. */
export async function setProductCosts(
  transaction: Transaction,
  costs: { id: string; cost: string }[]
): Promise<void> {
  if (costs.length > 0) await updateProductCosts(transaction, costs);
}

/** Makes `contactId` the preferred supplier of a locked product that has none. */
export function setDefaultSupplier(
  transaction: Transaction,
  productId: string,
  contactId: string
): Promise<void> {
  return updateMissingSupplier(transaction, productId, contactId);
}
