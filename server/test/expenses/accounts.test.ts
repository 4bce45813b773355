import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { buildMovement, postMovement } from "../support/finances";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";

async function getAccountBalances(business, user = business.owner) {
  const { body } = await user.client.get(`${business.path}/account-balances`).expect(200);
  return Object.fromEntries(body.map(account => [account.key, account.balance]));
}

describe("moving money", () => {
  it("brings card takings to the bank less the fee", async () => {
    const business = await createTestBusiness();
    const lines = [buildSaleLine(await createTestProduct(business))];
    await syncSale(
      business.owner,
      buildSale(business, lines, {
        tenders: [{ method: "card", amount: "12.00" }],
        cashReceived: null
      })
    );
    await postMovement(
      business,
      buildMovement(business, {
        kind: "transfer",
        accountKey: "card",
        toAccountKey: "bank",
        amount: "12.00",
        fee: "0.20"
      })
    ).expect(204);
    expect(await getAccountBalances(business)).toMatchObject({ card: "0.00", bank: "11.80" });
    expect(await getBalance(business, "expense:bankFees")).toBe("0.20");
  });

  it.each([
    ["contribution", "100.00", "ownersEquity"],
    ["openingBalance", "100.00", "ownersEquity"],
    ["openingDebt", "-100.00", "ownersEquity"],
    ["drawing", "-100.00", "ownersDrawings"],
    ["taxPayment", "-100.00", "taxSettlements"],
    ["taxRefund", "100.00", "taxSettlements"]
  ])("posts a %s as %s in the bank against %s", async (kind, bankBalance, oppositeKey) => {
    const business = await createTestBusiness();
    await postMovement(business, buildMovement(business, { kind })).expect(204);
    expect([
      await getBalance(business, "bank"),
      Number(await getBalance(business, oppositeKey))
    ]).toEqual([bankBalance, -Number(bankBalance)]);
    await expectCleanLedger(business);
  });

  it("posts once when it is sent twice concurrently", async () => {
    const business = await createTestBusiness();
    const movement = buildMovement(business);
    await Promise.all([
      postMovement(business, movement).expect(204),
      postMovement(business, movement).expect(204)
    ]);
    expect((await getAccountBalances(business)).bank).toBe("100.00");
  });

  it("refuses a transfer to the same account", async () => {
    const business = await createTestBusiness();
    const response = await postMovement(
      business,
      buildMovement(business, { kind: "transfer", toAccountKey: "bank" })
    );
    expect(response.body).toMatchObject({ status: 422, field: "toAccountKey" });
  });

  it("refuses the cash account of a location outside the member's limit", async () => {
    const business = await createTestBusiness();
    const manager = await addTestMember(business, "manager", [business.locationId]);
    const movement = buildMovement(business, {
      kind: "drawing",
      accountKey: `cash:${await addTestLocation(business)}`
    });
    expect((await postMovement(business, movement, manager)).body.code).toBe("ACCOUNT_UNKNOWN");
  });
});

describe("accounts", () => {
  it("keeps the opening balance of an added account", async () => {
    const business = await createTestBusiness();
    const { body: account } = await business.owner.client
      .post(`${business.path}/accounts`)
      .send({ id: randomUUID(), name: "Savings", type: "bank" })
      .expect(200);
    await postMovement(
      business,
      buildMovement(business, { kind: "openingBalance", accountKey: account.key })
    );
    expect((await getAccountBalances(business))[account.key]).toBe("100.00");
  });

  it("shows a limited member only their locations' share of the bank account", async () => {
    const business = await createTestBusiness();
    const branchId = await addTestLocation(business);
    await postMovement(business, buildMovement(business));
    await postMovement(business, buildMovement(business, { locationId: branchId, amount: "7.00" }));
    expect(
      (await getAccountBalances(business, await addTestMember(business, "manager", [branchId])))
        .bank
    ).toBe("7.00");
  });

  it("lists a reversed movement with its opposite entry", async () => {
    const business = await createTestBusiness();
    const movement = buildMovement(business);
    await postMovement(business, movement);
    await business.owner.client
      .post(`${business.path}/money-movements/${movement.id}/reversal`)
      .expect(204);
    const { body } = await business.owner.client.get(`${business.path}/accounts/bank/transactions`);
    expect(body.items.map(({ sourceKind, amount }) => [sourceKind, Number(amount)])).toEqual([
      ["moneyMovementReversal", -100],
      ["moneyMovement", 100]
    ]);
  });
});
