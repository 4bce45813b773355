import { expect, test } from "@playwright/test";
import { expectCleanLedger, getStockQuantity, listTestSales } from "../support/api";
import { disconnectDevice, findButton, findField, findText } from "../support/device";
import { addToCart, chargeCart, openCart, openRegister, payExactCash } from "../support/register";
import { scanBarcode } from "../support/scanner";

test("a one-item cash sale takes three taps", async ({ page }) => {
  const { business } = await openRegister(page);
  await findButton(page, /^Add Oat milk/).click();
  await findButton(page, /^Charge/).click();
  await findButton(page, /^Exact/).click();

  await expect(findText(page, "Synced")).toBeVisible();
  expect(await listTestSales(business)).toMatchObject([{ total: "12.00" }]);
});

test("the camera keeps scanning while offline", async ({ page }) => {
  await openRegister(page, { barcode: "036000291452" });
  await disconnectDevice(page);
  await findButton(page, "Scan barcodes").click();
  await scanBarcode(page, "0036000291452");

  await expect(findButton(page, "Charge £12.00")).toBeEnabled();
  await expect(findButton(page, "Stop scanning")).toBeVisible();
});

test("a keyboard scanner adds its product and clears the search", async ({ page }) => {
  await openRegister(page, { barcode: "0036000291452" });
  await page.getByRole("searchbox").pressSequentially("036000291452\n");

  await expect(findButton(page, "Charge £12.00")).toBeEnabled();
  await expect(page.getByRole("searchbox")).toHaveValue("");
});

test("a product sold by weight takes its weight from stock", async ({ page }) => {
  const { business, product } = await openRegister(page, { name: "Apples", unit: "kg" });
  await addToCart(page, "Apples");
  await findField(page, "Quantity").fill("0.75");
  await findButton(page, /^Add to cart/).click();
  await payExactCash(page);

  await expect(findText(page, "Synced")).toBeVisible();
  expect(await getStockQuantity(business, product)).toBe("4.25");
});

test("a line discount and a cart discount survive a restart", async ({ page }) => {
  const { business } = await openRegister(page);
  await addToCart(page, "Oat milk", 2);
  await openCart(page);
  await findButton(page, "Edit Oat milk").click();
  await findField(page, "Discount").fill("25");
  await findButton(page, "Apply").click();
  await findButton(page, "Add a discount").click();
  await page.getByRole("radio", { name: "Amount" }).click();
  await findField(page, "Discount").fill("5");
  await findButton(page, "Apply").click();
  await expect(findText(page, "£5.00 off")).toBeVisible();
  await page.reload();
  await payExactCash(page);

  await expect(findText(page, "Synced")).toBeVisible();
  expect(await listTestSales(business)).toMatchObject([{ total: "12.00" }]);
  await expectCleanLedger(business);
});

test("a held cart resumes after another sale", async ({ page }) => {
  await openRegister(page);
  await addToCart(page, "Oat milk", 3);
  await openCart(page);
  await findButton(page, "Hold cart").click();
  await addToCart(page, "Oat milk");
  await payExactCash(page);
  await findButton(page, "New sale").click();
  await findButton(page, "1 held cart").click();
  await findButton(page, /^Held at/).click();

  await expect(findButton(page, "Charge £36.00")).toBeEnabled();
});

test("a split payment gives change from its cash part", async ({ page }) => {
  const { business } = await openRegister(page);
  await addToCart(page, "Oat milk");
  await chargeCart(page);
  await findButton(page, /^Split payment/).click();
  await findField(page, "Card").fill("8");
  await findField(page, "Cash received").fill("5");
  await findButton(page, "Take payment").click();

  await expect(findText(page, "Change to give")).toBeVisible();
  expect((await listTestSales(business))[0].tenders).toEqual([
    { method: "cash", amount: "4.00" },
    { method: "card", amount: "8.00" }
  ]);
});

async function sellOnAccount(page) {
  const { business } = await openRegister(page);
  const customer = await business.owner.request("POST", `${business.path}/contacts`, {
    id: crypto.randomUUID(),
    name: "Grace Hopper",
    kind: "customer"
  });
  await addToCart(page, "Oat milk");
  await chargeCart(page);
  await findButton(page, /^On account/).click();
  await findButton(page, /Grace Hopper/).click();
  await findButton(page, /Add to Grace Hopper's balance/).click();
  await expect(findText(page, "Customer: Grace Hopper")).toBeVisible();
  return { business, customer };
}

test("an on-account sale shows in the customer's balance", async ({ page }) => {
  const { business, customer } = await sellOnAccount(page);
  await page.goto(`/contacts/${customer.id}`);

  await expect(findText(page, "Left to pay").locator("..")).toContainText("£12.00");
  await expectCleanLedger(business);
});

test("an on-account sale is shared as an invoice", async ({ page }) => {
  await sellOnAccount(page);
  const download = page.waitForEvent("download");
  await findButton(page, "Share as an invoice").click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});
