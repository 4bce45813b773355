import { randomUUID } from "node:crypto";
import { toAmountString } from "@tradehall/shared";
import Big from "big.js";
import { assertPermission } from "../businesses/access_service";
import { findOrCreateLinkedContact } from "../contacts/linked_contact_service";
import { lockContactAccount, type Operation } from "../documents/document_access";
import type { Listing } from "../marketplace/listing_schemas";
import { createProduct, lockProducts, setDefaultSupplier } from "../products/product_service";
import { upsertProductMatch, type NewProductMatch } from "./product_match_repository";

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

/** Adds a listing to the member's products, priced at what a unit costs. Returns the product's id. */
export async function createProductFromListing(
  { transaction, member, now }: Operation,
  listing: Listing,
  unitsPerPack: string
): Promise<string> {
  assertPermission(member, "products.manage");
  const { business } = member;
  const taxFactor = new Big(listing.taxRate).plus(1);
  const netPrice = new Big(listing.price).div(listing.pricesIncludeTax ? taxFactor : 1);
  const includesTax = business.pricesIncludeTax || !business.isTaxRegistered;
  const unitPrice = netPrice.times(includesTax ? taxFactor : 1).div(unitsPerPack);
  const product = {
    id: randomUUID(),
    name: listing.title,
    type: listing.type,
    icon: listing.icon,
    unit: listing.unit,
    taxRate: listing.taxRate,
    price: toAmountString(unitPrice, business.currency),
    cost: "0",
    sku: "",
    barcode: null,
    category: "",
    tracksInventory: true,
    reorderLevel: null,
    preferredSupplierId: null,
    photoIds: []
  };
  await createProduct(transaction, member, product, now);
  return product.id;
}
