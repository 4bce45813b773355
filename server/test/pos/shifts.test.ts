import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import {
  buildSale,
  buildSaleLine,
  buildShift,
  getBusinessResource,
  postShiftCount,
  syncSale
} from "../support/sales";
import { clock } from "../support/test_server";

async function openTestShift() {
  const business = await createTestBusiness();
  const product = await createTestProduct(business);
  const shift = buildShift(business);
  const { client } = business.owner;
  await client.post(`${business.path}/shifts`).send(shift).expect(200);
  return {
    business,
    shift,
    sellFor24: (overrides = {}) =>
      syncSale(
        business.owner,
        buildSale(business, [buildSaleLine(product, "2")], { shift, ...overrides })
      ),
    moveCash: (direction, amount, id = randomUUID()) =>
      client
        .post(`${business.path}/shifts/${shift.id}/cash-movements`)
        .send({ id, direction, amount, note: "Change" }),
    getReport: () => getBusinessResource(business, `/shifts/${shift.id}`)
  };
}

describe("a shift", () => {
  it("expects its float, cash sales and cash movements", async () => {
    const { sellFor24, moveCash, getReport } = await openTestShift();
    await sellFor24();
    await moveCash("in", "10").expect(204);
    await moveCash("out", "4.50").expect(204);
    expect((await getReport()).expectedCash).toBe("129.50");
  });

  it("totals a split payment by method", async () => {
    const { sellFor24, getReport } = await openTestShift();
    await sellFor24({
      tenders: [
        { method: "cash", amount: "4.00" },
        { method: "card", amount: "20.00" }
      ]
    });
    expect((await getReport()).methodTotals).toMatchObject([
      { method: "cash", salesTotal: "4.00" },
      { method: "card", salesTotal: "20.00" },
      { method: "account", salesTotal: "0" }
    ]);
  });

  it("records a repeated cash movement once", async () => {
    const { moveCash, getReport } = await openTestShift();
    const id = randomUUID();
    await Promise.all([1, 2].map(() => moveCash("in", "10", id).expect(204)));
    expect((await getReport()).expectedCash).toBe("110.00");
  });

  it("posts a shortfall to cash differences once when the close is repeated", async () => {
    const { business, shift } = await openTestShift();
    await Promise.all([1, 2].map(() => postShiftCount(business, shift, "97.50").expect(204)));
    expect(await getBalance(business, "cashDifferences")).toBe("2.50");
  });

  it("shows no difference once a late offline sale explains its surplus", async () => {
    const { business, shift, sellFor24, getReport } = await openTestShift();
    await postShiftCount(business, shift, "124.00").expect(204);
    await sellFor24({ isCompleted: true });
    expect(await getReport()).toMatchObject({ expectedCash: "124.00", cashDifference: "0.00" });
    expect(await getBalance(business, "cashDifferences")).toBe("0.00");
    expect(await getBalance(business, `cash:${business.locationId}`)).toBe("24.00");
  });

  it("keeps the ledger clean when sales race its close", async () => {
    const { business, shift, sellFor24 } = await openTestShift();
    await Promise.all([
      sellFor24({ isCompleted: true }),
      postShiftCount(business, shift, "148").expect(204),
      sellFor24({ isCompleted: true })
    ]);
    await expectCleanLedger(business);
  });

  it("can be counted after a later shift closed it", async () => {
    const { business, shift, getReport } = await openTestShift();
    clock.advanceMinutes(5);
    await business.owner.client
      .post(`${business.path}/shifts`)
      .send(buildShift(business))
      .expect(200);
    await postShiftCount(business, shift, "101").expect(204);
    expect((await getReport()).cashDifference).toBe("1.00");
  });

  it("refuses a different count, a cash movement and an online sale once closed", async () => {
    const { business, shift, moveCash, sellFor24 } = await openTestShift();
    await postShiftCount(business, shift, "100").expect(204);
    const problems = [
      (await postShiftCount(business, shift, "90")).body,
      (await moveCash("in", "1")).body,
      (await sellFor24()).problem
    ];
    expect(problems.map(problem => problem.code)).toEqual(Array(3).fill("SHIFT_CLOSED"));
  });

  it("returns 422 for a count finer than the currency", async () => {
    const { business, shift } = await openTestShift();
    expect((await postShiftCount(business, shift, "100.005")).body.field).toBe("countedCash");
  });

  it("cannot be read or closed by another cashier", async () => {
    const { business, shift } = await openTestShift();
    const cashier = await addTestMember(business, "cashier");
    const responses = [
      await cashier.client.get(`${business.path}/shifts/${shift.id}`),
      await postShiftCount(business, shift, "100", cashier)
    ];
    expect(responses.map(response => response.status)).toEqual([403, 403]);
  });

  it.each([
    ["cashier", 0],
    ["manager", 1]
  ])("appears in another %s's list %i times", async (roleKind, expectedCount) => {
    const { business } = await openTestShift();
    const member = await addTestMember(business, roleKind);
    const { body } = await member.client
      .get(`${business.path}/shifts`)
      .query({ locationId: business.locationId });
    expect(body.items).toHaveLength(expectedCount);
  });
});
