import { getCurrencyDigits } from "@tradehall/shared";
import Big from "big.js";
import type { Pool } from "pg";
import type { Transaction } from "../../db/query";
import { runInSnapshot } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import type { AccountKey } from "../ledger/chart_of_accounts";
import { getAccountBalance } from "../ledger/ledger_service";
import {
  selectBusinessCurrency,
  selectMismatchedReceivables,
  selectMismatchedStockLevels,
  selectPaymentTotals,
  selectSalesTotals,
  selectStockValue,
  selectUnbalancedEntries
} from "./ledger_audit_repository";

/** Works out account balances, as debits less credits, from the records instead of the journal. */
async function calculateExpectedBalances(
  transaction: Transaction,
  businessId: string
): Promise<[AccountKey, Big][]> {
  const currency = requireRecord(
    await selectBusinessCurrency(transaction, businessId),
    `businessId ${businessId}`
  );
  const stockValue = await selectStockValue(transaction, businessId, getCurrencyDigits(currency));
  const sales = await selectSalesTotals(transaction, businessId);
  const payments = await selectPaymentTotals(transaction, businessId);
  return [
    ["inventory", new Big(stockValue)],
    ["sales", new Big(sales.subtotal).neg()],
    ["taxCollected", new Big(sales.tax).neg()],
    ["card", new Big(payments.card)],
    ["cashDifferences", new Big(payments.cashShortfall)],
    ["receivables", new Big(payments.account)],
    // No kind of record leaves the business owing a supplier.
    ["payables", new Big(0)]
  ];
}

/** Returns one description for each discrepancy in the business's books, or none if they agree. */
export function verifyLedger(pool: Pool, businessId: string): Promise<string[]> {
  return runInSnapshot(pool, async transaction => {
    const discrepancies: string[] = [];
    for (const entry of await selectUnbalancedEntries(transaction, businessId)) {
      discrepancies.push(`journal entry ${entry.entryId} is unbalanced by ${entry.difference}`);
    }
    for (const level of await selectMismatchedStockLevels(transaction, businessId)) {
      discrepancies.push(
        `productId ${level.productId} at locationId ${level.locationId} has level ${level.quantity}, expected ${level.moveTotal}`
      );
    }
    for (const receivable of await selectMismatchedReceivables(transaction, businessId)) {
      discrepancies.push(
        `contactId ${receivable.contactId} owes ${receivable.balance}, expected ${receivable.expectedBalance}`
      );
    }
    for (const [accountKey, expectedBalance] of await calculateExpectedBalances(
      transaction,
      businessId
    )) {
      const balance = await getAccountBalance(transaction, businessId, accountKey);
      if (!balance.eq(expectedBalance)) {
        discrepancies.push(
          `account ${accountKey} has balance ${balance.toFixed()}, expected ${expectedBalance.toFixed()}`
        );
      }
    }
    return discrepancies;
  });
}
