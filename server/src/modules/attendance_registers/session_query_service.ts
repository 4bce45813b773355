import { hasPermission, isModuleActive, type DateRange } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import { hasLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { toBusinessTime } from "../hr/work_time";
import { selectUnbilledAmount } from "./fee_repository";
import { loadSession, resolveSessionScope } from "./session_access";
import {
  selectAttendees,
  selectHasLaterVisits,
  selectMemberSessions,
  selectNote,
  selectSessionFigures,
  selectSessionPage
} from "./session_read_repository";
import type {
  Session,
  SessionFigures,
  SessionListQuery,
  SessionNote,
  SessionSummary
} from "./session_schemas";

function canReadNote(
  member: Member,
  { locationId }: SessionSummary,
  note: { authorMembershipId: string }
): boolean {
  return (
    note.authorMembershipId === member.membershipId ||
    (hasPermission(member, "attendanceRegisters.viewNotes") &&
      hasLocationAccess(member, locationId))
  );
}

export function listSessions(
  { pool, clock }: ServerContext,
  member: Member,
  query: SessionListQuery
): Promise<Page<SessionSummary>> {
  const scope = resolveSessionScope(member, query.locationId);
  const filter = { date: query.date, now: clock.getNow() };
  return loadPage<SessionSummary, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: session => [session.startsAt, session.id],
    selectRows: (afterKey, rowLimit) => selectSessionPage(pool, scope, filter, afterKey, rowLimit)
  });
}

/** Lists the member's own sessions in `range`, or none while the module is inactive. */
export async function listMemberSessions(
  database: Database,
  { business, membershipId }: Member,
  range: DateRange
): Promise<SessionSummary[]> {
  if (!isModuleActive(business.activeModules, "attendanceRegisters")) return [];
  return selectMemberSessions(database, membershipId, range);
}

export async function getSession(
  { pool }: ServerContext,
  member: Member,
  sessionId: string
): Promise<Session> {
  const session = await loadSession(pool, member, sessionId);
  const note = await selectNote(pool, sessionId);
  const noteAccess = note && (canReadNote(member, session, note) ? "readable" : "restricted");
  return {
    ...session,
    startTime: toBusinessTime(member.business, new Date(session.startsAt)),
    endTime: toBusinessTime(member.business, new Date(session.endsAt)),
    attendees: await selectAttendees(pool, session),
    hasLaterVisits: await selectHasLaterVisits(pool, session),
    noteAccess: noteAccess ?? "none"
  };
}

/** The only function that returns a note's text. */
export async function getSessionNote(
  { pool }: ServerContext,
  member: Member,
  sessionId: string
): Promise<SessionNote> {
  const session = await loadSession(pool, member, sessionId);
  const note = requireRecord(await selectNote(pool, sessionId), `note of sessionId ${sessionId}`);
  if (canReadNote(member, session, note)) return note;
  throw new ApiError(
    "PERMISSION_DENIED",
    `userId ${member.userId} lacks permission attendanceRegisters.viewNotes`
  );
}

export async function getSessionFigures(
  { pool, clock }: ServerContext,
  member: Member,
  locationId: string
): Promise<SessionFigures> {
  const scope = resolveSessionScope(member, locationId);
  const now = clock.getNow();
  return {
    ...(await selectSessionFigures(pool, scope, toBusinessDate(member.business, now), now)),
    unbilledAmount: hasPermission(member, "attendanceRegisters.manage")
      ? await selectUnbilledAmount(pool, { businessId: scope.businessId, locationId })
      : null
  };
}
