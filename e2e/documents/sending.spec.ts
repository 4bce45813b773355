import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestBusiness, generateEmail, listMail } from "../support/api";
import { findButton, findText, openAppAs } from "../support/device";
import { issueDocument } from "../support/purchases";

async function openSalesDocument(page, kind) {
  const business = await createTestBusiness();
  const email = generateEmail();
  const input = { id: randomUUID(), name: "Καφενείο Ψαρρά", kind: "customer", email };
  const customer = await business.owner.request("POST", `${business.path}/contacts`, input);
  const document = await issueDocument(business, customer, kind, [
    { description: "Catering", qty: "1", unitPrice: "100", taxRate: "0.2" }
  ]);
  await openAppAs(page, business.owner, document.screenPath);
  return { document, email };
}

test("a customer without an account or JavaScript accepts an emailed quotation", async ({
  page,
  browser
}) => {
  const { email } = await openSalesDocument(page, "quote");
  await findButton(page, "Send").click();
  await findButton(page, /^Email/).click();
  await findButton(page, "Send email").click();
  await expect(findText(page, "Emailed")).toBeVisible();

  const [mail] = await listMail(email);
  const customerPage = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await customerPage.goto(mail.text.match(/http\S+/)[0]);
  await findButton(customerPage, "Accept quotation").click();
  await expect(customerPage.getByRole("status")).toContainText("has been accepted");

  await page.reload();
  await expect(findText(page, "Accepted online")).toBeVisible();
});

test("a reminder tells the customer what is due", async ({ page }) => {
  const { email } = await openSalesDocument(page, "invoice");
  await findButton(page, "Remind").click();
  await findButton(page, "Send reminder").click();
  await expect(findText(page, "Reminder sent")).toBeVisible();
  expect((await listMail(email))[0].text).toContain("£120.00 is due by");
});

test("the shared PDF is named after the invoice", async ({ page }) => {
  const { document } = await openSalesDocument(page, "invoice");
  await findButton(page, "Send").click();
  const download = page.waitForEvent("download");
  await findButton(page, "Share PDF").click();
  expect((await download).suggestedFilename()).toBe(`${document.number}.pdf`);
});

test("a customer's statement is shared as a PDF", async ({ page }) => {
  const { document } = await openSalesDocument(page, "invoice");
  await page.goto(`/statements/sales/${document.contactId}`);
  const download = page.waitForEvent("download");
  await findButton(page, "Share statement").click();
  expect((await download).suggestedFilename()).toMatch(/^Statement .*\.pdf$/);
});
