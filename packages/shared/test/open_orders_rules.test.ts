import { expect, it } from "vitest";
import { splitEqually } from "../src/open_orders_rules";

it.each([
  ["10.00", 3, "GBP", ["3.34", "3.33", "3.33"]],
  ["0.01", 2, "GBP", ["0.01", "0.00"]],
  ["0.00", 2, "GBP", ["0.00", "0.00"]],
  ["1001", 2, "JPY", ["501", "500"]]
])("splits %s between %i in %s as %j", (amount, shareCount, currency, expectedShares) => {
  expect(splitEqually(amount, shareCount, currency)).toEqual(expectedShares);
});
