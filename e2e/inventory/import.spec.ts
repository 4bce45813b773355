import { text } from "node:stream/consumers";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "../support/api";
import { findButton, findText, openAppAs, openTab } from "../support/device";
import { chooseImportFile, importFile } from "../support/imports";

async function openImport(page, kind) {
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, `/${kind}/import`);
}

test("a corrected column match changes the preview", async ({ page }) => {
  await openImport(page, "products");
  await chooseImportFile(page, "Name;Price;Shelf\nTea;1,00;2,75");
  await findButton(page, "Price: Price").click();
  await page.getByRole("radio", { name: "Shelf" }).click();
  await findButton(page, "Preview").click();

  await expect(findText(page, "£2.75")).toBeVisible();
});

test("a skipped row shows its number and reason", async ({ page }) => {
  await openImport(page, "products");
  await chooseImportFile(page, "Name,Price\nTea,2\nFlowers,variable");
  await findButton(page, "Preview").click();
  await page.getByRole("radio", { name: "Skipped 1" }).click();

  await expect(findText(page, "Row 3 · Price “variable” isn't valid")).toBeVisible();
});

test("a file that is not UTF-8 says how to save it", async ({ page }) => {
  await openImport(page, "products");
  await chooseImportFile(page, Buffer.from("Name,Price\nCafé,2", "latin1"));

  await expect(findText(page, /Save it as “CSV UTF-8”/)).toBeVisible();
});

test("a contact imported from a vCard appears in the list", async ({ page }) => {
  await openImport(page, "contacts");
  await importFile(page, "BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Ada Byron\r\nEND:VCARD\r\n");
  await openTab(page, "Workspace");
  await findButton(page, "Contacts").click();

  await expect(findText(page, "Ada Byron")).toBeVisible();
});

test("the product list exports as CSV", async ({ page }) => {
  const business = await createTestBusiness();
  await createTestProduct(business, { name: "Oat milk", sku: "MILK-1" });
  await openAppAs(page, business.owner, "/products");
  const download = page.waitForEvent("download");
  await findButton(page, "Import or export").click();
  await findButton(page, /^Export as CSV/).click();

  expect(await text(await (await download).createReadStream())).toContain("Oat milk,MILK-1");
});
