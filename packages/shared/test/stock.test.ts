import { describe, expect, it } from "vitest";
import { findStockShortages, getStockStatus } from "../src";

describe("findStockShortages", () => {
  it("adds up all lines of one product", () => {
    const lines = [
      { productId: "milk", qty: "2" },
      { productId: "milk", qty: "1" }
    ];
    expect(findStockShortages(lines, () => "2")).toEqual([
      { productId: "milk", requestedQuantity: "3", availableQuantity: "2" }
    ]);
  });

  it("ignores a product that does not track inventory", () => {
    expect(findStockShortages([{ productId: "delivery", qty: "9" }], () => null)).toEqual([]);
  });
});

describe("getStockStatus", () => {
  it("reports a negative level as oversold when negative stock is off", () => {
    expect(getStockStatus("-1", false)).toEqual({ quantity: "0", oversoldQuantity: "1" });
  });

  it("reports a negative level unchanged when negative stock is on", () => {
    expect(getStockStatus("-1", true)).toEqual({ quantity: "-1", oversoldQuantity: "0" });
  });
});
