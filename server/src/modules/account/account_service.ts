import { ACCOUNT_PURGE_DELAY_DAYS } from "@tradehall/shared";
import { subDays } from "date-fns";
import type { ServerContext } from "../../context";
import { runInSnapshot, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import type { Caller } from "../../http/route";
import { revokeAllDevices } from "../auth/device_service";
import type { Business } from "../businesses/business_schemas";
import { listSoleOwnedBusinesses } from "../team/member_service";
import { setDeletionRequestedAt } from "../users/user_service";
import {
  anonymizeUser,
  executePurgeStatements,
  lockDueUser,
  selectDueUserIds,
  selectUserData
} from "./account_repository";

export function listDeletionBlockers(context: ServerContext, userId: string): Promise<Business[]> {
  return runInTransaction(context.pool, transaction =>
    listSoleOwnedBusinesses(transaction, userId)
  );
}

export function requestAccountDeletion(context: ServerContext, caller: Caller): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    await setDeletionRequestedAt(transaction, caller.userId, now);
    const [business] = await listSoleOwnedBusinesses(transaction, caller.userId);
    if (business) {
      throw new ApiError(
        "SOLE_OWNER",
        `userId ${caller.userId} is the only owner of businessId ${business.id}`,
        {
          parameters: { name: business.name }
        }
      );
    }
    await revokeAllDevices(transaction, caller, now);
  });
}

export function cancelAccountDeletion(context: ServerContext, userId: string): Promise<void> {
  return setDeletionRequestedAt(context.pool, userId, null);
}

function purgeAccount(context: ServerContext, userId: string, cutoff: Date): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    if (!(await lockDueUser(transaction, userId, cutoff))) return;
    if ((await listSoleOwnedBusinesses(transaction, userId)).length > 0) {
      context.logger.warn({ userId }, "purge postponed: user is the only owner of a business");
      return;
    }
    await anonymizeUser(transaction, userId, context.clock.getNow());
    await executePurgeStatements(transaction, userId);
  });
}

/** One account's failure does not delay the others; the next run retries it. */
export async function purgeDueAccounts(context: ServerContext): Promise<void> {
  const cutoff = subDays(context.clock.getNow(), ACCOUNT_PURGE_DELAY_DAYS);
  for (const userId of await selectDueUserIds(context.pool, cutoff)) {
    await purgeAccount(context, userId, cutoff).catch((error: unknown) =>
      context.logger.error({ err: error, userId }, "account purge failed")
    );
  }
}

export function exportUserData(
  context: ServerContext,
  userId: string
): Promise<Record<string, unknown>> {
  return runInSnapshot(context.pool, transaction => selectUserData(transaction, userId));
}
