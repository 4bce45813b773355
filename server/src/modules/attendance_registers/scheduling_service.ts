import { randomUUID } from "node:crypto";
import {
  getIsoWeekday,
  listCalendarDays,
  type DateRange,
  type EnrolmentInput,
  type WorkTimes
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { createLocalizer } from "../../i18n/localizer";
import type { Business, Member } from "../businesses/business_schemas";
import { createUnknownContactError, findContact } from "../contacts/contact_service";
import { requireContact, type Operation } from "../documents/document_access";
import { resolveWorkTimes } from "../hr/work_time";
import { assertActiveMembers } from "../projects/project_service";
import { assertSession, loadSession, runSessionOperation } from "./session_access";
import { selectOverlappingSession } from "./session_read_repository";
import {
  cancelLaterVisits,
  updateSessionStatus,
  type PlannedSession,
  type SessionSeries
} from "./session_write_repository";

/** Throws if `range` holds none of `weekdays`. */
export function listWeeklyDates(range: DateRange, weekdays: number[]): string[] {
  const dates = listCalendarDays(range).filter(date => weekdays.includes(getIsoWeekday(date)));
  if (dates.length > 0) return dates;
  throw new ApiError(
    "SESSION_DATES_EMPTY",
    `weekdays [${weekdays.join()}] do not occur from ${range.startDate} to ${range.endDate}`,
    { field: "weekdays" }
  );
}

/** Resolves each date separately, so that the wall-clock times hold across a clock change. */
export function planSessions(
  business: Business,
  dates: string[],
  times: Omit<WorkTimes, "date">
): PlannedSession[] {
  return dates.map(date => ({
    id: randomUUID(),
    date,
    ...resolveWorkTimes(business, { ...times, date })
  }));
}

/** Names the first clash, which the exclusion constraint would refuse without saying which. */
export async function assertMemberFree(
  { transaction, member }: Operation,
  { membershipId, classId }: Pick<SessionSeries, "membershipId" | "classId">,
  sessions: PlannedSession[]
): Promise<void> {
  await assertActiveMembers(transaction, member.business.id, [membershipId], "membershipId");
  const clash = await selectOverlappingSession(transaction, membershipId, sessions, classId);
  if (!clash) return;
  throw new ApiError(
    "SESSION_OVERLAP",
    `membershipId ${membershipId} has sessionId ${clash.id} from ${clash.startsAt} to ${clash.endsAt}`,
    {
      field: "membershipId",
      parameters: {
        name: clash.memberName,
        date: createLocalizer(member.business).formatDay(clash.date)
      }
    }
  );
}

/** Checks both contacts, and returns the id of the one who pays. */
export async function resolvePayer(
  operation: Operation,
  { contactId, payerContactId }: EnrolmentInput
): Promise<string> {
  await requireContact(operation, contactId);
  if (!payerContactId) return contactId;
  if (await findContact(operation.transaction, operation.member.business.id, payerContactId))
    return payerContactId;
  throw createUnknownContactError(payerContactId, "payerContactId");
}

/** Cancels a session that is not completed. A repeat changes nothing. */
export function cancelSession(
  context: ServerContext,
  member: Member,
  sessionId: string,
  { includesLater }: { includesLater: boolean }
): Promise<void> {
  return runSessionOperation(context, member, async ({ transaction }) => {
    const session = await loadSession(transaction, member, sessionId);
    // A started lesson has marks, whose fees would outlive it.
    if (session.kind === "lesson") assertSession(session, "lesson", ["scheduled", "cancelled"]);
    else assertSession(session, "visit", ["scheduled", "started", "cancelled"]);
    await updateSessionStatus(transaction, sessionId, "cancelled");
    if (includesLater) await cancelLaterVisits(transaction, session);
  });
}
