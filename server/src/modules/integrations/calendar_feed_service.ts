import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { createSignature, isSameSignature } from "../../signing";
import { assertModuleActive } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  deleteFeed,
  insertFeed,
  selectFeed,
  updateLastReadAt,
  type FeedOwner
} from "./calendar_feed_repository";
import { findConnectorMember } from "./integration_access";
import type { CalendarFeed } from "./integration_schemas";

function toOwner(member: Member): FeedOwner {
  return { businessId: member.business.id, userId: member.userId };
}

function signFeed(context: ServerContext, feedId: string): string {
  return createSignature(context.config, "calendarFeed", [feedId]);
}

export async function findCalendarFeed(
  context: ServerContext,
  member: Member
): Promise<CalendarFeed | null> {
  const feed = await selectFeed(context.pool, toOwner(member));
  if (!feed) return null;
  // The token is in the query string, which the request log leaves out.
  return {
    ...feed,
    url: `${context.config.PUBLIC_URL}/calendar-feeds/${feed.id}/calendar.ics?token=${signFeed(context, feed.id)}`
  };
}

export function connectCalendarFeed(context: ServerContext, member: Member): Promise<void> {
  assertModuleActive(member, "calendar");
  return insertFeed(context.pool, toOwner(member));
}

export function disconnectCalendarFeed(context: ServerContext, member: Member): Promise<void> {
  return deleteFeed(context.pool, toOwner(member));
}

/** Returns the member whose calendar the feed shows, and records the read. */
export async function authenticateFeed(
  context: ServerContext,
  feedId: string,
  token: string
): Promise<Member> {
  const owner =
    isSameSignature(signFeed(context, feedId), token) &&
    (await updateLastReadAt(context.pool, feedId, context.clock.getNow()));
  const member = owner && (await findConnectorMember(context.pool, owner));
  if (!member) throw new ApiError("NOT_FOUND", `feedId ${feedId} is unknown or disconnected`);
  assertModuleActive(member, "calendar");
  return member;
}
