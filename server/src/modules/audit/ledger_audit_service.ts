import { getCurrencyDigits } from "@tradehall/shared";
import Big from "big.js";
import type { Pool } from "pg";
import type { Transaction } from "../../db/query";
import { runInSnapshot } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import type { AccountKey } from "../ledger/chart_of_accounts";
import { getAccountBalance } from "../ledger/ledger_service";
import {
  selectBookedAmount,
  selectDocumentFigures,
  selectMismatchedDebts,
  selectMismatchedDocuments,
  selectOverbilledStages,
  selectRetentionTotal
} from "./document_audit_repository";
import {
  selectBusinessCurrency,
  selectMismatchedStockLevels,
  selectPaymentTotals,
  selectSalesTotals,
  selectStockValue,
  selectUnbalancedEntries
} from "./ledger_audit_repository";
import { selectMismatchedPayrollRuns, selectWageTotals } from "./payroll_audit_repository";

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
  const documents = await selectDocumentFigures(transaction, businessId);
  const retention = await selectRetentionTotal(transaction, businessId);
  const bookedTax = await selectBookedAmount(transaction, businessId, "taxCollected");
  const bookedCard = await selectBookedAmount(transaction, businessId, "card");
  const wages = await selectWageTotals(transaction, businessId);
  return [
    ["inventory", new Big(stockValue)],
    ["sales", new Big(sales.subtotal).plus(documents.revenue).plus(retention).neg()],
    ["retention", new Big(retention)],
    ["taxCollected", new Big(bookedTax).minus(sales.tax).minus(documents.tax)],
    ["card", new Big(payments.card).plus(documents.card).plus(bookedCard).minus(wages.card)],
    ["wages", new Big(wages.total)],
    ["wagesPayable", new Big(wages.unpaid).neg()],
    ["tipsPayable", new Big(payments.unpaidTips).neg()],
    ["cashDifferences", new Big(payments.cashShortfall)],
    ["receivables", new Big(documents.receivables)],
    ["payables", new Big(documents.payables).neg()]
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
    for (const debt of await selectMismatchedDebts(transaction, businessId)) {
      discrepancies.push(
        `contactId ${debt.contactId} ${debt.side === "sales" ? "owes" : "is owed"} ${debt.balance}, expected ${debt.expectedBalance}`
      );
    }
    for (const { id } of await selectMismatchedDocuments(transaction, businessId)) {
      discrepancies.push(`documentId ${id} disagrees with its lines or its payments`);
    }
    for (const { id } of await selectOverbilledStages(transaction, businessId)) {
      discrepancies.push(`stageId ${id} is billed above its price`);
    }
    for (const { id } of await selectMismatchedPayrollRuns(transaction, businessId)) {
      discrepancies.push(`runId ${id} disagrees with the hours that it locks`);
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
