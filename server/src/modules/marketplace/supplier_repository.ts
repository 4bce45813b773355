import { queryOptionalRow, queryRows, type Database } from "../../db/query";
import type { Location } from "../businesses/business_schemas";
import type { SupplierRecord } from "./listing_schemas";
import { RATING_SUMMARY } from "./rating_repository";

// $1 is the viewer's id.
const SUPPLIER_COLUMNS = `id, name, industry, logo_media_id, currency, prices_include_tax,
  EXISTS (SELECT FROM memberships WHERE user_id = $1 AND business_id = seller.id AND status = 'active') AS is_own,
  (${RATING_SUMMARY} WHERE business_id = seller.id) AS rating`;

export function selectSupplier(
  database: Database,
  viewerId: string,
  businessId: string
): Promise<SupplierRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${SUPPLIER_COLUMNS} FROM open_sellers seller WHERE id = $2`,
    [viewerId, businessId]
  );
}

/** Candidates are sorted first, and checked for a visible listing only until the page is full. */
export function selectSupplierPage(
  database: Database,
  viewerId: string,
  filter: { search: string; textQuery?: string; category?: string },
  afterKey: [name: string, id: string] | null,
  rowLimit: number
): Promise<SupplierRecord[]> {
  return queryRows(
    database,
    `SELECT ${SUPPLIER_COLUMNS} FROM (
       SELECT *, $3::tsquery IS NULL OR id IN (
         SELECT id FROM businesses
         WHERE fold_search_text(name) %> fold_search_text($2) OR fold_search_text(name) % fold_search_text($2)
       ) AS is_name_match
       FROM open_sellers
       WHERE $6::text IS NULL OR (name, id) > ($6, $7::uuid)
       ORDER BY name, id OFFSET 0
     ) seller
     WHERE (is_name_match OR id IN (SELECT business_id FROM listings WHERE search_vector @@ $3))
       AND EXISTS (
         SELECT FROM visible_listings($1)
         WHERE business_id = seller.id AND (is_name_match OR search_vector @@ $3)
           AND ($4::text IS NULL OR category = $4)
         OFFSET 0)
     ORDER BY name, id LIMIT $5`,
    [
      viewerId,
      filter.search,
      filter.textQuery,
      filter.category,
      rowLimit,
      ...(afterKey ?? [null, null])
    ]
  );
}

export function selectOpenLocations(
  database: Database,
  businessId: string
): Promise<Omit<Location, "isArchived">[]> {
  return queryRows(
    database,
    "SELECT id, name, address FROM locations WHERE business_id = $1 AND NOT is_archived ORDER BY created_at, id",
    [businessId]
  );
}
