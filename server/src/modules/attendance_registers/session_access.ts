import { hasPermission, type SessionKind, type SessionStatus } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import {
  assertLocationAccess,
  assertModuleActive,
  assertPermission
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { runOperation, type Operation } from "../documents/document_access";
import { selectSession, type SessionScope } from "./session_read_repository";
import type { SessionSummary } from "./session_schemas";

/** Runs one write of a business at a time, which guards capacities, marks and unbilled fees. */
export function runSessionOperation<Result>(
  context: ServerContext,
  member: Member,
  run: (operation: Operation) => Promise<Result>
): Promise<Result> {
  return runOperation(context, member, async operation => {
    await acquireTransactionLock(operation.transaction, `scheduledSessions:${member.business.id}`);
    return run(operation);
  });
}

function canViewAllSessions(member: Member): boolean {
  return (
    hasPermission(member, "attendanceRegisters.manage") ||
    hasPermission(member, "attendanceRegisters.viewNotes")
  );
}

/** A member without either permission sees their own sessions, at any location. */
export function resolveSessionScope(member: Member, locationId: string): SessionScope {
  assertModuleActive(member, "attendanceRegisters");
  const businessId = member.business.id;
  return canViewAllSessions(member)
    ? { businessId, locationId, membershipId: null }
    : { businessId, locationId: null, membershipId: member.membershipId };
}

/** Reports a session that the member may not see as missing. */
export async function loadSession(
  database: Database,
  member: Member,
  sessionId: string
): Promise<SessionSummary> {
  assertModuleActive(member, "attendanceRegisters");
  const found = await selectSession(database, member.business.id, sessionId);
  if (found?.membershipId === member.membershipId) return found;
  const session = requireRecord(
    canViewAllSessions(member) ? found : null,
    `sessionId ${sessionId}`
  );
  assertLocationAccess(member, session.locationId);
  return session;
}

export function assertSession(
  { id, kind, status }: SessionSummary,
  expectedKind: SessionKind,
  expectedStatuses: SessionStatus[]
): void {
  if (kind === expectedKind && expectedStatuses.includes(status)) return;
  throw new ApiError(
    "SESSION_STATUS_CHANGED",
    `sessionId ${id} is a ${status} ${kind}, expected a ${expectedStatuses.join(" or ")} ${expectedKind}`
  );
}

/** Loads a session whose day has come, for its own member or a manager to record. */
export async function loadDueSession(
  { transaction, member, now }: Operation,
  sessionId: string
): Promise<SessionSummary> {
  const session = await loadSession(transaction, member, sessionId);
  if (session.membershipId !== member.membershipId)
    assertPermission(member, "attendanceRegisters.manage");
  const today = toBusinessDate(member.business, now);
  if (session.date > today)
    throw new ApiError("SESSION_NOT_DUE", `date ${session.date} is after ${today}`);
  return session;
}
