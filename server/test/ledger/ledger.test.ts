import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { verifyLedger } from "../../src/modules/audit/ledger_audit_service";
import {
  creditAccount,
  debitAccount,
  postJournalEntry
} from "../../src/modules/ledger/ledger_service";
import { createTestBusiness } from "../support/businesses";
import { createTestProduct } from "../support/products";
import { clock, context } from "../support/test_server";

function postLines(business, lines) {
  const entry = {
    businessId: business.id,
    locationId: business.locationId,
    sourceKind: "test",
    sourceId: randomUUID(),
    occurredAt: clock.getNow(),
    lines
  };
  return runInTransaction(context.pool, transaction => postJournalEntry(transaction, entry));
}

describe("the database", () => {
  it("refuses an unbalanced entry", async () => {
    const posting = postLines(await createTestBusiness(), [
      debitAccount("bank", "1.00"),
      creditAccount("sales", "0.99")
    ]);
    await expect(posting).rejects.toThrow("unbalanced by 0.01");
  });

  it.each(["journal_lines", "journal_entries", "stock_moves"])(
    "refuses to delete from %s",
    async table => {
      await createTestProduct(await createTestBusiness());
      await expect(context.pool.query(`DELETE FROM ${table}`)).rejects.toThrow("append-only");
    }
  );
});

describe("verifyLedger", () => {
  it("reports a stock level that differs from its moves", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { openingQuantity: "5", cost: "0" });
    await context.pool.query("UPDATE stock_levels SET quantity = 4 WHERE product_id = $1", [
      product.id
    ]);
    expect(await verifyLedger(context.pool, business.id)).toEqual([
      expect.stringContaining("has level 4, expected 5")
    ]);
  });

  it.each(["inventory", "receivables", "payables"])(
    "reports a %s balance that no record explains",
    async accountKey => {
      const business = await createTestBusiness();
      await postLines(business, [debitAccount(accountKey, "3"), creditAccount("bank", "3")]);
      expect(await verifyLedger(context.pool, business.id)).toEqual([
        `account ${accountKey} has balance 3, expected 0`
      ]);
    }
  );
});
