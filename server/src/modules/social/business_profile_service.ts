import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import type { Page } from "../../http/pagination";
import { addFollowerContact, removeFollowerTag } from "../contacts/linked_contact_service";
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

/** A follower who is not a member becomes a contact of the business, whom campaigns can reach. */
export async function followBusiness(
  context: ServerContext,
  userId: string,
  businessId: string
): Promise<void> {
  const { isMember } = await getBusinessProfile(context, userId, businessId);
  const now = context.clock.getNow();
  await runInTransaction(context.pool, async transaction => {
    await insertFollow(transaction, userId, businessId, now);
    if (!isMember) await addFollowerContact(transaction, businessId, userId, now);
  });
}

export function unfollowBusiness(
  context: ServerContext,
  userId: string,
  businessId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await deleteFollow(transaction, userId, businessId);
    await removeFollowerTag(transaction, businessId, userId);
  });
}
