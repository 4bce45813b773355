import { MAX_MONEY_ACCOUNT_COUNT, type NewAccountInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { hasLocationAccess } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  createMoneyAccount,
  listAllMoneyAccounts,
  setAccountName,
  type MoneyAccountRecord
} from "../ledger/money_account_service";

/** Leaves out the cash accounts of locations that the member cannot access. */
export async function listMoneyAccounts(
  database: Database,
  member: Member
): Promise<MoneyAccountRecord[]> {
  const accounts = await listAllMoneyAccounts(database, member.business.id);
  return accounts.filter(({ locationId }) => !locationId || hasLocationAccess(member, locationId));
}

/** Throws ACCOUNT_UNKNOWN, on `field`, unless the member may use the account. */
export async function requireMoneyAccount(
  database: Database,
  member: Member,
  accountKey: string,
  field = "accountKey"
): Promise<MoneyAccountRecord> {
  const account = (await listMoneyAccounts(database, member)).find(({ key }) => key === accountKey);
  if (account) return account;
  throw new ApiError(
    "ACCOUNT_UNKNOWN",
    `accountKey ${accountKey} is not a cash, bank or card account of userId ${member.userId}`,
    { field }
  );
}

export function addMoneyAccount(
  context: ServerContext,
  member: Member,
  input: NewAccountInput
): Promise<MoneyAccountRecord> {
  const businessId = member.business.id;
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `accounts:${businessId}`);
    const key = await createMoneyAccount(transaction, businessId, input);
    const accounts = await listAllMoneyAccounts(transaction, businessId);
    if (accounts.filter(account => !account.locationId).length > MAX_MONEY_ACCOUNT_COUNT) {
      throw new ApiError("ACCOUNT_LIMIT_REACHED", `limit is ${MAX_MONEY_ACCOUNT_COUNT} accounts`, {
        parameters: { limit: String(MAX_MONEY_ACCOUNT_COUNT) }
      });
    }
    return requireMoneyAccount(transaction, member, key);
  });
}

export async function renameMoneyAccount(
  context: ServerContext,
  member: Member,
  accountKey: string,
  name: string
): Promise<void> {
  const { key } = await requireMoneyAccount(context.pool, member, accountKey);
  await setAccountName(context.pool, member.business.id, key, name);
}
