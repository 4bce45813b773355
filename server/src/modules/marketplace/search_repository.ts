import { queryRow, queryRows, type Database } from "../../db/query";
import { buildListingSelect } from "./listing_repository";
import type { ListingFilter, ListingRecord } from "./listing_schemas";

/** Splits `search` into words exactly as a listing's text is split. */
export async function selectSearchWords(database: Database, search: string): Promise<string[]> {
  const { words } = await queryRow<{ words: string[] }>(
    database,
    "SELECT tsvector_to_array(to_tsvector('simple', fold_search_text($1))) AS words",
    [search]
  );
  return words;
}

/**
 * Returns up to five listed words within one edit of each of `words`, or two from seven letters on.
 * Two swapped letters count as one edit. Candidates share the first letter or enough trigrams.
 */
export function selectCorrections(
  database: Database,
  words: string[]
): Promise<{ word: string; corrections: string[] }[]> {
  return queryRows(
    database,
    `SELECT typed AS word, ARRAY(
       SELECT word FROM (
         SELECT word FROM listing_words
         WHERE left(word, 1) = left(typed, 1) AND length(word) BETWEEN length(typed) - 1 AND length(typed) + 1
         UNION SELECT word FROM listing_words WHERE word % typed
       ) candidate, levenshtein_less_equal(typed, word, 2) distance
       WHERE length(typed) >= 3 AND (distance <= 1 OR distance = 2 AND (length(typed) >= 7
         OR length(word) = length(typed) AND string_to_array(word, NULL) @> string_to_array(typed, NULL)))
       ORDER BY distance, similarity(word, typed) DESC, word LIMIT 5
     ) AS corrections
     FROM unnest($1::text[]) typed`,
    [words]
  );
}

/** Both are in tsquery syntax. */
export interface TextQueries {
  anywhere: string;
  inTitle: string;
}

export type RankedListing = ListingRecord & { isTitleMatch: boolean };
export type RankKey = [isTitleMatch: boolean, sequence: number];

/**
 * Title matches come first, then the newest. Matches are sorted as narrow rows, and OFFSET 0 keeps
 * the joins outside the sort, so that they run only until the page is full.
 */
export function selectMatchingListings(
  database: Database,
  viewerId: string,
  filter: ListingFilter & { queries: TextQueries | null },
  afterKey: RankKey | null,
  rowLimit: number
): Promise<RankedListing[]> {
  return queryRows(
    database,
    `SELECT found.*, is_title_match FROM (
       SELECT * FROM (
         SELECT id, sequence, $3::tsquery IS NOT NULL AND search_vector @@ $3 AS is_title_match
         FROM listings
         WHERE ($2::tsquery IS NULL OR search_vector @@ $2)
           AND ($4::text IS NULL OR category = $4) AND ($5::text IS NULL OR type = $5)
           AND ($6::numeric IS NULL OR price >= $6) AND ($7::numeric IS NULL OR price <= $7)
           AND ($8::uuid IS NULL OR business_id = $8)
       ) ranked
       WHERE $10::boolean IS NULL OR is_title_match < $10 OR is_title_match = $10 AND sequence < $11
       ORDER BY is_title_match DESC, sequence DESC OFFSET 0
     ) match,
     LATERAL (${buildListingSelect("visible_listings($1)")} WHERE listing.id = match.id OFFSET 0) found
     ORDER BY is_title_match DESC, match.sequence DESC LIMIT $9`,
    [
      viewerId,
      filter.queries?.anywhere,
      filter.queries?.inTitle,
      filter.category,
      filter.type,
      filter.minPrice,
      filter.maxPrice,
      filter.sellerId,
      rowLimit,
      ...(afterKey ?? [null, null])
    ]
  );
}
