import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity,
  signInDemoUser
} from "../support/api";
import {
  disconnectDevice,
  findButton,
  findField,
  findText,
  openAppAs,
  reconnectDevice,
  waitUntilCached
} from "../support/device";
import { scanBarcode } from "../support/scanner";
import { countProduct, reviewCount } from "../support/stock";

/** A new business is limited to one location, and the demo grocery has two. */
async function getDemoGrocery() {
  const owner = await signInDemoUser("Owner");
  const [{ business, locations }] = await owner.request("GET", "/me/memberships");
  return { ...business, owner, path: `/businesses/${business.id}`, locationId: locations[0].id };
}

test("an adjustment changes the stock and shows in the product's moves", async ({ page }) => {
  const business = await createTestBusiness();
  const product = await createTestProduct(business);
  await openAppAs(page, business.owner, `/products/${product.id}`);

  await findButton(page, "Adjust").click();
  await findField(page, "Quantity").fill("2");
  await findButton(page, /^Reason/).click();
  await page.getByRole("radio", { name: "Damaged" }).click();
  await findButton(page, "Save adjustment").click();

  await expect(findText(page, "3 left")).toBeVisible();
  await expect(findButton(page, /^Damaged.*−2/)).toBeVisible();
  await expectCleanLedger(business);
});

test("a transfer is refused above the stock, and then moves it", async ({ page }) => {
  const business = await getDemoGrocery();
  const product = await createTestProduct(business, { name: "Yeast extract" });
  await openAppAs(page, business.owner, `/products/${product.id}`);

  await findButton(page, "Transfer").click();
  await findField(page, "Quantity of Yeast extract").fill("6");
  await findButton(page, "Transfer stock").click();
  await expect(findText(page, /Insufficient stock. Only 5 left/)).toBeVisible();
  await findField(page, "Quantity of Yeast extract").fill("2");
  await findButton(page, "Transfer stock").click();

  await expect(findText(page, "3 left")).toBeVisible();
  await expect(findText(page, "2 left")).toBeVisible();
  await expectCleanLedger(business);
});

test("an offline count survives a restart and syncs on reconnecting", async ({ page }) => {
  const business = await createTestBusiness();
  const milk = await createTestProduct(business, { barcode: "036000291452" });
  const apples = await createTestProduct(business, { name: "Apples", unit: "kg" });
  await openAppAs(page, business.owner, "/stock/count");
  await expect(findText(page, "Apples")).toBeVisible();
  await waitUntilCached(page, "Corner Shop");
  await disconnectDevice(page);

  await findButton(page, "Scan barcode").click();
  await scanBarcode(page, "0036000291452");
  await scanBarcode(page, "036000291452");
  await countProduct(page, "Apples", "6.5");
  await page.reload();
  await reviewCount(page);
  await expect(findText(page, "Counted 2 · expected 5")).toBeVisible();
  await findButton(page, "Finish count").click();
  await expect(findText(page, "Saved on this phone")).toBeVisible();
  await reconnectDevice(page);

  await expect(findButton(page, /^Count of 2 products/)).toBeVisible();
  expect([
    await getStockQuantity(business, milk),
    await getStockQuantity(business, apples)
  ]).toEqual(["2", "6.5"]);
  await expectCleanLedger(business);
});
