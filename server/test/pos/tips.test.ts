import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, getBusinessResource, syncSale } from "../support/sales";

/** Sells 10.00 plus 2.00 tax with a tip of 1.50, in a shift with a float of 100.00. */
async function recordTippedSale(method = "cash", amount = "13.50") {
  const business = await createTestBusiness();
  const lines = [buildSaleLine(await createTestProduct(business))];
  const sale = buildSale(business, lines, { tip: "1.50", tenders: [{ method, amount }] });
  const result = await syncSale(business.owner, sale);
  return { business, result, shiftPath: `/shifts/${sale.shift.id}` };
}

function postTipPayout({ business, shiftPath }, amount) {
  return business.owner.client
    .post(`${business.path}${shiftPath}/cash-movements`)
    .send({ id: randomUUID(), direction: "out", counterpart: "tips", amount, note: "Friday" });
}

it("posts a tip to tips payable instead of sales", async () => {
  const { business } = await recordTippedSale();
  expect(await getBalance(business, "tipsPayable")).toBe("-1.50");
  expect(await getBalance(business, "sales")).toBe("-10.00");
  await expectCleanLedger(business);
});

it.each([
  ["cash", "113.50"],
  ["card", "100.00"]
])("after a %s tip, expects %s in the drawer", async (method, expectedCash) => {
  const { business, shiftPath } = await recordTippedSale(method);
  expect(await getBusinessResource(business, shiftPath)).toMatchObject({
    expectedCash,
    netTotal: "12.00",
    tipTotal: "1.50"
  });
});

it("returns TENDER_MISMATCH when the tenders leave out the tip", async () => {
  const { result } = await recordTippedSale("cash", "12.00");
  expect(result.problem.code).toBe("TENDER_MISMATCH");
});

it("pays tips out of the drawer", async () => {
  const shop = await recordTippedSale("card");
  await postTipPayout(shop, "1.50").expect(204);
  expect(await getBusinessResource(shop.business, shop.shiftPath)).toMatchObject({
    expectedCash: "98.50",
    unpaidTips: "0.00"
  });
  await expectCleanLedger(shop.business);
});

it("returns TIPS_EXCEEDED for a payout above the unpaid tips", async () => {
  const response = await postTipPayout(await recordTippedSale(), "1.51");
  expect(response.body.code).toBe("TIPS_EXCEEDED");
});
