import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";
import {
  buildRefund,
  buildSale,
  buildSaleLine,
  buildShift,
  getBusinessResource,
  postRefund,
  postShiftCount,
  syncSale
} from "../support/sales";
import { clock } from "../support/test_server";

async function sellProduct(qty, productOverrides = {}, lineOverrides = {}) {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, productOverrides);
  const sale = buildSale(business, [buildSaleLine(product, qty, lineOverrides)]);
  await syncSale(business.owner, sale);
  return {
    business,
    product,
    sale,
    refundUnits: (refundQty = "1", overrides = {}) =>
      postRefund(business, sale, buildRefund(sale, refundQty, overrides)),
    getSale: () => getBusinessResource(business, `/sales/${sale.id}`)
  };
}

describe("a refund", () => {
  it("returns the 10.61 paid for 10.10 at 5% tax", async () => {
    const { refundUnits, getSale } = await sellProduct("1", { price: "10.10", taxRate: "0.05" });
    await refundUnits().expect(204);
    expect(await getSale()).toMatchObject({ total: "10.61", refundedTotal: "10.61" });
  });

  it("adds up to 61.16 over three units, and refuses a fourth", async () => {
    const { refundUnits, getSale } = await sellProduct(
      "3",
      { price: "19.99" },
      { discountPct: "15" }
    );
    for (let index = 0; index < 3; index++) await refundUnits().expect(204);
    expect((await getSale()).refundedTotal).toBe("61.16");
    expect((await refundUnits()).body.code).toBe("REFUND_EXCEEDS_SALE");
  });

  it("restocks at the line's cost", async () => {
    const { business, product, refundUnits } = await sellProduct("2");
    await refundUnits().expect(204);
    expect((await getProductStock(business, product)).quantity).toBe("4");
    expect(await getBalance(business, "costOfGoodsSold")).toBe("4.00");
    await expectCleanLedger(business);
  });

  it("moves no stock without restocking", async () => {
    const { business, product, refundUnits } = await sellProduct("2");
    await refundUnits("2", { restocksItems: false }).expect(204);
    expect((await getProductStock(business, product)).quantity).toBe("3");
    await expectCleanLedger(business);
  });

  it("is recorded once when it is sent twice concurrently", async () => {
    const { business, sale, getSale } = await sellProduct("2");
    const refund = buildRefund(sale);
    await Promise.all([1, 2].map(() => postRefund(business, sale, refund).expect(204)));
    expect((await getSale()).refunds).toHaveLength(1);
  });

  it("gives the last unit to one of two concurrent refunds", async () => {
    const { refundUnits } = await sellProduct("1");
    const responses = await Promise.all([refundUnits(), refundUnits()]);
    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it("belongs to the shift that paid it", async () => {
    const { business, refundUnits } = await sellProduct("1");
    clock.advanceMinutes(5);
    const shift = buildShift(business);
    await refundUnits("1", { shift }).expect(204);
    expect((await getBusinessResource(business, `/shifts/${shift.id}`)).expectedCash).toBe("88.00");
  });

  it("is subtracted from the day's takings", async () => {
    const { business, refundUnits } = await sellProduct("2");
    await refundUnits().expect(204);
    const summary = await getBusinessResource(
      business,
      `/workspace?locationId=${business.locationId}`
    );
    expect(JSON.stringify(summary.dailySales.at(-1))).toContain("12.00");
  });

  it("returns 409 SHIFT_CLOSED in a closed shift", async () => {
    const { business, sale, refundUnits } = await sellProduct("1");
    await postShiftCount(business, sale.shift, "112").expect(204);
    expect((await refundUnits()).body.code).toBe("SHIFT_CLOSED");
  });

  it("returns 422 when a line is listed twice", async () => {
    const { refundUnits } = await sellProduct("1");
    const line = { lineNumber: 1, qty: "1" };
    expect((await refundUnits("1", { lines: [line, line] })).status).toBe(422);
  });

  it.each(["sale", "shift"])("returns 403 when the %s is at another location", async subject => {
    const { business, sale } = await sellProduct("1");
    const branchId = await addTestLocation(business);
    const manager = await addTestMember(business, "manager", [
      subject === "sale" ? branchId : business.locationId
    ]);
    const refund = buildRefund(sale, "1", {
      shift: buildShift(business, { locationId: branchId })
    });
    expect((await postRefund(business, sale, refund, manager)).body.code).toBe("LOCATION_DENIED");
  });
});
