import { toAmountString } from "@tradehall/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { loadPage, type Page, type PageQuery } from "../../http/pagination";
import { listMoneyAccounts, requireMoneyAccount } from "../accounts/account_service";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { getAccountBalances } from "../ledger/ledger_service";
import { selectTransactionPage } from "./money_repository";
import type { AccountBalance, AccountTransaction } from "./money_schemas";

/**
 * A location's cash account is shown in full. Of an account that locations share, a member with a
 * location limit sees only the entries of their own locations.
 */
export async function listAccountBalances(
  context: ServerContext,
  member: Member
): Promise<AccountBalance[]> {
  const { id: businessId, currency } = member.business;
  const accounts = await listMoneyAccounts(context.pool, member);
  const fullBalances = await getAccountBalances(context.pool, businessId, null);
  const sharedBalances = member.hasAllLocations
    ? fullBalances
    : await getAccountBalances(context.pool, businessId, getLocationIds(member));
  return accounts.map(account => ({
    ...account,
    balance: toAmountString(
      (account.locationId ? fullBalances : sharedBalances).get(account.key) ?? 0,
      currency
    )
  }));
}

export async function listAccountTransactions(
  context: ServerContext,
  member: Member,
  accountKey: string,
  query: PageQuery
): Promise<Page<AccountTransaction>> {
  const account = await requireMoneyAccount(context.pool, member, accountKey);
  const locationIds = account.locationId || member.hasAllLocations ? null : getLocationIds(member);
  return loadPage<AccountTransaction, string>(query, {
    keySchema: z.string().regex(/^\d{1,18}$/),
    getKey: transaction => transaction.id,
    selectRows: (beforeEntryId, rowLimit) =>
      selectTransactionPage(
        context.pool,
        member.business.id,
        account.key,
        locationIds,
        beforeEntryId,
        rowLimit
      )
  });
}
