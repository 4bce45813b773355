import {
  calculateLineTotals,
  sumTotals,
  type CartInput,
  type CheckoutInput,
  type PricingLine,
  type Totals
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { assertPermission, getActiveMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { Operation } from "../documents/document_access";
import type { Listing, SupplierRecord } from "../marketplace/listing_schemas";
import { listVisibleListings } from "../marketplace/listing_service";
import { listCollectionPoints, requireSeller } from "../marketplace/supplier_service";
import { createOrder, isOrderPlaced } from "./order_creation_service";
import type { CartPreview, NewOrderLine, ProductMatch } from "./order_schemas";
import { selectProductMatches, type NewProductMatch } from "./product_match_repository";
import { createProductFromListing, linkSupplierProducts } from "./product_match_service";

type PricedLine = PricingLine & Totals & { listing: Listing; match: ProductMatch | null };

interface PricedCart extends Totals {
  seller: SupplierRecord;
  member: Member | null;
  lines: PricedLine[];
  unavailableListingIds: string[];
}

/** Prices the cart from the seller's listings as they are now. */
async function priceCart(
  database: Database,
  context: ServerContext,
  userId: string,
  cart: CartInput
): Promise<PricedCart> {
  const listingIds = cart.lines.map(line => line.listingId);
  if (new Set(listingIds).size < listingIds.length)
    throw new ApiError("VALIDATION_FAILED", "lines repeat a listingId", { field: "lines" });
  const seller = await requireSeller(database, userId, cart.sellerId);
  const member = cart.buyerBusinessId
    ? await getActiveMember(database, cart.buyerBusinessId, userId)
    : null;
  if (member) assertPermission(member, "purchases.manage");
  const listings = await listVisibleListings(database, context, userId, listingIds);
  const productIds = listings.map(listing => listing.productId);
  const matches = member
    ? await selectProductMatches(database, member.business.id, productIds)
    : [];

  const lines = cart.lines.flatMap(({ listingId, qty }) => {
    const listing = listings.find(({ id, sellerId }) => id === listingId && sellerId === seller.id);
    if (!listing) return [];
    const line = { qty, unitPrice: listing.price, taxRate: listing.taxRate, discountPct: "0" };
    const match = matches.find(({ partnerProductId }) => partnerProductId === listing.productId);
    return { ...line, ...calculateLineTotals(line, seller), listing, match: match ?? null };
  });
  const unavailableListingIds = listingIds.filter(
    id => !lines.some(line => line.listing.id === id)
  );
  return { ...sumTotals(lines, seller.currency), seller, member, lines, unavailableListingIds };
}

export async function previewCart(
  context: ServerContext,
  userId: string,
  cart: CartInput
): Promise<CartPreview> {
  const { seller, ...pricedCart } = await priceCart(context.pool, context, userId, cart);
  return {
    ...pricedCart,
    currency: seller.currency,
    pricesIncludeTax: seller.pricesIncludeTax,
    collectionPoints: await listCollectionPoints(context.pool, seller.id)
  };
}

function assertOrderable(cart: PricedCart, expectedTotal: string): void {
  if (cart.unavailableListingIds.length > 0) {
    const detail = `listingIds ${cart.unavailableListingIds.join(", ")} are not listed by the seller`;
    throw new ApiError("LISTING_UNAVAILABLE", detail);
  }
  for (const { listing, qty } of cart.lines) {
    if (new Big(qty).gte(listing.minQty)) continue;
    throw new ApiError(
      "BELOW_MINIMUM_QUANTITY",
      `qty ${qty} is below minQty ${listing.minQty} of listingId ${listing.id}`,
      { parameters: { name: listing.title, minQty: listing.minQty } }
    );
  }
  if (cart.total !== expectedTotal)
    throw new ApiError(
      "PRICE_CHANGED",
      `total is ${cart.total}, not expectedTotal ${expectedTotal}`
    );
}

/** Returns the buyer's product for each line, as chosen now or as remembered, and remembers it. */
async function matchProducts(
  operation: Operation,
  cart: PricedCart,
  input: CheckoutInput
): Promise<NewProductMatch[]> {
  const matches: NewProductMatch[] = [];
  for (const [index, { listing, match: remembered }] of cart.lines.entries()) {
    const choice =
      input.lines[index]?.match ??
      (remembered && {
        ...remembered,
        productId: remembered.product?.id ?? null,
        createsProduct: false
      });
    if (!choice) continue;
    const { unitsPerPack } = choice;
    const productId = choice.createsProduct
      ? await createProductFromListing(operation, listing, unitsPerPack)
      : choice.productId;
    matches.push({ partnerProductId: listing.productId, productId, unitsPerPack });
  }
  await linkSupplierProducts(operation, cart.seller.id, matches);
  return matches;
}

function toOrderLine({ listing, ...line }: PricedLine, matches: NewProductMatch[]): NewOrderLine {
  const match = matches.find(({ partnerProductId }) => partnerProductId === listing.productId);
  return {
    ...line,
    listingId: listing.id,
    description: listing.title,
    sellerProductId: listing.productId,
    buyerProductId: match?.productId ?? null,
    unitsPerPack: match?.unitsPerPack ?? "1"
  };
}

/** Places the order once for each `input.id`, provided that its total is still `expectedTotal`. */
export function checkOutCart(
  context: ServerContext,
  userId: string,
  input: CheckoutInput
): Promise<void> {
  const { buyerBusiness } = input;
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    if (await isOrderPlaced(transaction, userId, input.id)) return;
    const cartInput = { ...input, buyerBusinessId: buyerBusiness?.id ?? null };
    const cart = await priceCart(transaction, context, userId, cartInput);
    assertOrderable(cart, input.expectedTotal);
    const { member, seller } = cart;
    const matches =
      member?.business.currency === seller.currency
        ? await matchProducts({ transaction, member, now }, cart, input)
        : [];
    await createOrder(transaction, context, {
      ...input,
      buyerUserId: userId,
      buyerBusiness: member && buyerBusiness && { member, locationId: buyerBusiness.locationId },
      pricesIncludeTax: seller.pricesIncludeTax,
      lines: cart.lines.map(line => toOrderLine(line, matches))
    });
  });
}
