import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import type { Rating } from "./listing_schemas";
import { selectRatingPage, upsertRating, type NewRating } from "./rating_repository";

/** Stores or replaces an order's rating. The caller checks that the order was delivered. */
export function saveRating(transaction: Transaction, rating: NewRating, now: Date): Promise<void> {
  return upsertRating(transaction, rating, now);
}

export function listRatings(
  context: ServerContext,
  sellerId: string,
  { listingId, ...query }: PageQuery & { listingId?: string }
): Promise<Page<Rating>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectRatingPage(context.pool, { sellerId, listingId }, afterKey, rowLimit)
  );
}
