import { ACTIVITY_KINDS, CATEGORY_BY_ACTIVITY_KIND } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { loadPage, type Page } from "../../http/pagination";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { insertActivityEntry, selectActivityEntries } from "./activity_repository";
import type { ActivityEntry, ActivityQuery, NewActivity } from "./activity_schemas";

/** Logs that `member` changed roles, prices, stock or money. */
export function recordActivity(
  transaction: Transaction,
  member: Member,
  activity: NewActivity
): Promise<void> {
  return insertActivityEntry(transaction, member.business.id, member.userId, activity);
}

export function listActivity(
  context: ServerContext,
  member: Member,
  query: ActivityQuery
): Promise<Page<ActivityEntry>> {
  const filter = {
    businessId: member.business.id,
    locationIds: getLocationIds(member),
    kinds: ACTIVITY_KINDS.filter(
      kind => !query.category || CATEGORY_BY_ACTIVITY_KIND[kind] === query.category
    )
  };
  return loadPage<ActivityEntry, string>(query, {
    keySchema: z.string().regex(/^\d{1,18}$/),
    getKey: entry => entry.id,
    selectRows: (afterId, rowLimit) =>
      selectActivityEntries(context.pool, filter, afterId, rowLimit)
  });
}
