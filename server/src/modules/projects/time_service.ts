import { MAX_LOGGED_HOURS_PER_DAY, type TimeEntryInput } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { assertModuleActive, assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { toBusinessDate } from "../businesses/business_time";
import { canManageProjects, loadProject, lockProject } from "./project_access";
import { assertProjectActive } from "./project_service";
import { lockTask } from "./task_access";
import type { TimeEntryRecord } from "./task_schemas";
import {
  deleteTimeEntry,
  insertTimeEntry,
  selectDayHours,
  selectTimeEntry,
  selectTimeEntryPage
} from "./time_repository";

/** Without `projects.manage`, lists only the member's own time. */
export async function listTimeEntries(
  context: ServerContext,
  member: Member,
  projectId: string,
  query: PageQuery
): Promise<Page<TimeEntryRecord>> {
  await loadProject(context.pool, member, projectId);
  const membershipId = canManageProjects(member) ? null : member.membershipId;
  const filter = { projectId, membershipId };
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectTimeEntryPage(context.pool, filter, afterKey, rowLimit)
  );
}

/** Records the time once for each `input.id`. */
export function logTime(
  context: ServerContext,
  member: Member,
  taskId: string,
  input: TimeEntryInput
): Promise<void> {
  const now = context.clock.getNow();
  const today = toBusinessDate(member.business, now);
  return runInTransaction(context.pool, async transaction => {
    const { project } = await lockTask(transaction, member, taskId);
    if (await selectTimeEntry(transaction, member.business.id, input.id)) return;
    assertProjectActive(project);
    if (input.date > today)
      throw new ApiError("BOOKING_DATE_IN_FUTURE", `date ${input.date} is after ${today}`, {
        field: "date"
      });
    await acquireTransactionLock(transaction, `loggedTime:${member.membershipId}`);
    const dayHours = await selectDayHours(transaction, member.membershipId, input.date);
    if (new Big(dayHours).plus(input.hours).gt(MAX_LOGGED_HOURS_PER_DAY)) {
      throw new ApiError(
        "TIME_DAY_FULL",
        `hours ${input.hours} plus ${dayHours} on ${input.date} exceeds ${MAX_LOGGED_HOURS_PER_DAY}`,
        {
          field: "hours",
          parameters: { maxHours: String(MAX_LOGGED_HOURS_PER_DAY) }
        }
      );
    }
    if (!(await insertTimeEntry(transaction, member, { ...input, taskId }, now)))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another time entry`);
  });
}

export function removeTimeEntry(
  context: ServerContext,
  member: Member,
  entryId: string
): Promise<void> {
  assertModuleActive(member, "projects");
  return runInTransaction(context.pool, async transaction => {
    const loadEntry = async (): Promise<TimeEntryRecord> =>
      requireRecord(
        await selectTimeEntry(transaction, member.business.id, entryId),
        `entryId ${entryId}`
      );
    await lockProject(transaction, member, (await loadEntry()).projectId);
    // Read again, because an invoice may have taken the entry before the lock was acquired.
    const entry = await loadEntry();
    if (entry.membershipId !== member.membershipId) assertPermission(member, "projects.manage");
    if (entry.isBilled)
      throw new ApiError("TIME_ALREADY_BILLED", `entryId ${entryId} is on an invoice`);
    await deleteTimeEntry(transaction, entryId);
  });
}
