import type { ProductUnit, ProductIcon, SiteInput, SitePageInput } from "@tradehall/shared";
import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { PageRecord, SiteFrame, Snapshot } from "./site_schemas";

const PAGE_COLUMNS = "id, business_id, slug, title, description, blocks, snapshot, published_at";

export function selectSite(database: Database, businessId: string): Promise<SiteInput | null> {
  return queryOptionalRow(database, "SELECT slug, accent FROM sites WHERE business_id = $1", [
    businessId
  ]);
}

export function lockSite(transaction: Transaction, businessId: string): Promise<SiteInput | null> {
  return queryOptionalRow(
    transaction,
    "SELECT slug, accent FROM sites WHERE business_id = $1 FOR NO KEY UPDATE",
    [businessId]
  );
}

export async function upsertSite(
  database: Database,
  businessId: string,
  site: SiteInput
): Promise<void> {
  await executeStatement(
    database,
    "INSERT INTO sites (business_id, slug, accent) VALUES ($1, $2, $3) ON CONFLICT (business_id) DO UPDATE SET slug = $2, accent = $3",
    [businessId, site.slug, site.accent]
  );
}

export function selectPages(database: Database, businessId: string): Promise<PageRecord[]> {
  return queryRows(
    database,
    `SELECT ${PAGE_COLUMNS} FROM site_pages WHERE business_id = $1 ORDER BY position`,
    [businessId]
  );
}

export function selectPage(database: Database, pageId: string): Promise<PageRecord | null> {
  return queryOptionalRow(database, `SELECT ${PAGE_COLUMNS} FROM site_pages WHERE id = $1`, [
    pageId
  ]);
}

export async function upsertPage(
  transaction: Transaction,
  businessId: string,
  pageId: string,
  page: SitePageInput
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO site_pages (id, business_id, slug, title, description, blocks, position)
     VALUES ($1, $2, $3, $4, $5, $6, (SELECT coalesce(max(position), 0) + 1 FROM site_pages WHERE business_id = $2))
     ON CONFLICT (id) DO UPDATE SET slug = $3, title = $4, description = $5, blocks = $6`,
    [pageId, businessId, page.slug, page.title, page.description, JSON.stringify(page.blocks)]
  );
}

/** A null `snapshot` unpublishes the page. */
export async function updateSnapshot(
  transaction: Transaction,
  pageId: string,
  snapshot: Snapshot | null,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE site_pages SET snapshot = $2, published_slug = $3, published_at = $4 WHERE id = $1",
    [pageId, snapshot, snapshot?.slug, snapshot && now]
  );
}

export async function updateFirstPosition(
  transaction: Transaction,
  businessId: string,
  pageId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE site_pages SET position = (SELECT min(position) - 1 FROM site_pages WHERE business_id = $1) WHERE id = $2",
    [businessId, pageId]
  );
}

export async function deletePage(transaction: Transaction, pageId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM site_pages WHERE id = $1", [pageId]);
}

export interface GridProduct {
  id: string;
  name: string;
  icon: ProductIcon;
  unit: ProductUnit;
  price: string;
  isTaxed: boolean;
  photoId: string | null;
}

/** Leaves out archived products, and keeps the order of `productIds`. */
export function selectGridProducts(
  database: Database,
  businessId: string,
  productIds: string[]
): Promise<GridProduct[]> {
  return queryRows(
    database,
    `SELECT id, name, icon, unit, price, tax_rate > 0 AS is_taxed, photo_ids[1] AS photo_id FROM products
     WHERE business_id = $1 AND id = ANY($2) AND NOT is_archived ORDER BY array_position($2, id)`,
    [businessId, productIds]
  );
}

const FRAME_COLUMNS = `
  site.business_id, site.slug, site.accent, business.name, business.locale, business.logo_media_id,
  (SELECT coalesce(json_agg(json_build_object('name', name, 'address', address) ORDER BY created_at, name), '[]')
   FROM locations WHERE business_id = site.business_id AND NOT is_archived) AS locations,
  (SELECT coalesce(json_agg(json_build_object('slug', published_slug, 'title', snapshot ->> 'title') ORDER BY position), '[]')
   FROM site_pages WHERE business_id = site.business_id AND published_slug IS NOT NULL) AS links`;

const ACTIVE_SITES = `sites site JOIN businesses business
  ON business.id = site.business_id AND business.closed_at IS NULL AND 'website' = ANY(business.active_modules)`;

export function selectFrame(database: Database, businessId: string): Promise<SiteFrame | null> {
  return queryOptionalRow(
    database,
    `SELECT ${FRAME_COLUMNS} FROM ${ACTIVE_SITES} WHERE site.business_id = $1`,
    [businessId]
  );
}

const SELECT_PUBLISHED_PAGE = prepareStatement(
  `SELECT ${FRAME_COLUMNS}, page.snapshot FROM ${ACTIVE_SITES}
   JOIN LATERAL (
     SELECT snapshot FROM site_pages
     WHERE business_id = site.business_id AND published_slug = coalesce($2, published_slug) ORDER BY position LIMIT 1) page ON true
   WHERE site.slug = $1`
);

/** A null `pageSlug` selects the home page. */
export function selectPublishedPage(
  database: Database,
  siteSlug: string,
  pageSlug: string | null
): Promise<(SiteFrame & { snapshot: Snapshot }) | null> {
  return queryOptionalRow(database, SELECT_PUBLISHED_PAGE, [siteSlug, pageSlug]);
}
