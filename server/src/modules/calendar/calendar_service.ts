import {
  addCalendarDays,
  isModuleActive,
  MAX_CALENDAR_DAYS,
  type DateRange
} from "@tradehall/shared";
import { subMilliseconds } from "date-fns";
import type { ServerContext } from "../../context";
import { listMemberSessions } from "../attendance_registers/session_query_service";
import { assertModuleActive, assertPermission } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { toBusinessDate, toInstant } from "../businesses/business_time";
import { listMeetingsEndingAfter } from "../calls/meeting_service";
import { listMemberSchedule } from "../hr/rota_service";
import { assertDateRange } from "../hr/work_time";
import { listDueTasks } from "../projects/task_service";
import type { CalendarItem, CalendarQuery } from "./calendar_schemas";
import { selectEvents } from "./event_repository";
import { generateOccurrences } from "./occurrences";

type ItemSource = (
  context: ServerContext,
  member: Member,
  query: CalendarQuery
) => Promise<CalendarItem[]>;
type ItemSpan = Pick<CalendarItem, "startDate" | "endDate" | "startsAt" | "endsAt">;

function toAllDaySpan({ startDate, endDate }: DateRange): ItemSpan {
  return { startDate, endDate, startsAt: null, endsAt: null };
}

/** An item that ends at midnight does not reach the next day. */
function toTimedSpan(business: Business, startsAt: Date | string, endsAt: Date | string): ItemSpan {
  return {
    startDate: toBusinessDate(business, startsAt),
    endDate: toBusinessDate(business, subMilliseconds(endsAt, 1)),
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(endsAt).toISOString()
  };
}

const listEventItems: ItemSource = async ({ pool }, { business, membershipId }, query) => {
  const events = await selectEvents(
    pool,
    business.id,
    query.scope === "own" ? membershipId : null,
    query
  );
  return events.flatMap(event =>
    [...generateOccurrences(event, query)].map(days => ({
      id: `${event.id}-${days.startDate}`,
      kind: "event",
      subjectId: event.id,
      title: event.title,
      detail: event.venue,
      ...(event.isAllDay
        ? toAllDaySpan(days)
        : toTimedSpan(
            business,
            toInstant(business, days.startDate, event.startTime),
            toInstant(business, days.endDate, event.endTime)
          ))
    }))
  );
};

const listWorkItems: ItemSource = async ({ pool }, { business, membershipId }, query) => {
  if (!isModuleActive(business.activeModules, "hr")) return [];
  // A night shift that began the day before reaches into the range.
  const range = { ...query, startDate: addCalendarDays(query.startDate, -1) };
  const { shifts, leave } = await listMemberSchedule(pool, business, membershipId, range);
  return [
    ...shifts.map<CalendarItem>(({ id, locationName, startsAt, endsAt }) => ({
      id,
      kind: "shift",
      subjectId: id,
      title: "",
      detail: locationName,
      ...toTimedSpan(business, startsAt, endsAt)
    })),
    ...leave.map<CalendarItem>(span => ({
      id: span.id,
      kind: "leave",
      subjectId: span.id,
      title: "",
      detail: "",
      ...toAllDaySpan(span)
    }))
  ];
};

const listMeetingItems: ItemSource = async (context, { business, userId }, query) => {
  const meetings = await listMeetingsEndingAfter(
    context,
    userId,
    toInstant(business, query.startDate, "00:00")
  );
  return meetings.map(({ id, conversationId, title, conversation, startsAt, endsAt }) => ({
    id,
    kind: "meeting",
    subjectId: conversationId,
    title,
    detail: conversation.title,
    ...toTimedSpan(business, startsAt, endsAt)
  }));
};

const listTaskItems: ItemSource = async ({ pool }, member, query) => {
  const tasks = await listDueTasks(pool, member, query);
  return tasks.map(({ id, title, projectName, dueDate }) => ({
    id,
    kind: "task",
    subjectId: id,
    title,
    detail: projectName,
    ...toAllDaySpan({ startDate: dueDate, endDate: dueDate })
  }));
};

const listSessionItems: ItemSource = async ({ pool }, member, query) => {
  // A night visit that began the day before reaches into the range.
  const range = { ...query, startDate: addCalendarDays(query.startDate, -1) };
  const sessions = await listMemberSessions(pool, member, range);
  return sessions.map(({ id, kind, title, startsAt, endsAt }) => ({
    id,
    kind,
    subjectId: id,
    title,
    detail: "",
    ...toTimedSpan(member.business, startsAt, endsAt)
  }));
};

/** A source may return items outside the range. */
const ITEM_SOURCES = [
  listEventItems,
  listWorkItems,
  listMeetingItems,
  listTaskItems,
  listSessionItems
];

function getSortKey({ startDate, startsAt, id }: CalendarItem): string {
  return `${startDate} ${startsAt ?? ""} ${id}`;
}

/** Checks neither the module nor the range's length. */
export async function collectCalendarItems(
  context: ServerContext,
  member: Member,
  query: CalendarQuery
): Promise<CalendarItem[]> {
  const items = await Promise.all(ITEM_SOURCES.map(listItems => listItems(context, member, query)));
  return items
    .flat()
    .filter(item => item.startDate <= query.endDate && item.endDate >= query.startDate)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function listCalendarItems(
  context: ServerContext,
  member: Member,
  query: CalendarQuery
): Promise<CalendarItem[]> {
  assertModuleActive(member, "calendar");
  if (query.scope === "everyone") assertPermission(member, "calendar.manage");
  assertDateRange(query, MAX_CALENDAR_DAYS);
  return collectCalendarItems(context, member, query);
}
