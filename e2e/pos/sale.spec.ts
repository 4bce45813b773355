import { expect, test } from "@playwright/test";
import { expectCleanLedger, getStockQuantity, listTestSales } from "../support/api";
import {
  disconnectDevice,
  findButton,
  findText,
  reconnectDevice,
  signInThroughScreens
} from "../support/device";
import { API_URL } from "../support/environment";
import { addToCart, chargeCart, openRegister, payExactCash } from "../support/register";

test("a sale of 3 with 2 in stock is blocked", { tag: "@acceptance" }, async ({ page }) => {
  const { business } = await openRegister(page, { openingQuantity: "2" });
  await addToCart(page, "Oat milk", 3);
  await chargeCart(page);

  await expect(findText(page, "Insufficient stock")).toBeVisible();
  expect(await listTestSales(business)).toEqual([]);
});

test(
  "an offline cash sale is local, then syncs and reduces stock",
  { tag: "@acceptance" },
  async ({ page }) => {
    const { business, product } = await openRegister(page, { openingQuantity: "5" });
    await disconnectDevice(page);
    await addToCart(page, "Oat milk", 2);
    await payExactCash(page);
    await expect(findText(page, "Saved on this phone")).toBeVisible();

    await reconnectDevice(page);

    await expect(findText(page, "Synced")).toBeVisible();
    expect(await getStockQuantity(business, product)).toBe("3");
    await expectCleanLedger(business);
  }
);

test("an offline sale survives a restart and a 401, then syncs once", async ({ page }) => {
  const { business } = await openRegister(page, { openingQuantity: "5" });
  await disconnectDevice(page);
  await addToCart(page, "Oat milk");
  await payExactCash(page);
  await expect(findText(page, "Saved on this phone")).toBeVisible();
  await page.reload();
  await expect(findText(page, "Saved on this phone")).toBeVisible();

  await business.owner.request("POST", "/auth/signout", business.owner.tokens);
  await reconnectDevice(page);
  await signInThroughScreens(page, business.owner.email);

  await expect(findText(page, "Synced")).toBeVisible();
  await page.goto("/receipts");
  await expect(findText(page, /^POS-\d{4}-0001-/)).toHaveCount(1);
});

test("a sale whose response is lost is recorded once", async ({ page }) => {
  const { business, product } = await openRegister(page, { openingQuantity: "5" });
  await page.route(`${API_URL}/sales/sync`, route => route.fetch().then(() => route.abort()), {
    times: 1
  });
  await addToCart(page, "Oat milk", 2);
  await payExactCash(page);

  await expect(findText(page, "Synced")).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("3");
});

test("an offline register counts its own queued sales against the stock", async ({ page }) => {
  await openRegister(page, { openingQuantity: "1" });
  await disconnectDevice(page);
  await addToCart(page, "Oat milk");
  await payExactCash(page);
  await findButton(page, "New sale").click();
  await addToCart(page, "Oat milk");
  await chargeCart(page);

  await expect(findText(page, "Insufficient stock")).toBeVisible();
});

test("a quick cash amount shows the change to give", async ({ page }) => {
  await openRegister(page, { openingQuantity: "5" });
  await addToCart(page, "Oat milk");
  await chargeCart(page);
  await findButton(page, "£20").click();

  await expect(findText(page, "Change to give")).toBeVisible();
  await expect(findText(page, "£8.00").first()).toBeVisible();
});

test("a price changed during payment refuses the sale and restores the cart at the new price", async ({
  page
}) => {
  const { business, product } = await openRegister(page, { openingQuantity: "5" });
  await addToCart(page, "Oat milk");
  await chargeCart(page);
  await business.owner.request("PUT", `${business.path}/products/${product.id}`, {
    ...product,
    price: "20.00"
  });
  await findButton(page, /^Exact/).click();
  await findButton(page, "OK").click();

  await expect(findButton(page, "Charge £24.00")).toBeEnabled();
});

test("an offline sale reports on the true day when the device clock is 3 days slow", async ({
  page
}) => {
  const startTime = new Date();
  await page.clock.setSystemTime(startTime.getTime() - 3 * 24 * 60 * 60_000);
  const { business } = await openRegister(page);
  await disconnectDevice(page);
  await addToCart(page, "Oat milk");
  await payExactCash(page);
  await reconnectDevice(page);
  await expect(findText(page, "Synced")).toBeVisible();

  const [sale] = await listTestSales(business);
  expect(
    Math.round((Date.parse(sale.createdAt) - startTime.getTime()) / (24 * 60 * 60_000))
  ).toBeCloseTo(0);
});
