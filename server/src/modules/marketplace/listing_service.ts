import type { ListingInput } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import type { MessageCard } from "../chat/message_schemas";
import { lockProducts } from "../products/product_service";
import { createMediaUrl } from "../uploads/media_link_service";
import type { MediaVariant } from "../uploads/media_schemas";
import { loadMediaById } from "../uploads/media_service";
import {
  selectIsProductVisible,
  selectOwnListing,
  selectOwnListingPage,
  selectStockState,
  selectVisibleListings,
  updateListingRemoved,
  upsertListing
} from "./listing_repository";
import type { Listing, ListingDetail, ListingRecord, SearchQuery } from "./listing_schemas";
import { getSupplier } from "./supplier_service";

/** A public listing's photos have stable addresses. Any other's expire. */
function createPhotoUrl(
  context: ServerContext,
  listing: ListingRecord,
  mediaId: string,
  variant: MediaVariant
): string {
  return listing.visibility === "public" && !listing.isRemoved && !listing.isArchived
    ? `/listing-photos/${mediaId}/${variant}`
    : createMediaUrl(context, mediaId, variant);
}

export function toListing(context: ServerContext, record: ListingRecord): Listing {
  const [photoId] = record.photoIds;
  return {
    ...record,
    thumbnailUrl: photoId ? createPhotoUrl(context, record, photoId, "thumbnail") : null
  };
}

/** Leaves out the listings that the viewer may not see. A null viewer sees the public ones. */
export async function listVisibleListings(
  database: Database,
  context: ServerContext,
  viewerId: string | null,
  listingIds: string[]
): Promise<Listing[]> {
  const records = await selectVisibleListings(database, viewerId, listingIds);
  return records.map(record => toListing(context, record));
}

export async function getVisibleListingRecord(
  database: Database,
  viewerId: string | null,
  listingId: string
): Promise<ListingRecord> {
  const [record] = await selectVisibleListings(database, viewerId, [listingId]);
  return requireRecord(record, `listingId ${listingId}`);
}

/** The result names the seller's product: send it only through `listingSummarySchema`. */
export async function getVisibleListing(
  database: Database,
  context: ServerContext,
  viewerId: string | null,
  listingId: string
): Promise<Listing> {
  return toListing(context, await getVisibleListingRecord(database, viewerId, listingId));
}

export function isProductVisible(
  database: Database,
  viewerId: string | null,
  productId: string
): Promise<boolean> {
  return selectIsProductVisible(database, viewerId, productId);
}

export function buildListingCard({ id, title }: Pick<Listing, "id" | "title">): MessageCard {
  return { kind: "listing", id, parameters: { title } };
}

export async function getListingDetail(
  context: ServerContext,
  viewerId: string,
  listingId: string
): Promise<ListingDetail> {
  const listing = await getVisibleListing(context.pool, context, viewerId, listingId);
  const mediaById = await loadMediaById(context, listing.photoIds);
  const photos = listing.photoIds.flatMap(id => mediaById.get(id) ?? []);
  return {
    ...listing,
    ...(await selectStockState(context.pool, listing.productId)),
    seller: await getSupplier(context, viewerId, listing.sellerId),
    photos: photos.map(photo => ({
      ...photo,
      fileName: listing.title,
      url: createPhotoUrl(context, listing, photo.id, "original"),
      thumbnailUrl: createPhotoUrl(context, listing, photo.id, "thumbnail")
    }))
  };
}

export async function listOwnListings(
  context: ServerContext,
  { business }: Member,
  query: SearchQuery
): Promise<Page<Listing>> {
  const page = await loadPage<ListingRecord, number>(query, {
    keySchema: z.int32(),
    getKey: listing => listing.sequence,
    selectRows: (beforeSequence, rowLimit) =>
      selectOwnListingPage(context.pool, business.id, query.search, beforeSequence, rowLimit)
  });
  return { ...page, items: page.items.map(record => toListing(context, record)) };
}

export async function findOwnListing(
  context: ServerContext,
  { business }: Member,
  productId: string
): Promise<Listing | null> {
  const record = await selectOwnListing(context.pool, business.id, productId);
  return record && toListing(context, record);
}

/** Publishes the product, or replaces its listing's content. A product has one listing. */
export async function saveListing(
  context: ServerContext,
  member: Member,
  productId: string,
  input: ListingInput
): Promise<Listing> {
  const businessId = member.business.id;
  await runInTransaction(context.pool, async transaction => {
    (await lockProducts(transaction, businessId, [productId])).getProduct(productId);
    if ((await selectOwnListing(transaction, businessId, productId))?.isRemoved)
      throw new ApiError("LISTING_REMOVED", `the listing of productId ${productId} was removed`);
    await upsertListing(transaction, productId, input, member.userId, context.clock.getNow());
  });
  return requireRecord(await findOwnListing(context, member, productId), `productId ${productId}`);
}

export function removeListing(transaction: Transaction, listingId: string): Promise<void> {
  return updateListingRemoved(transaction, listingId);
}
