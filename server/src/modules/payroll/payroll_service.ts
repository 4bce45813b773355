import {
  idSchema,
  MAX_PAYROLL_DAYS,
  workDateSchema,
  type DateRange,
  type PayrollRunInput
} from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { assertModuleActive } from "../businesses/access_service";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, type Page, type PageQuery } from "../../http/pagination";
import type { Business, Member } from "../businesses/business_schemas";
import { runWithHoursLock } from "../hr/hours_service";
import { listStaff } from "../hr/staff_service";
import { listUnclosedRecords } from "../hr/timesheet_service";
import { assertDateRange } from "../hr/work_time";
import { addAvatarUrl } from "../users/user_service";
import { buildPayrollLines, priceHours, sumCarriedMinutes, sumPay } from "./pay_calculation";
import { selectHoursInRange, selectPayItems, selectUnassignedHours } from "./pay_item_repository";
import { assertPayrollAccess } from "./payroll_access";
import {
  deleteRun,
  insertDraftRun,
  selectFinalPeriods,
  selectPayslipPage,
  selectRun,
  selectRunPage,
  type RunKey
} from "./payroll_repository";
import type { PayItem, PayrollRun, PayrollRunSummary, Payslip, RunRecord } from "./payroll_schemas";

const RUN_KEYSET = {
  keySchema: z.tuple([workDateSchema, idSchema]),
  getKey: (run: RunRecord): RunKey => [run.endDate, run.id]
};

export async function loadRun(
  database: Database,
  business: Business,
  runId: string
): Promise<RunRecord> {
  return requireRecord(await selectRun(database, business.id, runId), `runId ${runId}`);
}

export async function assertNoFinalOverlap(
  database: Database,
  business: Business,
  { startDate, endDate }: DateRange
): Promise<void> {
  const periods = await selectFinalPeriods(database, business.id, endDate);
  const overlap = periods.find(period => period.endDate >= startDate);
  if (!overlap) return;
  throw new ApiError(
    "PAYROLL_PERIOD_OVERLAP",
    `${startDate} to ${endDate} overlaps the final run of ${overlap.startDate} to ${overlap.endDate}`,
    { field: "startDate" }
  );
}

/**
 * Returns, as daterange literals, the run's period and those of earlier final runs. Hours that
 * were corrected or approved after their own run became final are thus paid by the next.
 */
export async function listPayablePeriods(
  database: Database,
  business: Business,
  run: DateRange
): Promise<string[]> {
  const periods = [run, ...(await selectFinalPeriods(database, business.id, run.startDate))];
  return periods.map(({ startDate, endDate }) => `[${startDate},${endDate}]`);
}

/** A draft stores nothing: it is priced from the present hours and rates. */
export async function listPayItems(
  database: Database,
  business: Business,
  run: RunRecord
): Promise<PayItem[]> {
  if (run.status !== "draft") return selectPayItems(database, run.id);
  const periods = await listPayablePeriods(database, business, run);
  const hours = await selectUnassignedHours(database, business.id, run.startDate, periods);
  return priceHours(hours, business.currency);
}

/** Prices the hours dated in `range`, whether or not a run includes them. It checks no access. */
export async function listLabourCosts(
  database: Database,
  business: Business,
  locationIds: string[],
  range: DateRange
): Promise<PayItem[]> {
  const hours = await selectHoursInRange(database, business.id, locationIds, range);
  return priceHours(hours, business.currency);
}

export async function getPayrollRun(
  context: ServerContext,
  member: Member,
  runId: string
): Promise<PayrollRun> {
  assertPayrollAccess(member);
  const { business } = member;
  const { currency } = business;
  const run = await loadRun(context.pool, business, runId);
  const items = await listPayItems(context.pool, business, run);
  const unclosedRecords = run.status === "draft" ? await listUnclosedRecords(context, member) : [];
  return {
    ...run,
    total: sumPay(items, currency),
    carriedMinutes: sumCarriedMinutes(items),
    flaggedRecordCount: unclosedRecords.filter(
      record => record.status === "flagged" && record.date <= run.endDate
    ).length,
    members: (await listStaff(context.pool, business.id)).flatMap(person => {
      const ownItems = items.filter(item => item.membershipId === person.membershipId);
      if (ownItems.length === 0) return [];
      return {
        ...addAvatarUrl(context, person),
        gross: sumPay(ownItems, currency),
        lines: buildPayrollLines(ownItems, currency)
      };
    })
  };
}

export function listPayrollRuns(
  context: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<PayrollRunSummary>> {
  assertPayrollAccess(member);
  return loadPage<PayrollRunSummary, RunKey>(query, {
    ...RUN_KEYSET,
    selectRows: (afterKey, rowLimit) =>
      selectRunPage(context.pool, member.business.id, afterKey, rowLimit)
  });
}

export function listOwnPayslips(
  context: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<Payslip>> {
  assertModuleActive(member, "payroll");
  const owner = { businessId: member.business.id, membershipId: member.membershipId };
  return loadPage<Payslip, RunKey>(query, {
    ...RUN_KEYSET,
    selectRows: (afterKey, rowLimit) => selectPayslipPage(context.pool, owner, afterKey, rowLimit)
  });
}

/** Creates the draft once for each `input.id`. */
export async function createPayrollRun(
  context: ServerContext,
  member: Member,
  input: PayrollRunInput
): Promise<PayrollRun> {
  assertPayrollAccess(member);
  assertDateRange(input, MAX_PAYROLL_DAYS);
  await runWithHoursLock(context, member, async transaction => {
    await assertNoFinalOverlap(transaction, member.business, input);
    await insertDraftRun(transaction, member.business.id, input);
  });
  return getPayrollRun(context, member, input.id);
}

export function deletePayrollRun(
  context: ServerContext,
  member: Member,
  runId: string
): Promise<void> {
  assertPayrollAccess(member);
  return runWithHoursLock(context, member, async transaction => {
    const { status } = await loadRun(transaction, member.business, runId);
    if (status !== "draft") throw new ApiError("PAYROLL_RUN_FINAL", `runId ${runId} is ${status}`);
    await deleteRun(transaction, runId);
  });
}
