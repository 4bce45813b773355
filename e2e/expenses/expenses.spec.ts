import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { pickDate } from "../support/dates";
import { findButton, findField, findText, openAppAs } from "../support/device";

async function fillExpense(page) {
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, "/expenses");
  await findButton(page, "Add expense").first().click();
  await findField(page, "Amount paid").fill("28,80");
  await findField(page, "Tax included").fill("4.80");
  await findButton(page, /^Category/).click();
  await page.getByRole("dialog").getByRole("radio", { name: "Supplies" }).click();
  return business;
}

test("an expense shows its receipt photo", async ({ page }) => {
  await fillExpense(page);
  const photo = { name: "receipt.png", mimeType: "image/png", buffer: await page.screenshot() };
  page.on("filechooser", chooser => chooser.setFiles(photo));
  await findButton(page, "Add photo").click();
  await findButton(page, "Choose from library").click();
  await expect(findButton(page, "Remove photo 1")).toBeVisible();
  await findButton(page, "Save expense").click();
  await findButton(page, /£28.80$/).click();

  await expect(page.getByRole("img", { name: "Receipt" })).toHaveJSProperty("naturalWidth", 390);
});

test("a back-dated expense leaves the bank account on its date", async ({ page }) => {
  const business = await fillExpense(page);
  await pickDate(page, "Date", "2025-03-04");
  await findButton(page, "Save expense").click();
  await expect(page).toHaveTitle("ExpenseList");
  await page.goto("/accounts/bank");

  await expect(findButton(page, "Expense 4 Mar 2025 -£28.80")).toBeVisible();
  await expectCleanLedger(business);
});

test("a transfer reaches the bank less its fee", async ({ page }) => {
  await openAppAs(page, (await createTestBusiness()).owner, "/accounts");
  await findButton(page, "Record money in or out").click();
  await findButton(page, /^Transfer/).click();
  await findField(page, "Amount").fill("100");
  await findField(page, "Fee").fill("1.69");
  await expect(findText(page, "£98.31 arrives.")).toBeVisible();
  await findButton(page, "Save").click();

  await expect(findButton(page, "Bank account Bank £98.31")).toBeVisible();
});

test("a new account takes an opening balance", async ({ page }) => {
  await openAppAs(page, (await createTestBusiness()).owner, "/accounts/new");
  await findField(page, "Account name").fill("Savings");
  await findButton(page, "Save").click();
  await findButton(page, "Opening balance").click();
  await findField(page, "Amount").fill("250");
  await findButton(page, "Save").click();

  await expect(findText(page, "+£250.00")).toBeVisible();
});
