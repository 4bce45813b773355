import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity
} from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";

test("a bill of materials becomes a work order, whose output is stocked at its real cost", async ({
  page
}) => {
  const business = await createTestBusiness({ industry: "manufacturing" });
  const milk = await createTestProduct(business, {
    name: "Raw milk",
    unit: "l",
    cost: "0.50",
    openingQuantity: "90"
  });
  const salt = await createTestProduct(business, {
    name: "Salt",
    unit: "kg",
    cost: "2.00",
    openingQuantity: "5"
  });
  const cheddar = await createTestProduct(business, {
    name: "Cheddar",
    cost: null,
    openingQuantity: null
  });
  await openAppAs(page, business.owner, "/workspace");

  await findButton(page, "Bills of materials").click();
  await findButton(page, "New bill of materials").first().click();
  await findButton(page, /^Cheddar/).click();
  await findField(page, "One batch makes").fill("4");
  for (const [name, qty] of [
    ["Raw milk", "10"],
    ["Salt", "100"]
  ]) {
    await findButton(page, "Add a component").click();
    await findButton(page, new RegExp(`^${name}`)).click();
    await findField(page, `Quantity of ${name}`).fill(qty);
  }
  await page.getByText("Gram", { exact: true }).click();
  await findButton(page, "Save bill of materials").click();
  await expect(findText(page, "£1.30")).toBeVisible();

  await findButton(page, "New work order").click();
  await findField(page, "Quantity to make").fill("40");
  await findButton(page, "Plan work order").click();
  await expect(findText(page, "10 L short")).toBeVisible();

  await findButton(page, "Complete work order").click();
  await findButton(page, "Add to stock").click();
  await expect(page.getByText(/Insufficient stock. Only 90 left of Raw milk/)).toBeVisible();
  await findField(page, "Quantity made").fill("32");
  await findField(page, "Raw milk").fill("88");
  await findButton(page, "Add to stock").click();

  await expect(findText(page, "£46.00")).toBeVisible();
  await expect(findText(page, "£1.44")).toBeVisible();
  const quantities = await Promise.all(
    [milk, salt, cheddar].map(product => getStockQuantity(business, product))
  );
  expect(quantities).toEqual(["2", "4", "32"]);
  await expectCleanLedger(business);
});
