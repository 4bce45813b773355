import { workDateSchema, hasPermission, idSchema } from "@tradehall/shared";
import { subDays } from "date-fns";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInSnapshot } from "../../db/transaction";
import { loadPage, loadTimePage, type Page } from "../../http/pagination";
import { assertModuleActive, getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { createMediaUrl } from "../uploads/media_link_service";
import { loadRun } from "./run_access";
import {
  countFailedCandidates,
  selectCandidatePage,
  selectDayTotals,
  selectDrivers,
  selectRunPage,
  selectStops
} from "./run_read_repository";
import type {
  CandidateQuery,
  DeliveryOverview,
  Driver,
  OwnRunListQuery,
  Run,
  RunFilter,
  RunSummary,
  StopCandidate
} from "./run_schemas";

const RETRY_REMINDER_DAYS = 7;

const runKeySchema = z.tuple([workDateSchema, idSchema]);

export function createDriverFilter(member: Member): RunFilter {
  assertModuleActive(member, "deliveryRuns");
  return { locationIds: getLocationIds(member), driverMembershipId: member.membershipId };
}

export function createLocationFilter(locationId: string): RunFilter {
  return { locationIds: [locationId], driverMembershipId: null };
}

export function getRun(context: ServerContext, member: Member, runId: string): Promise<Run> {
  return runInSnapshot(context.pool, async transaction => ({
    ...(await loadRun(transaction, member, runId)),
    stops: (await selectStops(transaction, runId)).map(stop => ({
      ...stop,
      photoUrl: stop.photoMediaId && createMediaUrl(context, stop.photoMediaId, "original")
    }))
  }));
}

export function listRuns(
  { pool }: ServerContext,
  filter: RunFilter,
  query: OwnRunListQuery
): Promise<Page<RunSummary>> {
  return loadPage<RunSummary, z.infer<typeof runKeySchema>>(query, {
    keySchema: runKeySchema,
    getKey: run => [run.date, run.id],
    selectRows: (afterKey, rowLimit) =>
      selectRunPage(pool, filter, query.scope === "completed", afterKey, rowLimit)
  });
}

export function listCandidates(
  { pool }: ServerContext,
  member: Member,
  query: CandidateQuery
): Promise<Page<StopCandidate>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectCandidatePage(pool, member.business.id, query, afterKey, rowLimit)
  );
}

export function listDrivers(
  { pool }: ServerContext,
  member: Member,
  locationId: string
): Promise<Driver[]> {
  return selectDrivers(pool, member.business.id, locationId);
}

/** Covers the location's runs for a planner, and their own for any other member. */
export async function getOverview(
  { pool, clock }: ServerContext,
  member: Member,
  locationId: string
): Promise<DeliveryOverview> {
  const { business } = member;
  const now = clock.getNow();
  const today = toBusinessDate(business, now);
  if (!hasPermission(member, "deliveryRuns.manage"))
    return { ...(await selectDayTotals(pool, createDriverFilter(member), today)), retryCount: 0 };
  return {
    ...(await selectDayTotals(pool, createLocationFilter(locationId), today)),
    retryCount: await countFailedCandidates(
      pool,
      business.id,
      locationId,
      subDays(now, RETRY_REMINDER_DAYS)
    )
  };
}
