import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import type { Page } from "../../http/pagination";
import { createThumbnailUrl } from "../uploads/media_link_service";
import {
  deleteFollow,
  insertFollow,
  selectBusinesses,
  selectBusinessProfile,
  type BusinessScope
} from "./business_profile_repository";
import { loadNamePage } from "./name_page";
import type { BusinessProfile, BusinessSummary, SearchQuery } from "./social_schemas";

export async function listBusinesses(
  context: ServerContext,
  viewerId: string,
  scope: BusinessScope,
  query: SearchQuery
): Promise<Page<BusinessSummary>> {
  const filter = { viewerId, scope, search: query.search };
  const page = await loadNamePage(query, (afterKey, rowLimit) =>
    selectBusinesses(context.pool, filter, afterKey, rowLimit)
  );
  const items = page.items.map(business => ({
    ...business,
    logoUrl: createThumbnailUrl(context, business.logoMediaId)
  }));
  return { ...page, items };
}

export async function getBusinessProfile(
  context: ServerContext,
  viewerId: string,
  businessId: string
): Promise<BusinessProfile> {
  const profile = requireRecord(
    await selectBusinessProfile(context.pool, viewerId, businessId),
    `businessId ${businessId}`
  );
  return { ...profile, logoUrl: createThumbnailUrl(context, profile.logoMediaId) };
}

export async function followBusiness(
  context: ServerContext,
  userId: string,
  businessId: string
): Promise<void> {
  await getBusinessProfile(context, userId, businessId);
  await insertFollow(context.pool, userId, businessId, context.clock.getNow());
}

export function unfollowBusiness(
  context: ServerContext,
  userId: string,
  businessId: string
): Promise<void> {
  return deleteFollow(context.pool, userId, businessId);
}
