import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";
import { createSupplier, issueDocument } from "../support/purchases";

async function createProject(business) {
  const { request } = business.owner;
  const client = await request("POST", `${business.path}/contacts`, {
    id: randomUUID(),
    name: "Hale family",
    kind: "customer"
  });
  await request("PUT", `${business.path}/projects/${randomUUID()}`, {
    name: "Loft conversion",
    description: "",
    contactId: client.id,
    budget: "7000",
    billingRate: null,
    costRate: null,
    membershipIds: []
  });
}

async function issueInvoice(page, expectedTotal) {
  await expect(findText(page, expectedTotal)).toBeVisible();
  await findButton(page, "Issue invoice").click();
  await expect(findButton(page, "Record payment")).toBeVisible();
  await expect(findText(page, expectedTotal).first()).toBeVisible();
  await findButton(page, "Back").click();
}

test("stages are billed less retention, the retention is released, and cost meets the budget", async ({
  page
}) => {
  const business = await createTestBusiness({ industry: "construction" });
  await createProject(business);
  await issueDocument(business, await createSupplier(business), "bill", [
    { description: "Timber", qty: "1", unitPrice: "4500", taxRate: "0.2" }
  ]);
  await openAppAs(page, business.owner, "/workspace");

  await findButton(page, "Stage billing").click();
  await findButton(page, "Price a project").first().click();
  await findButton(page, /^Loft conversion/).click();
  await findField(page, "Name of stage 1").fill("Structure");
  await findField(page, "Price of stage 1").fill("6000");
  await findButton(page, "Add a stage").click();
  await findField(page, "Name of stage 2").fill("Fit-out");
  await findField(page, "Price of stage 2").fill("4000");
  await findButton(page, "Save stages").click();

  await findButton(page, "Bill progress").click();
  await findField(page, "Structure").fill("50");
  await issueInvoice(page, "£3,420.00");
  await expect(findText(page, "£150.00")).toBeVisible();
  await findButton(page, "Bill progress").click();
  await findField(page, "Structure").fill("100");
  await findField(page, "Fit-out").fill("100");
  await issueInvoice(page, "£7,980.00");
  await expect(findText(page, "£500.00")).toBeVisible();
  await findButton(page, "Release retention").click();
  await issueInvoice(page, "£600.00");
  await expect(findButton(page, "Release retention")).toBeHidden();

  await findButton(page, /^Cost against budget/).click();
  await findButton(page, "Add a supplier bill").click();
  await findButton(page, /^Mill Lane Bakery/).click();
  await expect(findText(page, "£2,500.00 left to spend")).toBeVisible();
  await expectCleanLedger(business);
});
