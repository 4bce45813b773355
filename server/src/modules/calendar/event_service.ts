import {
  countCalendarDays,
  hasPermission,
  MAX_EVENT_DAYS,
  type EventInput,
  type NotificationKind
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertModuleActive, assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { listStaff } from "../hr/staff_service";
import { assertDateRange } from "../hr/work_time";
import { notifyUsers } from "../notifications/notification_service";
import { addAvatarUrl } from "../users/user_service";
import type { CalendarEvent, CalendarPerson, EventRecord } from "./calendar_schemas";
import {
  deleteEvent,
  lockNextDueEvent,
  selectEvent,
  selectNotifiableUserIds,
  updateNextReminder,
  upsertEvent
} from "./event_repository";
import { findNextReminderTime, REPEAT_STEPS } from "./occurrences";

const SCHEDULE_FIELDS = [
  "isAllDay",
  "startDate",
  "startTime",
  "endDate",
  "endTime",
  "repeat"
] as const;

function listMembershipIds(event: EventRecord): string[] {
  return [event.organizerMembershipId, ...event.attendeeMembershipIds];
}

function assertValidSchedule(input: EventInput): void {
  const { startDate, endDate, startTime, endTime, repeat, repeatUntil } = input;
  assertDateRange(input, MAX_EVENT_DAYS);
  if (!input.isAllDay && startDate === endDate && endTime <= startTime)
    throw new ApiError(
      "END_BEFORE_START",
      `endTime ${endTime} is not after startTime ${startTime}`,
      { field: "endTime" }
    );
  if (repeat === "never") return;
  if (repeatUntil && repeatUntil < startDate)
    throw new ApiError(
      "END_BEFORE_START",
      `repeatUntil ${repeatUntil} is before startDate ${startDate}`,
      { field: "repeatUntil" }
    );
  const endsBeforeStartTime = !input.isAllDay && endTime <= startTime;
  if (countCalendarDays(input) - (endsBeforeStartTime ? 1 : 0) > REPEAT_STEPS[repeat].minDays)
    throw new ApiError(
      "EVENT_OVERLAPS_REPEAT",
      `${startDate} to ${endDate} is too long to repeat ${repeat}`,
      { field: "repeat" }
    );
}

/** An event is visible to its organizer, its attendees and members with `calendar.manage`. */
function requireVisibleEvent(
  member: Member,
  event: EventRecord | null,
  eventId: string
): EventRecord {
  const isVisible =
    event?.businessId === member.business.id &&
    (listMembershipIds(event).includes(member.membershipId) ||
      hasPermission(member, "calendar.manage"));
  return requireRecord(isVisible ? event : null, `eventId ${eventId}`);
}

/** Returns null for an id that is still free. */
async function lockEditableEvent(
  transaction: Transaction,
  member: Member,
  eventId: string
): Promise<EventRecord | null> {
  assertModuleActive(member, "calendar");
  await acquireTransactionLock(transaction, `event:${eventId}`);
  const event = await selectEvent(transaction, eventId);
  if (
    event &&
    requireVisibleEvent(member, event, eventId).organizerMembershipId !== member.membershipId
  )
    assertPermission(member, "calendar.manage");
  return event;
}

async function notifyMembers(
  transaction: Transaction,
  { event, actor, now }: { event: EventRecord; actor?: Member; now: Date },
  kind: NotificationKind,
  membershipIds: string[]
): Promise<void> {
  const userIds = await selectNotifiableUserIds(
    transaction,
    membershipIds.filter(id => id !== actor?.membershipId)
  );
  await notifyUsers(transaction, userIds, {
    kind,
    businessId: event.businessId,
    subjectId: event.id,
    actorUserId: actor?.userId,
    parameters: { title: event.title },
    createdAt: now
  });
}

async function listActivePeople(
  database: Database,
  context: ServerContext,
  member: Member
): Promise<CalendarPerson[]> {
  const staff = await listStaff(database, member.business.id);
  return staff
    .filter(person => person.status === "active")
    .map(person => addAvatarUrl(context, person));
}

export function listPeople(context: ServerContext, member: Member): Promise<CalendarPerson[]> {
  assertModuleActive(member, "calendar");
  return listActivePeople(context.pool, context, member);
}

export async function getEvent(
  context: ServerContext,
  member: Member,
  eventId: string
): Promise<CalendarEvent> {
  const people = await listPeople(context, member);
  const event = requireVisibleEvent(member, await selectEvent(context.pool, eventId), eventId);
  const findPerson = (membershipId: string): CalendarPerson | undefined =>
    people.find(person => person.membershipId === membershipId);
  return {
    ...event,
    attendeeMembershipIds: event.attendeeMembershipIds.filter(findPerson),
    people: listMembershipIds(event).flatMap(membershipId => findPerson(membershipId) ?? []),
    canEdit:
      event.organizerMembershipId === member.membershipId ||
      hasPermission(member, "calendar.manage")
  };
}

/** Creates the event, or changes every one of its occurrences. */
export async function saveEvent(
  context: ServerContext,
  member: Member,
  eventId: string,
  input: EventInput
): Promise<CalendarEvent> {
  assertValidSchedule(input);
  const now = context.clock.getNow();
  await runInTransaction(context.pool, async transaction => {
    const previous = await lockEditableEvent(transaction, member, eventId);
    const people = await listActivePeople(transaction, context, member);
    const unknownId = input.attendeeMembershipIds.find(
      id => !people.some(person => person.membershipId === id)
    );
    if (unknownId)
      throw new ApiError(
        "EVENT_ATTENDEE_UNKNOWN",
        `membershipId ${unknownId} is not an active member`
      );

    const organizerMembershipId = previous?.organizerMembershipId ?? member.membershipId;
    const event: EventRecord = {
      ...input,
      id: eventId,
      businessId: member.business.id,
      timeZone: member.business.timeZone,
      organizerMembershipId,
      attendeeMembershipIds: input.attendeeMembershipIds.filter(id => id !== organizerMembershipId),
      skippedDates: previous && input.repeat !== "never" ? previous.skippedDates : []
    };
    await upsertEvent(transaction, event, findNextReminderTime(event, now));

    const change = { event, actor: member, now };
    const previousIds = previous ? listMembershipIds(previous) : [];
    await notifyMembers(
      transaction,
      change,
      "eventInvited",
      listMembershipIds(event).filter(id => !previousIds.includes(id))
    );
    if (previous && SCHEDULE_FIELDS.some(field => previous[field] !== event[field]))
      await notifyMembers(
        transaction,
        change,
        "eventMoved",
        listMembershipIds(event).filter(id => previousIds.includes(id))
      );
  });
  return getEvent(context, member, eventId);
}

/** With `date`, this removes only the occurrence that starts then. */
export function removeEvent(
  context: ServerContext,
  member: Member,
  eventId: string,
  date?: string
): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    const event = await lockEditableEvent(transaction, member, eventId);
    if (!event || (date && event.skippedDates.includes(date))) return;
    if (date && event.repeat !== "never") {
      const changedEvent = { ...event, skippedDates: [...event.skippedDates, date] };
      await upsertEvent(transaction, changedEvent, findNextReminderTime(changedEvent, now));
      return notifyMembers(
        transaction,
        { event, actor: member, now },
        "eventMoved",
        listMembershipIds(event)
      );
    }
    await deleteEvent(transaction, eventId);
    await notifyMembers(
      transaction,
      { event, actor: member, now },
      "eventCancelled",
      listMembershipIds(event)
    );
  });
}

/** After an outage, an event gets one reminder however many it missed. */
export async function sendDueEventReminders(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  let hasDueEvents;
  do {
    hasDueEvents = await runInTransaction(context.pool, async transaction => {
      const event = await lockNextDueEvent(transaction, now);
      if (!event) return false;
      await notifyMembers(transaction, { event, now }, "eventReminder", listMembershipIds(event));
      await updateNextReminder(transaction, event.id, findNextReminderTime(event, now));
      return true;
    });
  } while (hasDueEvents);
}
