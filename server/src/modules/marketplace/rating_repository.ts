import type { RatingInput } from "@tradehall/shared";
import { executeStatement, queryRows, type Database, type Transaction } from "../../db/query";
import type { Rating } from "./listing_schemas";
import type { TimeKey } from "../../http/pagination";

/** Takes a WHERE clause, and selects one RatingSummary. */
export const RATING_SUMMARY =
  "SELECT json_build_object('average', round(avg(stars), 1), 'count', count(*)) FROM ratings";

export interface NewRating extends RatingInput {
  orderId: string;
  sellerId: string;
  listingIds: string[];
  userId: string;
  buyerBusinessId: string | null;
}

export async function upsertRating(
  transaction: Transaction,
  rating: NewRating,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO ratings (order_id, business_id, listing_ids, user_id, buyer_business_id, stars, comment, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (order_id) DO UPDATE SET user_id = $4, stars = $6, comment = $7`,
    [
      rating.orderId,
      rating.sellerId,
      rating.listingIds,
      rating.userId,
      rating.buyerBusinessId,
      rating.stars,
      rating.comment,
      now
    ]
  );
}

export function selectRatingPage(
  database: Database,
  filter: { sellerId: string; listingId?: string },
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<Rating[]> {
  return queryRows(
    database,
    `SELECT order_id AS id, coalesce(buyer.name, author.name) AS author_name, stars, comment, rating.created_at
     FROM ratings rating
     JOIN users author ON author.id = rating.user_id
     LEFT JOIN businesses buyer ON buyer.id = rating.buyer_business_id
     WHERE rating.business_id = $1 AND ($2::uuid IS NULL OR listing_ids @> ARRAY[$2::uuid])
       AND ($4::timestamptz IS NULL OR (rating.created_at, order_id) < ($4, $5::uuid))
     ORDER BY rating.created_at DESC, order_id DESC LIMIT $3`,
    [filter.sellerId, filter.listingId, rowLimit, ...(afterKey ?? [null, null])]
  );
}
