import { expect, test } from "@playwright/test";
import { expectCleanLedger, getStockQuantity } from "../support/api";
import { findButton, findText } from "../support/device";
import { addToCart, openRegister, payExactCash } from "../support/register";

async function sellTwoUnits(page, productOverrides = {}) {
  const shop = await openRegister(page, productOverrides);
  await addToCart(page, shop.product.name, 2);
  await payExactCash(page);
  await expect(findText(page, "Synced")).toBeVisible();
  return shop;
}

async function openRefund(page) {
  await page.goto("/receipts");
  await findButton(page, /^POS-/).click();
  await findButton(page, "Refund").click();
}

test("a partial refund puts its unit back in stock", async ({ page }) => {
  const { business, product } = await sellTwoUnits(page);
  await openRefund(page);
  await findButton(page, "One more Oat milk").click();
  await findButton(page, "Refund £12.00").click();

  await expect(findText(page, "Partly refunded")).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("4");
  await expectCleanLedger(business);
});

test("a full refund without restocking leaves the stock as it is", async ({ page }) => {
  const { business, product } = await sellTwoUnits(page);
  await openRefund(page);
  await findButton(page, "Select everything").click();
  await page.getByRole("switch", { name: "Put back in stock" }).click();
  await findButton(page, "Refund £24.00").click();

  await expect(page).toHaveTitle("Receipt");
  await expect(findText(page, "Refunded")).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("3");
});

test("the history finds a sale by its item", async ({ page }) => {
  await sellTwoUnits(page);
  await page.goto("/receipts");
  await page.getByRole("searchbox").fill("bread");
  await expect(findText(page, "Nothing matches “bread”")).toBeVisible();
  await page.getByRole("searchbox").fill("oat");

  await expect(findButton(page, /^POS-/)).toBeVisible();
});

test("a printed receipt shows markup in a name as text", async ({ page }) => {
  await sellTwoUnits(page, { name: "<b>Tea</b> & cake" });
  const popup = page.waitForEvent("popup");
  await findButton(page, "Print").click();

  await expect((await popup).getByRole("cell", { name: "<b>Tea</b> & cake" })).toBeVisible();
});
