import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { foldJournalEntries } from "../../src/modules/ledger/folding_service";
import {
  creditAccount,
  debitAccount,
  getAccountBalances,
  postJournalEntry
} from "../../src/modules/ledger/ledger_service";
import { addTestLocation, createTestBusiness } from "../support/businesses";
import { clock, context } from "../support/test_server";

function buildDeposit(business, amount, locationId = business.locationId) {
  return {
    businessId: business.id,
    locationId,
    sourceKind: "deposit",
    sourceId: randomUUID(),
    occurredAt: clock.getNow(),
    lines: [debitAccount("bank", amount), creditAccount("ownersEquity", amount)]
  };
}

function postDeposit(business, amount, locationId?) {
  return runInTransaction(context.pool, transaction =>
    postJournalEntry(transaction, buildDeposit(business, amount, locationId))
  );
}

function foldEntries() {
  return foldJournalEntries(context.pool, async () => {});
}

async function getBankBalance(business, locationIds = null) {
  return (await getAccountBalances(context.pool, business.id, locationIds)).get("bank").toFixed(2);
}

test("a balance adds folded and unfolded entries", async () => {
  const business = await createTestBusiness();
  await postDeposit(business, "10.10");
  await foldEntries();
  await postDeposit(business, "20.20");

  expect(await getBankBalance(business)).toBe("30.30");
});

test("a balance covers only the given locations", async () => {
  const business = await createTestBusiness();
  await postDeposit(business, "24.00");
  await postDeposit(business, "50.00", await addTestLocation(business));

  expect(await getBankBalance(business, [business.locationId])).toBe("24.00");
});

test("an entry that commits after a later one was folded is counted", async () => {
  const business = await createTestBusiness();
  await runInTransaction(context.pool, async transaction => {
    await postJournalEntry(transaction, buildDeposit(business, "1.00"));
    await postDeposit(business, "2.00");
    await foldEntries();
  });
  await foldEntries();

  expect(await getBankBalance(business)).toBe("3.00");
});

test("concurrent folds count each entry once", async () => {
  const business = await createTestBusiness();
  await postDeposit(business, "5.00");

  await Promise.all([foldEntries(), foldEntries(), foldEntries()]);

  expect(await getBankBalance(business)).toBe("5.00");
});
