import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "../support/api";
import { findColumn } from "../support/crm";
import { findButton, findField, findText, openAppAs } from "../support/device";

async function createPublishingBusiness() {
  const business = await createTestBusiness();
  for (const module of ["forms", "website"])
    await business.owner.request("PUT", `${business.path}/modules/${module}`, { isActive: true });
  return business;
}

async function addBlock(page, name) {
  await findButton(page, "Add a block").click();
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

test("a visitor without JavaScript sends a published page's form, and the lead appears", async ({
  page,
  browser
}) => {
  const business = await createPublishingBusiness();
  await createTestProduct(business);
  await openAppAs(page, business.owner, "/forms/new");
  await findField(page, "Title").fill("Ask us");
  await page.getByRole("switch", { name: /^Create a lead/ }).click();
  await findButton(page, "Save").click();
  await expect(findText(page, "No responses yet")).toBeVisible();

  await page.goto("/website");
  await findButton(page, "Set up the website").click();
  await findField(page, "Address").fill(business.id);
  await findButton(page, "Save").click();
  await findButton(page, "Add a page").click();
  await findField(page, "Title").fill("Welcome");
  await findField(page, "Heading").fill("Fresh every day");
  await addBlock(page, "Products");
  await findButton(page, "Choose products").click();
  await page.getByRole("checkbox", { name: /^Oat milk/ }).click();
  await findButton(page, /^Done/).click();
  await addBlock(page, "Form");
  await findButton(page, /^Form:/).click();
  await page.getByRole("dialog").getByText("Ask us").click();
  await findButton(page, "Save draft").click();
  await findButton(page, "Publish").click();
  await expect(findButton(page, "View the page")).toBeVisible();
  const url = await findText(page, /\/sites\//).textContent();

  const visitorPage = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await visitorPage.goto(url);
  await expect(visitorPage.getByRole("heading", { name: "Fresh every day" })).toBeVisible();
  await expect(visitorPage.getByRole("listitem")).toContainText("Oat milk");
  await visitorPage.getByLabel("Your name").fill("Grace Hopper");
  await visitorPage.getByLabel("Email address").fill("grace@example.test");
  await visitorPage.getByRole("button", { name: "Send" }).click();
  await expect(visitorPage.getByRole("status")).toContainText("Thank you");

  await page.goto("/leads");
  await expect(
    findColumn(page, "New").getByRole("button", { name: /Grace Hopper.*Enquiry/ })
  ).toBeVisible();
});

test("a reordered form is filled in the app, and its response is listed", async ({ page }) => {
  const business = await createPublishingBusiness();
  await openAppAs(page, business.owner, "/forms/new");
  await findField(page, "Title").fill("Opening checks");
  await findButton(page, "Remove: 2. Email").click();
  await findButton(page, "Add a question").click();
  await findButton(page, "Multiple choice").click();
  await findField(page, "Question").last().fill("Done so far");
  await findField(page, "Options").fill("Floor\nFridge\n");
  await findButton(page, "Move up: 2. Multiple choice").click();
  await findButton(page, "Save").click();

  await findButton(page, "Fill in").click();
  await page.getByRole("checkbox", { name: "Fridge" }).click();
  await findField(page, "Your name").fill("Sam");
  await findButton(page, "Send").click();
  await expect(findButton(page, /^Fridge/)).toBeVisible();
});
