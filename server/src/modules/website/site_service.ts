import { isDeepStrictEqual } from "node:util";
import { MAX_SITE_PAGE_COUNT, type SiteInput, type SitePageInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { isConstraintViolation, type Database, type Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import { findBusinessForm, listAcceptingForms } from "../forms/form_service";
import { createMediaUrl, createThumbnailUrl } from "../uploads/media_link_service";
import { setAttachedImages } from "../uploads/media_service";
import {
  deletePage,
  lockSite,
  selectGridProducts,
  selectPage,
  selectPages,
  selectSite,
  updateFirstPosition,
  updateSnapshot,
  upsertPage,
  upsertSite
} from "./site_repository";
import type { PageRecord, SitePage, Website } from "./site_schemas";
import { buildSnapshot, listImageIds, listProductIds } from "./snapshot_builder";

const SLUG_CONSTRAINTS = ["sites_slug_key", "site_pages_slug_key", "site_pages_published_slug_key"];

function rethrowSlugConflict(error: unknown): never {
  if (!SLUG_CONSTRAINTS.some(name => isConstraintViolation(error, name))) throw error;
  throw new ApiError("SLUG_TAKEN", "slug belongs to another site, or to another page of this one", {
    field: "slug"
  });
}

export async function getPageRecord(
  database: Database,
  businessId: string,
  pageId: string
): Promise<PageRecord> {
  const page = await selectPage(database, pageId);
  return requireRecord(page?.businessId === businessId ? page : null, `pageId ${pageId}`);
}

export async function getWebsite(context: ServerContext, businessId: string): Promise<Website> {
  const baseUrl = `${context.config.PUBLIC_URL}/sites/`;
  const site = await selectSite(context.pool, businessId);
  const pages = await selectPages(context.pool, businessId);
  const homePage = pages.find(page => page.snapshot);
  return {
    baseUrl,
    site,
    forms: await listAcceptingForms(context.pool, businessId),
    pages: pages.map(page => ({
      ...page,
      isHomePage: page === homePage,
      url:
        page.snapshot &&
        `${baseUrl}${site?.slug}${page === homePage ? "" : `/${page.snapshot.slug}`}`
    }))
  };
}

export function saveSite(
  context: ServerContext,
  businessId: string,
  input: SiteInput
): Promise<void> {
  return upsertSite(context.pool, businessId, input).catch(rethrowSlugConflict);
}

export async function getSitePage(
  context: ServerContext,
  { business }: Member,
  pageId: string
): Promise<SitePage> {
  const page = await getPageRecord(context.pool, business.id, pageId);
  const { pages } = await getWebsite(context, business.id);
  const products = await selectGridProducts(context.pool, business.id, listProductIds(page.blocks));
  return {
    ...requireRecord(
      pages.find(summary => summary.id === pageId),
      `pageId ${pageId}`
    ),
    ...page,
    hasUnpublishedChanges: !isDeepStrictEqual(
      page.snapshot,
      await buildSnapshot(context.pool, context, business, page)
    ),
    pictures: listImageIds(page.blocks).map(id => ({
      id,
      thumbnailUrl: createMediaUrl(context, id, "thumbnail")
    })),
    products: products.map(product => ({
      ...product,
      thumbnailUrl: createThumbnailUrl(context, product.photoId)
    }))
  };
}

/** Runs one change at a time for each site, and then keeps the images of the page's draft and snapshot. */
function changePage(
  context: ServerContext,
  member: Member,
  pageId: string,
  change: (transaction: Transaction) => Promise<void>
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    requireRecord(
      await lockSite(transaction, member.business.id),
      `site of businessId ${member.business.id}`
    );
    await change(transaction);
    const page = await selectPage(transaction, pageId);
    const imageIds = listImageIds([...(page?.blocks ?? []), ...(page?.snapshot?.blocks ?? [])]);
    await setAttachedImages(
      transaction,
      { kind: "sitePage", id: pageId },
      [...new Set(imageIds)],
      member.userId
    );
  }).catch(rethrowSlugConflict);
}

export function saveSitePage(
  context: ServerContext,
  member: Member,
  pageId: string,
  input: SitePageInput
): Promise<void> {
  const businessId = member.business.id;
  return changePage(context, member, pageId, async transaction => {
    const previous = await selectPage(transaction, pageId);
    if (previous && previous.businessId !== businessId)
      throw new ApiError("ID_CONFLICT", `pageId ${pageId} belongs to another business`);
    if (!previous && (await selectPages(transaction, businessId)).length >= MAX_SITE_PAGE_COUNT)
      throw new ApiError("SITE_PAGE_LIMIT_REACHED", `limit is ${MAX_SITE_PAGE_COUNT} pages`, {
        parameters: { limit: String(MAX_SITE_PAGE_COUNT) }
      });
    const [formBlock, secondFormBlock] = input.blocks.filter(block => block.type === "form");
    if (
      secondFormBlock ||
      (formBlock && !(await findBusinessForm(transaction, businessId, formBlock.formId)))
    )
      throw new ApiError(
        "PAGE_FORM_INVALID",
        "blocks may hold one form, which must be the business's"
      );
    await upsertPage(transaction, businessId, pageId, input);
  });
}

export function setPagePublished(
  context: ServerContext,
  member: Member,
  pageId: string,
  isPublished: boolean
): Promise<void> {
  return changePage(context, member, pageId, async transaction => {
    const page = await getPageRecord(transaction, member.business.id, pageId);
    const snapshot = isPublished
      ? await buildSnapshot(transaction, context, member.business, page)
      : null;
    if (snapshot?.blocks.length === 0)
      throw new ApiError("PAGE_EMPTY", `pageId ${pageId} has no blocks to show`);
    await updateSnapshot(transaction, pageId, snapshot, context.clock.getNow());
  });
}

export function movePageFirst(
  context: ServerContext,
  member: Member,
  pageId: string
): Promise<void> {
  return changePage(context, member, pageId, async transaction => {
    await getPageRecord(transaction, member.business.id, pageId);
    await updateFirstPosition(transaction, member.business.id, pageId);
  });
}

export function removeSitePage(
  context: ServerContext,
  member: Member,
  pageId: string
): Promise<void> {
  return changePage(context, member, pageId, async transaction => {
    await getPageRecord(transaction, member.business.id, pageId);
    await deletePage(transaction, pageId);
  });
}
