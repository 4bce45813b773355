import { expect, test } from "@playwright/test";
import { createTestBusiness } from "../support/api";
import { findButton, findText, openAppAs, waitUntilCached } from "../support/device";
import { API_URL } from "../support/environment";
import { importFile } from "../support/imports";
import { addToCart, openRegister, openShift, payExactCash } from "../support/register";

const PRODUCT_COUNT = 400;
const MAX_MOUNTED_ITEM_COUNT = 60;

/** Unlike an offline device, this one does not know that no answer will come. */
function leaveRequestsUnanswered(page) {
  return page.route(`${API_URL}/**`, () => undefined);
}

test("the register shows its products before the server answers", async ({ page }) => {
  const { product } = await openRegister(page);
  await leaveRequestsUnanswered(page);
  await page.reload();
  await expect(findText(page, product.name)).toBeVisible({ timeout: 10_000 });
});

test("the Workspace shows today's sales before the server answers", async ({ page }) => {
  const { product } = await openRegister(page);
  await addToCart(page, product.name);
  await payExactCash(page);
  await expect(findButton(page, "New sale")).toBeVisible();
  await page.goto("/workspace");
  await waitUntilCached(page, '"total":"12.00"');

  await leaveRequestsUnanswered(page);
  await page.reload();
  await expect(findText(page, "£12.00")).toBeVisible({ timeout: 10_000 });
});

async function importManyProducts(page) {
  const business = await createTestBusiness();
  const rows = Array.from({ length: PRODUCT_COUNT }, (_row, index) => `Item ${1000 + index},1.00`);
  await openAppAs(page, business.owner, "/products/import");
  await importFile(page, ["Name,Price", ...rows].join("\n"));
}

async function countItemsMountedAtEnd(page) {
  const items = findText(page, /^Item \d{4}$/);
  await items.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(findText(page, `Item ${999 + PRODUCT_COUNT}`)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  return items.count();
}

test("the product list mounts a bounded number of rows", async ({ page }) => {
  await importManyProducts(page);
  await page.goto("/products");
  expect(await countItemsMountedAtEnd(page)).toBeLessThan(MAX_MOUNTED_ITEM_COUNT);
});

test("the register mounts a bounded number of tiles", async ({ page }) => {
  await importManyProducts(page);
  await page.goto("/pos");
  await openShift(page);
  expect(await countItemsMountedAtEnd(page)).toBeLessThan(MAX_MOUNTED_ITEM_COUNT);
});
