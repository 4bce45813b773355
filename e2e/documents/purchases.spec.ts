import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity
} from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";
import { createSupplier, issueDocument } from "../support/purchases";

async function receiveQuantity(page, qty) {
  await findButton(page, "Receive goods").click();
  await findField(page, "Oat milk").fill(qty);
  await findButton(page, "Add to stock").click();
}

test("low stock is ordered, received in two parts, billed and paid", async ({ page }) => {
  const business = await createTestBusiness();
  const { id: preferredSupplierId } = await createSupplier(business);
  const product = await createTestProduct(business, {
    reorderLevel: "6",
    openingQuantity: "2",
    preferredSupplierId
  });
  await openAppAs(page, business.owner, "/products?status=lowStock");

  await findButton(page, "Reorder low stock").click();
  await findButton(page, "Create order for Mill Lane Bakery").click();
  await findButton(page, "Place order").click();
  await receiveQuantity(page, "4");
  await expect(findText(page, "4 of 10")).toBeVisible();
  await receiveQuantity(page, "6");
  await expect(findText(page, "10 of 10")).toBeVisible();

  await findButton(page, "Enter bill").click();
  await findButton(page, "Record bill").click();
  await findButton(page, "Record payment").click();
  await findButton(page, /^Save payment/).click();

  await expect(findText(page, "£48.00 paid").first()).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("12");
  await expectCleanLedger(business);
});

test("goods go back to the supplier with their credit note", async ({ page }) => {
  const business = await createTestBusiness();
  const product = await createTestProduct(business);
  const bill = await issueDocument(business, await createSupplier(business), "bill", [
    {
      productId: product.id,
      description: "Oat milk",
      qty: "2",
      unitsPerPack: "12",
      unitPrice: "48",
      taxRate: "0"
    }
  ]);
  await openAppAs(page, business.owner, bill.screenPath);

  await findButton(page, "More actions").click();
  await findButton(page, "Record a return or credit note").click();
  await findButton(page, /^Oat milk/).click();
  await findField(page, "Quantity").fill("1");
  await findButton(page, "Save item").click();
  await page.getByRole("switch", { name: "The goods go back to the supplier" }).check();
  await findButton(page, "Record credit note").click();

  await expect(findText(page, "Partly paid")).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("17");
  await expectCleanLedger(business);
});
