import Big from "big.js";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateDocumentTotals } from "../src";

function buildLine(qty, unitPrice, taxRate = "0", discounts = {}) {
  return { qty, unitPrice, taxRate, discountPct: "0", ...discounts };
}

function formatTotals(lines, settings = {}) {
  const totals = calculateDocumentTotals({
    currency: "GBP",
    pricesIncludeTax: false,
    lines,
    ...settings
  });
  return `${totals.subtotal} / ${totals.tax} / ${totals.total}`;
}

describe("calculateDocumentTotals", () => {
  it("rounds a half cent of tax up", () => {
    expect(formatTotals([buildLine("1", "140.00", "0.09975")])).toBe("140.00 / 13.97 / 153.97");
  });

  it("returns zero for a 100% discount", () => {
    expect(formatTotals([buildLine("2.25", "64.22", "0", { discountPct: "100" })])).toBe(
      "0.00 / 0.00 / 0.00"
    );
  });

  it("rounds tax on each line separately", () => {
    const line = buildLine("1", "0.99", "0.19");
    expect(formatTotals([line, line, line])).toBe("2.97 / 0.57 / 3.54");
  });

  it("rounds tax once for a line of several units", () => {
    expect(formatTotals([buildLine("3", "0.99", "0.19")])).toBe("2.97 / 0.56 / 3.53");
  });

  it("taxes the rounded discounted amount", () => {
    expect(formatTotals([buildLine("1", "17.49", "0.19", { discountPct: "15" })])).toBe(
      "14.87 / 2.83 / 17.70"
    );
  });

  it("does not round a unit price with five decimals", () => {
    expect(formatTotals([buildLine("1000", "0.02925")])).toBe("29.25 / 0.00 / 29.25");
  });

  it("extracts tax from a price that includes it", () => {
    expect(formatTotals([buildLine("1", "9.99", "0.2")], { pricesIncludeTax: true })).toBe(
      "8.32 / 1.67 / 9.99"
    );
  });

  it("subtracts discountAmount before adding tax", () => {
    expect(formatTotals([buildLine("1", "12.00", "0.2", { discountAmount: "5.00" })])).toBe(
      "7.00 / 1.40 / 8.40"
    );
  });

  it("subtracts discountAmount before extracting tax", () => {
    const line = buildLine("1", "12.00", "0.2", { discountAmount: "5.00" });
    expect(formatTotals([line], { pricesIncludeTax: true })).toBe("5.83 / 1.17 / 7.00");
  });

  it("uses no decimals for JPY", () => {
    expect(formatTotals([buildLine("1", "455", "0.1")], { currency: "JPY" })).toBe(
      "455 / 46 / 501"
    );
  });

  it("uses three decimals for TND", () => {
    expect(formatTotals([buildLine("3", "1.255", "0.19")], { currency: "TND" })).toBe(
      "3.765 / 0.715 / 4.480"
    );
  });

  it("returns a total equal to subtotal plus tax for any lines", () => {
    const generateDecimal = (max, divisor) =>
      fc.nat(max).map(value => new Big(value).div(divisor).toFixed());
    const line = fc.record({
      qty: generateDecimal(50_000, 1000),
      unitPrice: generateDecimal(99_999_999, 10_000),
      taxRate: generateDecimal(3000, 10_000),
      discountPct: generateDecimal(100, 1)
    });
    const input = fc.record({
      currency: fc.constantFrom("GBP", "JPY", "KWD"),
      pricesIncludeTax: fc.boolean(),
      lines: fc.array(line)
    });
    fc.assert(
      fc.property(input, document => {
        const { subtotal, tax, total } = calculateDocumentTotals(document);
        expect(new Big(subtotal).plus(tax).eq(total)).toBe(true);
      }),
      { seed: 2027 }
    );
  });
});
