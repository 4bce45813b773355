import { randomUUID } from "node:crypto";
import { calculateResalePrice, type ProductInput } from "@tradehall/shared";
import type { Database } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { assertPermission } from "../businesses/access_service";
import { findOrCreateLinkedContact } from "../contacts/linked_contact_service";
import { lockContactAccount, type Operation } from "../documents/document_access";
import type { Listing } from "../marketplace/listing_schemas";
import { createProduct, lockProducts, setDefaultSupplier } from "../products/product_service";
import type { ProductMatch } from "./order_schemas";
import {
  selectProductMatches,
  upsertProductMatch,
  type NewProductMatch
} from "./product_match_repository";

/** Returns the id of the member's contact for a supplier on Tradehall, with its account locked. */
export async function lockSupplierContact(
  { transaction, member, now }: Operation,
  supplierId: string
): Promise<string> {
  const party = { businessId: supplierId };
  const businessId = member.business.id;
  const { id } = await findOrCreateLinkedContact(transaction, businessId, party, "supplier", now);
  await lockContactAccount(transaction, id);
  return id;
}

/**
 * Remembers the member's products for a supplier's, and makes the supplier the preferred one of
 * those that have none, so that low stock reorders from it.
 */
export async function linkSupplierProducts(
  operation: Operation,
  supplierId: string,
  matches: NewProductMatch[]
): Promise<void> {
  const { transaction, member } = operation;
  const contactId = await lockSupplierContact(operation, supplierId);
  const productIds = matches.flatMap(match => match.productId ?? []);
  const products = await lockProducts(transaction, member.business.id, productIds);
  for (const productId of productIds)
    await setDefaultSupplier(transaction, products.getProduct(productId).id, contactId);
  for (const match of matches) await upsertProductMatch(transaction, member.business.id, match);
}

/** Returns the business's own product for a trading partner's, unless it is archived. */
export async function findMatchedProduct(
  database: Database,
  businessId: string,
  partnerProductId: string
): Promise<ProductMatch["product"]> {
  const [match] = await selectProductMatches(database, businessId, [partnerProductId]);
  return match?.product ?? null;
}

/** Adds a listing to the member's products, by default priced at a unit's cost. Returns its id. */
export async function createProductFromListing(
  { transaction, member, now }: Operation,
  listing: Listing,
  unitsPerPack: string,
  overrides: Partial<ProductInput & { id: string; cost: string }> = {}
): Promise<string> {
  assertPermission(member, "products.manage");
  const { business } = member;
  const terms = { unitsPerPack, markupPct: "0", taxRate: listing.taxRate };
  const product = {
    id: randomUUID(),
    name: listing.title,
    type: listing.type,
    icon: listing.icon,
    unit: listing.unit,
    taxRate: listing.taxRate,
    price: calculateResalePrice(listing, business, terms).price,
    cost: "0",
    sku: "",
    barcode: null,
    category: "",
    tracksInventory: true,
    reorderLevel: null,
    preferredSupplierId: null,
    photoIds: [],
    ...overrides
  };
  if (!(await createProduct(transaction, member, product, now)))
    throw new ApiError("ID_CONFLICT", `id ${product.id} belongs to another product`);
  return product.id;
}
