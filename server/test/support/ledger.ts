import { expect } from "vitest";
import { verifyLedger } from "../../src/modules/audit/ledger_audit_service";
import { getAccountBalance } from "../../src/modules/ledger/ledger_service";
import { context } from "./test_server";

export async function expectCleanLedger(business) {
  expect(await verifyLedger(context.pool, business.id)).toEqual([]);
}

/** Returns debits less credits, with two decimals. */
export async function getBalance(business, accountKey) {
  return (await getAccountBalance(context.pool, business.id, accountKey)).toFixed(2);
}
