import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "../support/api";
import { dragLeadToBar, findColumn, liftLead } from "../support/crm";
import { findButton, findField, findText, openAppAs } from "../support/device";

async function createBusinessWithContact() {
  const business = await createTestBusiness();
  const contact = await business.owner.request("POST", `${business.path}/contacts`, {
    id: randomUUID(),
    name: "Quay Diner",
    kind: "customer"
  });
  return { business, contact };
}

test("a lead goes through the board to a quotation and is won", async ({ page }) => {
  const { business } = await createBusinessWithContact();
  await createTestProduct(business);
  await openAppAs(page, business.owner, "/leads");
  await findButton(page, "Add lead").last().click();
  await findButton(page, /^Customer/).click();
  await findButton(page, /Quay Diner/).click();
  await findField(page, "What they want").fill("Weekly milk");
  await page.getByLabel(/^Value/).fill("1800");
  await findButton(page, "Save lead").click();
  await expect(findText(page, "£1,800 open")).toBeVisible();

  await dragLeadToBar(page, "Weekly milk", "Contacted");
  await page.getByRole("radio", { name: "Contacted 1" }).click();
  await findColumn(page, "Contacted").getByText("Weekly milk").click();

  await findButton(page, "Create quotation").click();
  await findButton(page, "Add item").click();
  await findButton(page, /^Oat milk/).click();
  await findField(page, "Quantity").fill("4");
  await findButton(page, "Save item").click();
  await findButton(page, "Issue quotation").click();
  await expect(findButton(page, "Create order")).toBeVisible();

  await findButton(page, "Back").click();
  await expect(page.getByRole("radio", { name: "Qualified", exact: true })).toBeChecked();
  await findButton(page, "Mark as won").click();
  await expect(page.getByRole("radio", { name: "Won", exact: true })).toBeChecked();
  expect((await business.owner.request("GET", `${business.path}/leads`)).items).toMatchObject([
    { stage: "won", value: "48.00" }
  ]);
});

test("a lead dropped on the next column moves to that stage", async ({ page }) => {
  const { business, contact } = await createBusinessWithContact();
  await business.owner.request("POST", `${business.path}/leads`, {
    id: randomUUID(),
    contactId: contact.id,
    title: "Weekly milk",
    value: "50"
  });
  await openAppAs(page, business.owner, "/leads");
  await liftLead(page, "Weekly milk");
  await page.mouse.move(page.viewportSize().width - 20, 300, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole("radio", { name: "Contacted 1" })).toBeVisible();
});

test("a follow-up planned on a contact shows in the timeline until it is done", async ({
  page
}) => {
  const { business, contact } = await createBusinessWithContact();
  await openAppAs(page, business.owner, `/contacts/${contact.id}`);
  await findButton(page, "Plan follow-up").click();
  await findField(page, "What to do").fill("Send the price list");
  await findButton(page, "Save").click();
  await findButton(page, /Send the price list/).click();
  await findButton(page, "Mark as done").click();
  await expect(findButton(page, /Send the price list.*Done/)).toBeVisible();
});
