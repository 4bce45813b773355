import { calculateResalePrice, type ResaleInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { runOperation } from "../documents/document_access";
import type { Listing } from "../marketplace/listing_schemas";
import { getVisibleListing } from "../marketplace/listing_service";
import { requireSeller } from "../marketplace/supplier_service";
import {
  createProductFromListing,
  findMatchedProduct,
  linkSupplierProducts,
  lockSupplierContact
} from "../orders/product_match_service";

function assertResellable({ business }: Member, listing: Listing, expectedPrice: string): void {
  if (!listing.allowsReselling)
    throw new ApiError("RESELLING_NOT_ALLOWED", `listingId ${listing.id} does not allow reselling`);
  if (listing.currency !== business.currency) {
    throw new ApiError(
      "CURRENCY_MISMATCH",
      `currency ${business.currency} is not the listing's currency ${listing.currency}`,
      { parameters: { currency: listing.currency, buyerCurrency: business.currency } }
    );
  }
  if (!new Big(listing.price).eq(expectedPrice)) {
    const detail = `price is ${listing.price}, not expectedListingPrice ${expectedPrice}`;
    throw new ApiError("RESALE_PRICE_CHANGED", detail);
  }
}

/** Adds a listing to the member's products with its seller as the supplier, once for each `input.id`. */
export function resellListing(
  context: ServerContext,
  member: Member,
  input: ResaleInput
): Promise<void> {
  assertPermission(member, "purchases.manage");
  return runOperation(context, member, async operation => {
    const { transaction } = operation;
    const { business, userId } = member;
    const { id, name, unitsPerPack, taxRate, reorderLevel } = input;
    const listing = await getVisibleListing(transaction, context, userId, input.listingId);
    await requireSeller(transaction, userId, listing.sellerId);
    // The supplier's lock also keeps two members from adding one listing at once.
    await lockSupplierContact(operation, listing.sellerId);
    const matchedProduct = await findMatchedProduct(transaction, business.id, listing.productId);
    if (matchedProduct?.id === id) return;
    if (matchedProduct) {
      const detail = `listingId ${listing.id} is matched to productId ${matchedProduct.id}`;
      const parameters = { name: matchedProduct.name };
      throw new ApiError("ALREADY_IN_CATALOGUE", detail, { parameters });
    }
    assertResellable(member, listing, input.expectedListingPrice);
    const pricing = calculateResalePrice(listing, business, input);
    const overrides = { ...pricing, id, name, taxRate, reorderLevel };
    await createProductFromListing(operation, listing, unitsPerPack, overrides);
    const match = { partnerProductId: listing.productId, productId: id, unitsPerPack };
    await linkSupplierProducts(operation, listing.sellerId, [match]);
  });
}

/** Returns the member's product for a listing, if it has one. */
export async function findListingProduct(
  context: ServerContext,
  { business, userId }: Member,
  listingId: string
): Promise<{ id: string; name: string } | null> {
  const listing = await getVisibleListing(context.pool, context, userId, listingId);
  return findMatchedProduct(context.pool, business.id, listing.productId);
}
