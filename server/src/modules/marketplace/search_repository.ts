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

// $1 is the viewer's id, and $7 the row limit.
const FILTER_CONDITION = `
  ($2::text IS NULL OR listing.category = $2) AND ($3::text IS NULL OR listing.type = $3)
  AND ($4::numeric IS NULL OR listing.price >= $4) AND ($5::numeric IS NULL OR listing.price <= $5)
  AND ($6::uuid IS NULL OR listing.business_id = $6)`;

const SELECT_NEWEST = `
  SELECT *, false AS is_title_match FROM (
    ${buildListingSelect("visible_listings($1)")}
    WHERE ${FILTER_CONDITION} AND ($8::integer IS NULL OR listing.sequence < $8)
    ORDER BY listing.sequence DESC LIMIT $7) page
  ORDER BY sequence DESC`;

/**
 * $10 is the query that rows of `source` must match, and $11 the query for titles. Matches are
 * sorted as narrow rows. OFFSET 0 keeps the joins outside that sort, so that they run only until
 * the page is full.
 */
function buildMatchSelect(source: string): string {
  return `
    SELECT found.*, is_title_match FROM (
      SELECT id, sequence, search_vector @@ $11::tsquery AS is_title_match FROM ${source} listing
      WHERE search_vector @@ $10::tsquery AND ${FILTER_CONDITION}
        AND ($8::integer IS NULL OR (search_vector @@ $11::tsquery, sequence) < ($9::boolean, $8))
      ORDER BY is_title_match DESC, sequence DESC OFFSET 0
    ) match,
    LATERAL (${buildListingSelect("visible_listings($1)")} WHERE listing.id = match.id OFFSET 0) found
    ORDER BY is_title_match DESC, match.sequence DESC LIMIT $7`;
}

const RECENT_LISTING_COUNT = 3000;
const IS_TITLE_MATCH = "ts_filter(search_vector, '{a}') @@ $11::tsquery";

function buildRecentSelect(condition: string): string {
  return `SELECT * FROM listings WHERE ${condition} ORDER BY sequence DESC LIMIT ${RECENT_LISTING_COUNT}`;
}

// No match outside one of these sources could rank above a full page from inside it.
const SELECT_RECENT_MATCHES = buildMatchSelect(
  `(${buildRecentSelect("$8::integer IS NULL OR sequence < $8")})`
);
const SELECT_TITLE_AND_RECENT_MATCHES = buildMatchSelect(`(
  SELECT * FROM listings WHERE $9::boolean IS NOT FALSE AND ${IS_TITLE_MATCH}
  UNION ALL
  SELECT * FROM (${buildRecentSelect("$9 IS NOT FALSE OR sequence < $8")}) recent
  WHERE NOT search_vector @@ $11::tsquery)`);
const SELECT_ALL_MATCHES = buildMatchSelect("listings");

/** Title matches come first, then the newest. */
export async function selectMatchingListings(
  database: Database,
  viewerId: string,
  { queries, ...filter }: ListingFilter & { queries: TextQueries | null },
  afterKey: RankKey | null,
  rowLimit: number
): Promise<RankedListing[]> {
  const { category, type, minPrice, maxPrice, sellerId } = filter;
  const [isTitleMatch, sequence] = afterKey ?? [];
  const values = [viewerId, category, type, minPrice, maxPrice, sellerId, rowLimit, sequence];
  if (!queries) return queryRows(database, SELECT_NEWEST, values);

  // The first fills the page for a word in many titles, and the second for one in many descriptions.
  const attempts = [
    [SELECT_RECENT_MATCHES, queries.inTitle],
    [SELECT_TITLE_AND_RECENT_MATCHES, queries.anywhere],
    [SELECT_ALL_MATCHES, queries.anywhere]
  ] as const;
  let rows: RankedListing[] = [];
  for (const [statement, query] of attempts) {
    rows = await queryRows(database, statement, [...values, isTitleMatch, query, queries.inTitle]);
    if (rows.length === rowLimit) break;
  }
  return rows;
}
