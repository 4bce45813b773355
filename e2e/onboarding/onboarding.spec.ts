import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  createTestUser,
  expectCleanLedger,
  generateEmail,
  signInUser
} from "../support/api";
import {
  findButton,
  findField,
  findText,
  openAppAs,
  openTab,
  signInThroughScreens
} from "../support/device";
import { addToCart, openShift, payExactCash } from "../support/register";

test(
  "a new user sets up a profile and sees the empty feed",
  { tag: "@acceptance" },
  async ({ page }) => {
    await page.goto("/");
    await signInThroughScreens(page, generateEmail());
    await expect(findText(page, "Set up your profile")).toBeVisible();

    await findField(page, "Name").fill("Ada Lovelace");
    await findButton(page, "Continue").click();

    await expect(findText(page, "Connect with people to see updates")).toBeVisible();
  }
);

test("the empty feed leads to the people search", async ({ page }) => {
  await openAppAs(page, await createTestUser());
  await findButton(page, "Find people").click();

  await expect(findText(page, "Find people you know")).toBeVisible();
});

test("an avatar chosen during profile setup is saved", async ({ page }) => {
  const user = await signInUser(generateEmail());
  await openAppAs(page, user);
  await findField(page, "Name").fill("Ada Lovelace");
  const photo = { name: "me.png", mimeType: "image/png", buffer: await page.screenshot() };
  page.on("filechooser", chooser => chooser.setFiles(photo));

  await findButton(page, "Add photo").click();
  await findButton(page, "Choose from library").click();
  await expect(findButton(page, "Change photo")).toBeEnabled();
  await findButton(page, "Continue").click();

  await expect.poll(async () => (await user.request("GET", "/me")).avatarUrl).toMatch(/^\/media\//);
});

test("a new owner goes from creating a business to a first sale", async ({ page }) => {
  const user = await createTestUser();
  await openAppAs(page, user);
  await openTab(page, "Workspace");
  await findButton(page, "Create business").click();
  await findField(page, "Business name").fill("Corner Shop");
  await findButton(page, /^Currency/).click();
  await page.getByRole("searchbox").fill("GBP");
  await page.getByRole("radio", { name: "Pound Sterling" }).click();
  await findField(page, "Location name").fill("High Street");
  await page.getByRole("switch", { name: "We charge tax" }).click();
  await findField(page, "Usual tax rate").fill("20");
  await findButton(page, "Create business").click();

  await findButton(page, "Add product").click();
  await findField(page, "Name").fill("Oat milk");
  await findField(page, "Price, before tax").fill("2,50");
  await findField(page, "Cost").fill("1.10");
  await findField(page, "Opening stock").fill("12");
  await findButton(page, "Save product").click();

  await findButton(page, "New sale").click();
  await openShift(page);
  await addToCart(page, "Oat milk", 2);
  await payExactCash(page);
  await expect(findText(page, "Synced")).toBeVisible();
  await expect(findText(page, "£6.00").first()).toBeVisible();

  await findButton(page, "New sale").click();
  await expect(findText(page, "10 left")).toBeVisible();
  const [{ business }] = await user.request("GET", "/me/memberships");
  await expectCleanLedger(business);
});

test("a duplicate SKU is explained without losing the typed values", async ({ page }) => {
  const business = await createTestBusiness();
  await createTestProduct(business, { sku: "MILK-1" });
  await openAppAs(page, business.owner, "/products/new");
  await findField(page, "Name").fill("Soy milk");
  await findField(page, "Price, before tax").fill("2.10");
  await findField(page, "SKU").fill("MILK-1");
  await findButton(page, "Save product").click();

  await expect(findText(page, "Another product already has this SKU")).toBeVisible();
  await expect(findField(page, "Price, before tax")).toHaveValue("2.10");
});

test("a deep link opens after sign-in", async ({ page }) => {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, { sku: "MILK-1" });
  await page.goto(`/products/${product.id}`);
  await signInThroughScreens(page, business.owner.email);

  await expect(findText(page, "MILK-1")).toBeVisible();
});

test("one tap on a demo account signs in", async ({ page }) => {
  await page.goto("/workspace");
  await findButton(page, "Owner").click();

  await expect(findText(page, "Juniper Grocers")).toBeVisible();
});
