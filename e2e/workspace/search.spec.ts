import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "../support/api";
import { findButton, findText, openAppAs } from "../support/device";
import { createInvoice } from "../support/documents";

async function searchWorkspace(page, business, search) {
  await openAppAs(page, business.owner, "/workspace");
  await findButton(page, "Search").click();
  await page.getByRole("searchbox").fill(search);
}

test("one search finds a product, a contact and their invoice", async ({ page }) => {
  const business = await createTestBusiness();
  await createTestProduct(business, { name: "Juniper gin" });
  const contact = await business.owner.request("POST", `${business.path}/contacts`, {
    id: randomUUID(),
    name: "Juniper Hotel",
    kind: "customer"
  });
  await createInvoice(business, contact);

  await searchWorkspace(page, business, "juniper");

  await expect(findButton(page, /^Juniper gin/)).toBeVisible();
  await expect(findButton(page, /^Juniper Hotel.*Customer/)).toBeVisible();
  await expect(findButton(page, /^Juniper Hotel.*INV-/)).toBeVisible();
});

test("a search without matches names what was typed", async ({ page }) => {
  await searchWorkspace(page, await createTestBusiness(), "zither");
  await expect(findText(page, /zither/)).toBeVisible();
});
