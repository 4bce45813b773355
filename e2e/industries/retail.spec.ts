import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity
} from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";
import { createSupplier } from "../support/purchases";
import { scanBarcode } from "../support/scanner";

const BARCODE = "5012345678900";

test("low stock is ordered and scanned in, which updates its cost", async ({ page }) => {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, {
    sku: "OAT-1",
    barcode: BARCODE,
    reorderLevel: "3",
    openingQuantity: "2",
    preferredSupplierId: (await createSupplier(business)).id
  });
  await openAppAs(page, business.owner, "/workspace");

  await findButton(page, "Running low: 1").click();
  await findButton(page, "Reorder low stock").click();
  await findButton(page, "Create order for Mill Lane Bakery").click();
  await findButton(page, "Edit").click();
  await findButton(page, /^Oat milk/).click();
  await findField(page, "Price").fill("5");
  await findButton(page, "Save item").click();
  await findButton(page, "Save draft").click();
  await findButton(page, "Place order").click();

  await findButton(page, "Receive goods").click();
  await findButton(page, "Scan the delivery in").click();
  await expect(findField(page, "Barcode or SKU")).toBeEditable();
  await scanBarcode(page, BARCODE);
  await expect(findText(page, "Oat milk: 1 of 4")).toBeVisible();
  await findField(page, "Barcode or SKU").fill("oat-1");
  await findField(page, "Barcode or SKU").press("Enter");
  await findButton(page, "Add to stock").click();

  await expect(findButton(page, /Oat milk.*Up from £4\.00.*£4\.50/)).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("4");
  await expectCleanLedger(business);
});

test("a sheet of shelf labels is printed for the chosen product", async ({ page }) => {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, { barcode: BARCODE });
  await openAppAs(page, business.owner, "/workspace");

  await findButton(page, "Shelf labels").click();
  await findButton(page, "Add a product").click();
  await findButton(page, /^Oat milk/).click();
  await findField(page, "Copies of Oat milk").fill("12");
  const responsePromise = page.waitForResponse(
    response =>
      response.url().includes(`items=${product.id}:12`) && response.request().method() === "GET"
  );
  await findButton(page, "Print 12 labels").click();

  expect((await responsePromise).headers()["content-type"]).toBe("application/pdf");
});
