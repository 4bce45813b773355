import { expect, test } from "@playwright/test";
import { createTestBusiness } from "../support/api";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { createSeller, saveListing } from "../support/marketplace";

test("a request gets two quotations, and the chosen one becomes an order", async ({
  page,
  browser
}) => {
  test.slow();
  const shop = await createTestBusiness({
    location: { name: "High Street", address: "14 High Street" }
  });
  const { seller } = await createSeller();
  const competitor = await createTestBusiness({ name: "Harbour Packaging" });

  await openAppAs(page, shop.owner, "/discover");
  await page.getByRole("radio", { name: "Requests", exact: true }).click();
  await findButton(page, "Post a request").click();
  await findField(page, "What do you need?").fill("Bags for the counter");
  await findButton(page, /^Category/).click();
  await page.getByRole("radio", { name: /^Packaging/ }).click();
  await findField(page, "Goods or service").fill("Paper bags");
  await findField(page, "Quantity").fill("500");
  await findButton(page, "Post request").click();
  await expect(findText(page, /^No quotations yet/)).toBeVisible();
  const [{ id }] = (await shop.owner.request("GET", "/sourcing-requests?scope=mine")).items;

  await competitor.owner.request("PUT", `${competitor.path}/sourcing-requests/${id}/quotation`, {
    lines: [{ lineNumber: 1, unitPrice: "0.15", taxRate: "0.2", productId: null }],
    leadDayCount: "1",
    validUntil: "2099-01-01",
    note: ""
  });
  const sellerPage = await openSecondDevice(browser);
  await openAppAs(sellerPage, seller.owner, `/requests/${id}`);
  await findButton(sellerPage, "Send a quotation").click();
  await findField(sellerPage, "Unit price of Paper bags").fill("0.12");
  await findField(sellerPage, "Tax rate").fill("20");
  await findField(sellerPage, "Days from order to delivery").fill("4");
  await findButton(sellerPage, "Send · £72.00").click();

  await expect(findButton(page, /^Valley Wholesale.*£72\.00.*Lowest total/)).toBeVisible();
  await expect(findButton(page, /^Harbour Packaging.*£90\.00.*Fastest/)).toBeVisible();
  await findButton(page, "Compare quotations").click();
  await findButton(page, "Choose Valley Wholesale").click();
  await findButton(page, "Place order · £72.00").click();
  await expect(findButton(page, /^PO-/)).toBeVisible();
  await findButton(sellerPage, "Open order").click();
  await expect(findButton(sellerPage, "Confirm order")).toBeVisible();
});

test("a resold listing that is low in stock is reordered from its supplier", async ({ page }) => {
  const { seller, product, listing } = await createSeller();
  await saveListing(seller, product, { allowsReselling: true });
  const shop = await createTestBusiness();

  await openAppAs(page, shop.owner, `/listings/${listing.id}`);
  await findButton(page, /^Add to my catalogue/).click();
  await findField(page, /^Your units/).fill("4");
  await findField(page, "Markup").fill("50");
  await findField(page, /^Reorder level/).fill("10");
  await expect(findText(page, "£3.00")).toBeVisible();
  await findButton(page, "Add product").click();
  await expect(findText(page, "Added to your products")).toBeVisible();

  await page.goto("/purchases/reorder");
  await findButton(page, "Create order for Valley Wholesale").click();
  await findButton(page, "Place order").click();
  await findButton(page, "Send on Tradehall").click();
  await expect(findButton(page, /^Order #.*Placed/)).toBeVisible();

  const [{ id }] = (await seller.owner.request("GET", `${seller.path}/market-orders`)).items;
  expect(await seller.owner.request("GET", `/market-orders/${id}`)).toMatchObject({
    total: "48.00",
    lines: [{ qty: "5", sellerProduct: { id: product.id } }]
  });
});
