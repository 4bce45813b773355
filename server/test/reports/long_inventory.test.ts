import { beforeAll, describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { createTestProduct } from "../support/products";
import { getReport, requestReport } from "../support/reports";

let business;

// The products are worth 1.00, 2.00 and so on up to 103.00, and all are low.
beforeAll(async () => {
  business = await createTestBusiness();
  for (let cost = 1; cost <= 103; cost++)
    await createTestProduct(business, {
      name: `Product ${cost}`,
      cost: String(cost),
      openingQuantity: "1",
      reorderLevel: "5"
    });
});

describe("an inventory of more than 100 products", () => {
  it.each([
    ["byProduct", "Product 103", "6.00"],
    ["lowStock", "Product 1", "306.00"]
  ])("starts %s with %s, and merges the rest into %s", async (key, firstLabel, remainder) => {
    const { sections } = await getReport(business, "inventory");
    const { rows } = sections.find(section => section.key === key);

    expect(rows[0].label).toBe(firstLabel);
    expect(rows.slice(100)).toMatchObject([{ label: "remainder", amount: remainder }]);
  });

  it("has the value of all products as its headline", async () => {
    expect((await getReport(business, "inventory")).headline.amount).toBe("5356.00");
  });

  it("exports every product, in both lists", async () => {
    const { text } = await requestReport(business, "inventory/csv").expect(200);

    expect(text.match(/Product \d+/g)).toHaveLength(2 * 103);
  });
});
