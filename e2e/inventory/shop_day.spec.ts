import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import {
  disconnectDevice,
  findButton,
  findText,
  openAppAs,
  reconnectDevice
} from "../support/device";
import { importFile } from "../support/imports";
import { addToCart, chargeCart, closeShift, openShift, payExactCash } from "../support/register";
import { countProduct, reviewCount } from "../support/stock";

const CATALOGUE =
  "Stock list\n\nName;Price;Cost;Stock;VAT\nOat milk;2,50;1,10;10;20%\nSourdough;4,20;1,90;6;0%";

test("a shop's day from import to shift close balances to the cent", async ({ page }) => {
  test.slow();
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, "/products");

  await test.step("import the catalogue", async () => {
    await findButton(page, "Import products").click();
    await importFile(page, CATALOGUE);
    await expect(findText(page, "10 left")).toBeVisible();
  });

  await test.step("sell 2 oat milk for 6.00 in cash, and refund one", async () => {
    await page.goto("/pos");
    await openShift(page, "100");
    await addToCart(page, "Oat milk", 2);
    await payExactCash(page);
    await expect(findText(page, "Synced")).toBeVisible();
    await findButton(page, "Back").click();
    await findButton(page, "Receipts").click();
    await findButton(page, /^POS-/).click();
    await findButton(page, "Refund").click();
    await findButton(page, "One more Oat milk").click();
    await findButton(page, "Refund £3.00").click();
    await expect(findText(page, "Partly refunded")).toBeVisible();
  });

  await test.step("sell sourdough for 8.40 in cash and 4.20 by card during an outage", async () => {
    await page.goto("/pos");
    await addToCart(page, "Sourdough", 2);
    await disconnectDevice(page);
    await payExactCash(page);
    await findButton(page, "New sale").click();
    await addToCart(page, "Sourdough");
    await chargeCart(page);
    await findButton(page, /^Card/).click();
    await expect(findText(page, "Saved on this phone")).toBeVisible();
    await reconnectDevice(page);
    await expect(findText(page, "Synced")).toBeVisible();
  });

  await test.step("count one oat milk fewer than expected", async () => {
    await page.goto("/stock/count");
    await countProduct(page, "Oat milk", "8");
    await reviewCount(page);
    await expect(findText(page, "Counted 8 · expected 9")).toBeVisible();
    await findButton(page, "Finish count").click();
    await expect(findButton(page, /^Count of 1 product/)).toBeVisible();
  });

  await test.step("close the shift with 111.00 against an expected 111.40", async () => {
    await page.goto("/pos");
    await closeShift(page, "111");
    await expect(findText(page, "£0.40 short")).toBeVisible();
  });

  const { items } = await business.owner.request("GET", `${business.path}/products`);
  expect(items.map(product => product.stock[0].quantity)).toEqual(["8", "3"]);
  await expectCleanLedger(business);
});
