import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct, createTestUser } from "../support/api";
import { findColumn } from "../support/crm";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { createSeller, saveListing } from "../support/marketplace";

test(
  "an enquiry opens a chat and gives the seller a new lead",
  { tag: "@acceptance" },
  async ({ page, browser }) => {
    const { seller, listing } = await createSeller();
    await openAppAs(page, await createTestUser("Bea Buyer"), `/listings/${listing.id}`);
    await findButton(page, "Enquire").click();
    await findField(page, "Your message").fill("Do you deliver on Fridays?");
    await findButton(page, "Send enquiry").click();

    await expect(page).toHaveTitle("Conversation");
    await expect(findText(page, "Do you deliver on Fridays?")).toBeVisible();
    await expect(findButton(page, /^Oat milk crate.*£8\.00/)).toBeVisible();
    const sellerPage = await openSecondDevice(browser);
    await openAppAs(sellerPage, seller.owner, "/chats");
    await expect(findButton(sellerPage, /Bea Buyer.*Enquiry: Oat milk crate/)).toBeVisible();
    await sellerPage.goto("/leads");
    await expect(
      findColumn(sellerPage, "New").getByRole("button", { name: /Bea Buyer.*Enquiry/ })
    ).toBeVisible();
  }
);

test("a published product is found despite a typo and a missing accent", async ({
  page,
  browser
}) => {
  const seller = await createTestBusiness({ name: "Pâtisserie Luc" });
  await createTestProduct(seller, { name: "Gâteau basque" });
  await openAppAs(page, seller.owner, "/my-listings");
  await findButton(page, "Choose a product").click();
  await findButton(page, /^Gâteau basque/).click();
  await findButton(page, /^Category/).click();
  await page.getByRole("radio", { name: "Food" }).click();
  await findField(page, "Marketplace price").fill("14.50");
  await findButton(page, "Publish").click();
  await expect(findButton(page, /^Gâteau basque.*Public/)).toBeVisible();

  const buyerPage = await openSecondDevice(browser);
  await openAppAs(buyerPage, await createTestUser(), "/discover");
  await buyerPage.getByRole("searchbox").fill("gateau basqe");
  await expect(findButton(buyerPage, /£/)).toHaveText([/Gâteau basque.*£14\.50.*Pâtisserie Luc/]);
});

test("a price changed at checkout is shown before the order is placed", async ({ page }) => {
  const { seller, product, listing } = await createSeller();
  await openAppAs(page, await createTestUser(), `/listings/${listing.id}`);
  await findButton(page, "Add to cart").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Add to cart/ })
    .click();
  await findButton(page, "View cart").click();
  await findButton(page, "Go to checkout").click();
  await findField(page, "Deliver to").fill("1 Mill Lane");
  await saveListing(seller, product, { price: "9.00" });
  await findButton(page, "Place order · £9.60").click();

  await expect(findText(page, "Was £8.00")).toBeVisible();
  await findButton(page, "Place order · £10.80").click();
  await expect(page).toHaveTitle("MarketOrder");
  await expect(findText(page, "1 Mill Lane")).toBeVisible();
});
