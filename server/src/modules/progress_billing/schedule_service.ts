import type { BillingScheduleInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInSnapshot, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { toBookingAmount } from "../accounts/booking";
import { assertLocationAccess, getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { loadProject, lockProject } from "../projects/project_access";
import {
  selectBillingTotals,
  selectProgressInvoices,
  selectSchedule,
  selectSchedulePage,
  selectStages,
  upsertSchedule
} from "./schedule_repository";
import type { BillingTotals, Schedule, ScheduleRecord } from "./schedule_schemas";

/** Returns null for a project without stages. */
export async function findSchedule(
  database: Database,
  member: Member,
  projectId: string
): Promise<Schedule | null> {
  const record = await selectSchedule(database, member.business.id, projectId);
  if (!record) return null;
  assertLocationAccess(member, record.locationId);
  return {
    ...record,
    stages: await selectStages(database, projectId),
    invoices: await selectProgressInvoices(database, projectId)
  };
}

export function getSchedule(
  { pool }: ServerContext,
  member: Member,
  projectId: string
): Promise<Schedule | null> {
  return runInSnapshot(pool, async transaction => {
    await loadProject(transaction, member, projectId);
    return findSchedule(transaction, member, projectId);
  });
}

export function listSchedules(
  { pool }: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<ScheduleRecord>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectSchedulePage(pool, member.business.id, getLocationIds(member), afterKey, rowLimit)
  );
}

export function getBillingTotals({ pool }: ServerContext, member: Member): Promise<BillingTotals> {
  return selectBillingTotals(pool, member.business.id, getLocationIds(member));
}

function assertKeepsBilledWork(current: Schedule, input: BillingScheduleInput): void {
  if (new Big(current.billedAmount).eq(0)) return;
  if (
    current.locationId !== input.locationId ||
    !new Big(current.retentionPct).eq(input.retentionPct)
  ) {
    throw new ApiError(
      "BILLING_TERMS_FIXED",
      `locationId and retentionPct cannot change, because projectId ${current.id} has invoices`
    );
  }
  for (const { id, name, billedAmount } of current.stages) {
    const index = input.stages.findIndex(stage => stage.id === id);
    const price = input.stages[index]?.price ?? "0";
    if (new Big(price).gte(billedAmount)) continue;
    throw new ApiError(
      "STAGE_ALREADY_BILLED",
      `price ${price} of stageId ${id} is below billedAmount ${billedAmount}`,
      { field: index < 0 ? undefined : `stages.${index}.price`, parameters: { name } }
    );
  }
}

/** Creates or replaces the project's stages and terms. */
export function saveSchedule(
  context: ServerContext,
  member: Member,
  projectId: string,
  input: BillingScheduleInput
): Promise<void> {
  const { business } = member;
  const stages = input.stages.map((stage, index) => ({
    ...stage,
    price: toBookingAmount(business, `stages.${index}.price`, stage.price)
  }));
  const schedule = { ...input, stages, taxRate: business.isTaxRegistered ? input.taxRate : "0" };
  return runInTransaction(context.pool, async transaction => {
    await lockProject(transaction, member, projectId);
    const current = await findSchedule(transaction, member, projectId);
    if (current) assertKeepsBilledWork(current, schedule);
    await upsertSchedule(transaction, business.id, projectId, schedule, context.clock.getNow());
  });
}
