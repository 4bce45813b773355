import { nameSchema } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { loadPage, type Page } from "../../http/pagination";
import type { Listing, ListingFilter, SearchQuery, Supplier } from "./listing_schemas";
import { toListing } from "./listing_service";
import {
  selectCorrections,
  selectMatchingListings,
  selectSearchWords,
  type RankedListing,
  type RankKey,
  type TextQueries
} from "./search_repository";
import { selectSupplierPage } from "./supplier_repository";
import { toSupplier } from "./supplier_service";

const MAX_WORD_COUNT = 8;
const MIN_PREFIX_LENGTH = 3;

interface SearchTerm {
  word: string;
  corrections?: string[];
}

/** Every term must match, as typed, as the start of a word or as one of its corrections. */
function buildTextQuery(terms: SearchTerm[], weight: "" | "A"): string {
  function formatLexeme(word: string, isPrefix: boolean): string {
    const label = (isPrefix ? "*" : "") + weight;
    // A folded word holds no punctuation, so it needs no escaping.
    return `'${word}'${label && `:${label}`}`;
  }
  return terms
    .map(({ word, corrections = [] }) => [
      formatLexeme(word, word.length >= MIN_PREFIX_LENGTH),
      ...corrections.map(correction => formatLexeme(correction, false))
    ])
    .map(lexemes => `(${lexemes.join(" | ")})`)
    .join(" & ");
}

async function buildTextQueries(
  database: Database,
  words: string[],
  isCorrected: boolean
): Promise<TextQueries | null> {
  if (words.length === 0) return null;
  const terms = isCorrected
    ? await selectCorrections(database, words)
    : words.map(word => ({ word }));
  return { anywhere: buildTextQuery(terms, ""), inTitle: buildTextQuery(terms, "A") };
}

/** Selects with the words as typed, and with corrected ones if those match nothing. */
async function selectWithCorrections<Row>(
  database: Database,
  search: string,
  wasCorrected: boolean | undefined,
  selectRows: (queries: TextQueries | null) => Promise<Row[]>
): Promise<(Row & { isCorrected: boolean })[]> {
  const words = search ? (await selectSearchWords(database, search)).slice(0, MAX_WORD_COUNT) : [];
  if (search && words.length === 0) return [];
  async function selectMarkedRows(
    isCorrected: boolean
  ): Promise<(Row & { isCorrected: boolean })[]> {
    const rows = await selectRows(await buildTextQueries(database, words, isCorrected));
    return rows.map(row => ({ ...row, isCorrected }));
  }
  const rows = await selectMarkedRows(wasCorrected ?? false);
  const isFirstPage = wasCorrected === undefined;
  return rows.length === 0 && isFirstPage && search ? selectMarkedRows(true) : rows;
}

export async function searchListings(
  context: ServerContext,
  viewerId: string,
  query: SearchQuery & ListingFilter
): Promise<Page<Listing>> {
  const { pool } = context;
  const page = await loadPage<RankedListing & { isCorrected: boolean }, [boolean, RankKey]>(query, {
    keySchema: z.tuple([z.boolean(), z.tuple([z.boolean(), z.int32()])]),
    getKey: row => [row.isCorrected, [row.isTitleMatch, row.sequence]],
    selectRows: (afterKey, rowLimit) =>
      selectWithCorrections(pool, query.search, afterKey?.[0], queries =>
        selectMatchingListings(
          pool,
          viewerId,
          { ...query, queries },
          afterKey?.[1] ?? null,
          rowLimit
        )
      )
  });
  return { ...page, items: page.items.map(record => toListing(context, record)) };
}

/** Finds sellers by their name or by what they list. */
export async function searchSuppliers(
  context: ServerContext,
  viewerId: string,
  query: SearchQuery & Pick<ListingFilter, "category">
): Promise<Page<Supplier>> {
  const { pool } = context;
  return loadPage<Supplier & { isCorrected: boolean }, [boolean, [string, string]]>(query, {
    keySchema: z.tuple([z.boolean(), z.tuple([nameSchema, z.uuid()])]),
    getKey: row => [row.isCorrected, [row.name, row.id]],
    selectRows: (afterKey, rowLimit) =>
      selectWithCorrections(pool, query.search, afterKey?.[0], async queries => {
        const filter = { ...query, textQuery: queries?.anywhere };
        const nameKey = afterKey?.[1] ?? null;
        const records = await selectSupplierPage(pool, viewerId, filter, nameKey, rowLimit);
        return records.map(record => toSupplier(context, record));
      })
  });
}
