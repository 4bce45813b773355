import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity
} from "../support/api";
import { pickDate } from "../support/dates";
import { createInvoice } from "../support/documents";
import { findButton, findField, findText, openAppAs } from "../support/device";

async function createBusinessWithCustomer(overrides = {}) {
  const business = await createTestBusiness();
  const input = { id: randomUUID(), name: "Harbour Café", kind: "customer", ...overrides };
  return {
    business,
    customer: await business.owner.request("POST", `${business.path}/contacts`, input)
  };
}

async function openInvoice(page, overrides = {}) {
  const { business, customer } = await createBusinessWithCustomer();
  const invoice = await createInvoice(business, customer, overrides);
  await openAppAs(page, business.owner, `/documents/sales/${invoice.id}`);
  return business;
}

async function recordPayment(page, amount?) {
  await findButton(page, /^Record payment/).click();
  if (amount) await findField(page, "Amount").fill(amount);
  await findButton(page, "Save payment").click();
}

async function chooseAction(page, name) {
  await findButton(page, "More actions").click();
  await findButton(page, name).click();
}

async function chooseCustomer(page) {
  await findButton(page, /^Customer/).click();
  await findButton(page, /^Harbour Café/).click();
}

test(
  "an invoice of 120.00 is partly paid by 50 and paid by 70",
  { tag: "@acceptance" },
  async ({ page }) => {
    const business = await openInvoice(page);
    await recordPayment(page, "50");
    await expect(findText(page, "Partly paid")).toBeVisible();
    await expect(findText(page, "£70.00")).toBeVisible();
    await recordPayment(page, "70");
    await expect(findText(page, "Paid")).toBeVisible();
    await expectCleanLedger(business);
  }
);

test("a quotation becomes an order, a part delivery, an invoice and a payment", async ({
  page
}) => {
  const { business } = await createBusinessWithCustomer({ discountPct: "10" });
  const product = await createTestProduct(business);
  await openAppAs(page, business.owner, "/sales");
  await findButton(page, "Create").click();
  await findButton(page, "New quotation").click();
  await chooseCustomer(page);
  await findButton(page, "Add item").click();
  await findButton(page, /^Oat milk/).click();
  await findField(page, "Quantity").fill("4");
  await findButton(page, "Save item").click();
  await findButton(page, "Issue quotation").click();

  await findButton(page, "Create order").click();
  await findButton(page, "Deliver").click();
  await findField(page, "Oat milk").fill("1");
  await findButton(page, "Record delivery").click();
  await expect(findText(page, /1 delivered/)).toBeVisible();
  await findButton(page, "Create invoice").click();
  await recordPayment(page);

  await expect(findText(page, "£43.20 of £43.20 paid")).toBeVisible();
  await expect(findButton(page, /^QUO-.*Accepted/)).toBeVisible();
  expect(Number(await getStockQuantity(business, product))).toBe(1);
  await expectCleanLedger(business);
});

test("one payment settles two invoices, and the extra is refunded", async ({ page }) => {
  const { business, customer } = await createBusinessWithCustomer();
  await Promise.all([1, 2].map(() => createInvoice(business, customer)));
  await openAppAs(page, business.owner, `/contacts/${customer.id}`);
  await recordPayment(page, "250");
  await findButton(page, /^Refund credit.*£10.00/).click();
  await findButton(page, "Save refund").click();
  await findButton(page, "Statement").click();
  await expect(findButton(page, /^Credit refunded.*£10.00.*£0.00$/)).toBeVisible();
  await expectCleanLedger(business);
});

test("a reversed payment reopens its invoice", async ({ page }) => {
  await openInvoice(page);
  await recordPayment(page);
  await findButton(page, /^£120.00 received/).click();
  await findButton(page, "Reverse payment").click();
  await findButton(page, "Reverse").click();
  await expect(findText(page, /^Reversed on/)).toBeVisible();
  await findButton(page, "Back").click();
  await expect(findText(page, "Unpaid")).toBeVisible();
});

test("a credit note for one of two items halves what is left to pay", async ({ page }) => {
  const business = await openInvoice(page);
  await chooseAction(page, "Create credit note");
  await findButton(page, /^Catering/).click();
  await findField(page, "Quantity").fill("1");
  await findButton(page, "Save item").click();
  await findButton(page, "Issue credit note").click();
  await findButton(page, /^INV-.*Partly paid/).click();
  await expect(findText(page, "£60.00 credited")).toBeVisible();
  await expectCleanLedger(business);
});

test("a draft is edited, issued and set to repeat", async ({ page }) => {
  await openInvoice(page, { shouldIssue: false });
  await findButton(page, "Edit").click();
  await findField(page, "Notes").fill("Thank you");
  await findButton(page, "Save draft").click();
  await findButton(page, "Issue invoice").click();
  await expect(findText(page, "Unpaid")).toBeVisible();
  await chooseAction(page, "Repeat invoice");
  await page.getByRole("radio", { name: "Every month" }).click();
  await expect(findText(page, /^Every month · next on/)).toBeVisible();
});

test("an unpaid invoice from before Tradehall shows as overdue", async ({ page }) => {
  const { business } = await createBusinessWithCustomer();
  await openAppAs(page, business.owner, "/opening-balances/sales");
  await chooseCustomer(page);
  await findField(page, "Original number").fill("1187");
  await findField(page, "Left to pay").fill("86.40");
  await pickDate(page, "Issue date", "2024-01-10");
  await pickDate(page, "Due date", "2024-02-10");
  await findButton(page, "Save").click();
  await expect(findText(page, "Overdue")).toBeVisible();
  await expectCleanLedger(business);
});
