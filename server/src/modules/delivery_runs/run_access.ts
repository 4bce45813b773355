import { hasPermission, isModuleActive } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import {
  assertLocationAccess,
  assertModuleActive,
  assertPermission,
  findMember,
  hasLocationAccess
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { AttachedMedia } from "../uploads/media_schemas";
import { selectRun, selectStopScope } from "./run_read_repository";
import type { RunSummary } from "./run_schemas";

/** A run is open to its driver, and to the members who plan runs at its location. */
export async function loadRun(
  database: Database,
  member: Member,
  runId: string
): Promise<RunSummary> {
  assertModuleActive(member, "deliveryRuns");
  const run = requireRecord(await selectRun(database, member.business.id, runId), `runId ${runId}`);
  assertLocationAccess(member, run.locationId);
  if (run.driverMembershipId !== member.membershipId)
    assertPermission(member, "deliveryRuns.manage");
  return run;
}

/** Guards the run and its stops, or its id before it exists. Take it before any order's lock. */
export function lockRunId(transaction: Transaction, runId: string): Promise<void> {
  return acquireTransactionLock(transaction, `deliveryRun:${runId}`);
}

export async function lockRun(
  transaction: Transaction,
  member: Member,
  runId: string
): Promise<RunSummary> {
  await lockRunId(transaction, runId);
  return loadRun(transaction, member, runId);
}

export async function canReadStopPhoto(
  { pool }: ServerContext,
  userId: string,
  { attachedId: stopId }: AttachedMedia
): Promise<boolean> {
  const scope = await selectStopScope(pool, stopId);
  const member = scope && (await findMember(pool, scope.businessId, userId));
  if (!scope || member?.status !== "active") return false;
  return (
    isModuleActive(member.business.activeModules, "deliveryRuns") &&
    hasLocationAccess(member, scope.locationId) &&
    (scope.driverMembershipId === member.membershipId ||
      hasPermission(member, "deliveryRuns.manage"))
  );
}
