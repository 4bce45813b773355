import Big from "big.js";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateAccountCredit, calculateRefundShare, spreadDiscount, sumDecimals } from "../src";

function spreadOver(discount, amounts, currency = "GBP") {
  return spreadDiscount(
    discount,
    amounts.map(amount => new Big(amount)),
    currency
  );
}

const toAmount = cents => new Big(cents).div(100);

describe("spreadDiscount", () => {
  it("gives a leftover cent to the first of equal lines", () => {
    expect(spreadOver("1.00", ["5", "5", "5"])).toEqual(["0.34", "0.33", "0.33"]);
  });

  it("gives a leftover cent to the largest remainder", () => {
    expect(spreadOver("1.00", ["1", "2"])).toEqual(["0.33", "0.67"]);
  });

  it("uses whole units for JPY", () => {
    expect(spreadOver("100", ["100", "200"], "JPY")).toEqual(["33", "67"]);
  });

  it("reduces a discount that exceeds the lines", () => {
    expect(spreadOver("9", ["1", "0", "2"])).toEqual(["1.00", "0.00", "2.00"]);
  });

  it("returns shares that add up to the discount for any lines", () => {
    const amounts = fc.array(fc.nat(100_000).map(toAmount));
    const property = fc.property(amounts, fc.nat(100), (lineAmounts, percentage) => {
      const discount = sumDecimals(lineAmounts).times(percentage).div(100).round(2);
      expect(sumDecimals(spreadOver(discount, lineAmounts)).toFixed()).toBe(discount.toFixed());
    });
    fc.assert(property, { seed: 2027 });
  });
});

describe("calculateRefundShare", () => {
  it("refunds the shelf price for one of two tax-inclusive units", () => {
    const line = { qty: "2", refundedQty: "0", tax: "3.33", total: "19.98" };
    expect(calculateRefundShare(line, "1", "GBP").total).toBe("9.99");
  });

  it("returns non-negative shares that add up to the line for any split", () => {
    const parts = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 });
    const property = fc.property(parts, fc.nat(5000), fc.nat(1000), (grams, netCents, taxCents) => {
      const quantities = grams.map(value => new Big(value).div(1000).toFixed());
      const line = {
        qty: sumDecimals(quantities).toFixed(),
        tax: toAmount(taxCents).toFixed(2),
        total: toAmount(netCents + taxCents).toFixed(2)
      };
      const shares = quantities.map((qty, index) =>
        calculateRefundShare(
          { ...line, refundedQty: sumDecimals(quantities.slice(0, index)).toFixed() },
          qty,
          "GBP"
        )
      );
      expect(sumDecimals(shares.map(share => share.total)).toFixed(2)).toBe(line.total);
      expect(sumDecimals(shares.map(share => share.tax)).toFixed(2)).toBe(line.tax);
      expect(JSON.stringify(shares)).not.toContain("-");
    });
    fc.assert(property, { seed: 2027 });
  });
});

describe("calculateAccountCredit", () => {
  it("is limited to what earlier refunds left on account", () => {
    const sale = {
      tenders: [{ method: "account", amount: "10" }],
      refunds: [{ accountAmount: "6" }]
    };
    expect(calculateAccountCredit(sale, "6", "GBP")).toBe("4.00");
  });
});
