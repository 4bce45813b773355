import { randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "../support/api";
import { pickDate } from "../support/dates";
import { findButton, findText, openAppAs, openTab } from "../support/device";
import { addTestMember } from "../support/team";

/** Returns a business that sold 2 oat milk on 3 March 2025 and 3 on the next day, at 10.00 each. */
async function createBusinessWithSales() {
  const business = await createTestBusiness();
  const product = await createTestProduct(business);
  const shift = {
    id: randomUUID(),
    locationId: business.locationId,
    openFloat: "0",
    openedAt: "2025-03-03T09:00:00Z"
  };
  const buildSale = (number, createdAt, qty, total) => ({
    id: randomUUID(),
    businessId: business.id,
    shift,
    number,
    createdAt,
    isCompleted: true,
    pricesIncludeTax: false,
    lines: [
      {
        productId: product.id,
        description: product.name,
        qty,
        unitPrice: "10.00",
        taxRate: "0.2",
        discountPct: "0",
        discountAmount: "0"
      }
    ],
    tenders: [{ method: "cash", amount: total }],
    cashReceived: total
  });
  await business.owner.request("POST", "/sales/sync", {
    sales: [
      buildSale("POS-2025-0001-K3", "2025-03-03T12:00:00Z", "2", "24.00"),
      buildSale("POS-2025-0002-K3", "2025-03-04T12:00:00Z", "3", "36.00")
    ]
  });
  return business;
}

async function openReportsForSaleWeek(page) {
  await openAppAs(page, (await createBusinessWithSales()).owner);
  await openTab(page, "Workspace");
  await findButton(page, "Reports").click();
  await page.getByRole("radio", { name: "Custom" }).click();
  await pickDate(page, "From", "2025-03-03");
  await pickDate(page, "To", "2025-03-09");
  await findButton(page, "Show these dates").click();
}

test(
  "a cashier who opens Reports by deep link is denied",
  { tag: "@acceptance" },
  async ({ page }) => {
    const cashier = await addTestMember(await createTestBusiness(), "cashier");
    await openAppAs(page, cashier, "/reports");

    await expect(findText(page, "Access denied")).toBeVisible();
  }
);

test("a touched bar leads to its day's receipt", async ({ page }) => {
  await openReportsForSaleWeek(page);
  await page.getByRole("radio", { name: /£30\.00$/ }).click();
  await findButton(page, /^Net sales.*£30\.00/).click();

  await expect(findButton(page, /^POS-/)).toHaveCount(1);
  await findButton(page, /^POS-2025-0002-K3/).click();
  await expect(page).toHaveTitle("Receipt");
  await expect(findText(page, "£36.00").first()).toBeVisible();
});

test("the gross profit card opens profit and loss for the same dates", async ({ page }) => {
  await openReportsForSaleWeek(page);
  await findButton(page, /^Gross profit.*£30\.00/).click();

  await expect(findButton(page, /^Cost of goods sold.*-£20\.00/)).toBeVisible();
});

test("an overdue amount leads to its invoice", async ({ page }) => {
  const business = await createTestBusiness();
  const contact = await business.owner.request("POST", `${business.path}/contacts`, {
    id: randomUUID(),
    name: "Harbour Café",
    kind: "customer"
  });
  await business.owner.request("POST", `${business.path}/documents/sales`, {
    id: randomUUID(),
    kind: "invoice",
    locationId: business.locationId,
    contactId: contact.id,
    issueDate: "2025-03-03",
    lines: [{ description: "Catering", qty: "1", unitPrice: "100.00", taxRate: "0.2" }],
    shouldIssue: true
  });
  await openAppAs(page, business.owner, "/reports/receivables");
  await findButton(page, /^Over 90 days overdue.*£120\.00/).click();
  await findButton(page, /^INV-.*Harbour Café/).click();

  await expect(findText(page, "Catering")).toBeVisible();
});

test("a report exports to CSV", async ({ page }) => {
  await openReportsForSaleWeek(page);
  await findButton(page, /^Tax summary/).click();
  const download = page.waitForEvent("download");
  await findButton(page, "Export as CSV").click();

  expect(await text(await (await download).createReadStream())).toContain(
    "Tax by rate,20%,,50.00,10.00,0.00"
  );
});
