import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import type { Member } from "../businesses/business_schemas";
import { updatePayrollRunOfHours } from "./hours_repository";

/** Serialises a business's writes to attendance, leave, the rota, pay rates and payroll runs. */
export function acquireHoursLock(transaction: Transaction, businessId: string): Promise<void> {
  return acquireTransactionLock(transaction, `hours:${businessId}`);
}

export function runWithHoursLock<Result>(
  context: ServerContext,
  member: Member,
  operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context.pool, async transaction => {
    await acquireHoursLock(transaction, member.business.id);
    return operation(transaction);
  });
}

/** Gives the unassigned hours in `periods` (daterange literals) to the run, which freezes them. */
export function assignHoursToRun(
  transaction: Transaction,
  businessId: string,
  runId: string,
  periods: string[]
): Promise<void> {
  return updatePayrollRunOfHours(transaction, businessId, runId, periods);
}
