import { hasPermission, type Permission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { getContact } from "../contacts/contact_service";
import { type TimelineEntry, type TimelineQuery } from "./crm_schemas";
import { selectTimelineEntries, type TimelineSource } from "./timeline_repository";

const SOURCE_PERMISSIONS: [TimelineSource, Permission][] = [
  ["pos", "pos.sell"],
  ["sales", "sales.view"],
  ["purchases", "purchases.view"],
  ["crm", "crm.manage"],
  ["chat", "business.chat"]
];

/** Leaves out the records that the member's permissions and locations do not cover. */
export async function listTimeline(
  context: ServerContext,
  member: Member,
  contactId: string,
  query: TimelineQuery
): Promise<Page<TimelineEntry>> {
  await getContact(context, member, contactId);
  const filter = {
    contactId,
    leadId: query.leadId ?? null,
    sources: SOURCE_PERMISSIONS.flatMap(([source, permission]) =>
      hasPermission(member, permission) ? source : []
    ),
    locationIds: getLocationIds(member),
    timeZone: member.business.timeZone
  };
  return loadPage<TimelineEntry, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: entry => [entry.occurredAt, entry.id],
    selectRows: (afterKey, rowLimit) =>
      selectTimelineEntries(context.pool, filter, afterKey, rowLimit)
  });
}
