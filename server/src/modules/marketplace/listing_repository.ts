import type { ListingInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import type { ListingRecord } from "./listing_schemas";
import { RATING_SUMMARY } from "./rating_repository";

/** `source` is a table or function that returns rows of `listings`. */
export function buildListingSelect(source: string): string {
  return `
    SELECT listing.id, listing.sequence, listing.product_id, listing.title, listing.description,
      listing.category, listing.type, listing.price, listing.min_qty, listing.visibility,
      listing.allows_reselling, listing.is_removed, listing.publisher_user_id,
      product.unit, product.icon, product.photo_ids, product.is_archived,
      CASE WHEN seller.is_tax_registered THEN product.tax_rate ELSE 0 END AS tax_rate,
      seller.id AS seller_id, seller.name AS seller_name, seller.currency, seller.prices_include_tax,
      (${RATING_SUMMARY} WHERE listing_ids @> ARRAY[listing.id]) AS rating
    FROM ${source} listing
    JOIN products product ON product.id = listing.product_id
    JOIN businesses seller ON seller.id = listing.business_id`;
}

export function selectVisibleListings(
  database: Database,
  viewerId: string | null,
  listingIds: string[]
): Promise<ListingRecord[]> {
  return queryRows(
    database,
    `${buildListingSelect("visible_listings($1)")} WHERE listing.id = ANY($2)`,
    [viewerId, listingIds]
  );
}

export async function selectIsProductVisible(
  database: Database,
  viewerId: string | null,
  productId: string
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    "SELECT 1 FROM visible_listings($1) WHERE product_id = $2",
    [viewerId, productId]
  );
  return row !== null;
}

export function selectStockState(
  database: Database,
  productId: string
): Promise<{ isInStock: boolean | null }> {
  return queryRow(
    database,
    `SELECT CASE WHEN tracks_inventory
       THEN EXISTS (SELECT FROM stock_levels WHERE product_id = $1 AND quantity > 0) END AS is_in_stock
     FROM products WHERE id = $1`,
    [productId]
  );
}

export function selectOwnListing(
  database: Database,
  businessId: string,
  productId: string
): Promise<ListingRecord | null> {
  return queryOptionalRow(
    database,
    `${buildListingSelect("listings")} WHERE listing.business_id = $1 AND listing.product_id = $2`,
    [businessId, productId]
  );
}

export function selectOwnListingPage(
  database: Database,
  businessId: string,
  search: string,
  beforeSequence: number | null,
  rowLimit: number
): Promise<ListingRecord[]> {
  return queryRows(
    database,
    `${buildListingSelect("listings")}
     WHERE listing.business_id = $1 AND listing.title ILIKE $2
       AND ($3::integer IS NULL OR listing.sequence < $3)
     ORDER BY listing.sequence DESC LIMIT $4`,
    [businessId, toContainsPattern(search), beforeSequence, rowLimit]
  );
}

export async function upsertListing(
  transaction: Transaction,
  productId: string,
  input: ListingInput,
  userId: string,
  now: Date
): Promise<void> {
  // Words are inserted in order, so that concurrent saves cannot deadlock.
  await executeStatement(
    transaction,
    `WITH listing AS (
       INSERT INTO listings (business_id, product_id, type, title, description, category, price, min_qty,
         visibility, allows_reselling, publisher_user_id, created_at)
       SELECT business_id, id, type, $2, $3, $4, $5, $6, $7, $8, $9, $10 FROM products WHERE id = $1
       ON CONFLICT (product_id) DO UPDATE SET title = $2, description = $3, category = $4, price = $5,
         min_qty = $6, visibility = $7, allows_reselling = $8, publisher_user_id = $9
       RETURNING search_vector
     )
     INSERT INTO listing_words
     SELECT word FROM listing, unnest(tsvector_to_array(search_vector)) word
     WHERE length(word) <= 40 ORDER BY word
     ON CONFLICT DO NOTHING`,
    [
      productId,
      input.title,
      input.description,
      input.category,
      input.price,
      input.minQty,
      input.visibility,
      input.allowsReselling,
      userId,
      now
    ]
  );
}

export async function updateListingRemoved(
  transaction: Transaction,
  listingId: string
): Promise<void> {
  await executeStatement(transaction, "UPDATE listings SET is_removed = true WHERE id = $1", [
    listingId
  ]);
}
