import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity
} from "../support/api";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { createSeller } from "../support/marketplace";
import { issueDocument } from "../support/purchases";

async function recordPayment(page) {
  await findButton(page, "Record payment").click();
  await findButton(page, /^Save payment/).click();
  await expect(findText(page, "Paid").first()).toBeVisible();
}

test("a shop restocks from a wholesaler, and no line is typed twice", async ({ page, browser }) => {
  test.slow();
  const { seller, product: crate, listing } = await createSeller();
  const shop = await createTestBusiness({
    location: { name: "High Street", address: "14 High Street" }
  });
  const carton = await createTestProduct(shop, { name: "Oat milk 1 L", openingQuantity: null });

  await test.step("the shop orders ten crates of twelve", async () => {
    await openAppAs(page, shop.owner, `/listings/${listing.id}`);
    await findButton(page, "Add to cart").click();
    await findField(page, "Quantity").fill("10");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^Add to cart/ })
      .click();
    await findButton(page, "View cart").click();
    await findButton(page, "Go to checkout").click();
    await findButton(page, /^Oat milk crate.*A new product/).click();
    await findButton(page, /^Oat milk 1 L/).click();
    await findField(page, "Your units in each Oat milk crate").fill("12");
    await findButton(page, "Place order · £96.00").click();
    await expect(findButton(page, /^PO-/)).toBeVisible();
  });

  const sellerPage = await openSecondDevice(browser);
  await test.step("the wholesaler confirms eight and ships them", async () => {
    await openAppAs(sellerPage, seller.owner, "/market-orders");
    await findButton(sellerPage, /^Corner Shop/).click();
    await findButton(sellerPage, "Confirm order").click();
    await findField(sellerPage, "Oat milk crate").fill("8");
    await findButton(sellerPage, "Confirm").click();
    await findButton(sellerPage, "Ship order").click();
    await findField(sellerPage, /^Tracking details/).fill("On the 10:30 van");
    await findButton(sellerPage, "Tell the buyer").click();
  });

  await test.step("the shop receives what was shipped", async () => {
    await expect(findText(page, "On the 10:30 van")).toBeVisible();
    await expect(findText(page, "8 of 10")).toBeVisible();
    await findButton(page, "Receive goods").click();
    await expect(findField(page, "Oat milk crate")).toHaveValue("8");
    await findButton(page, "Add to stock").click();
    await expect(findButton(page, "Rate this order")).toBeVisible();
  });

  await test.step("the invoice arrives in the chat, and becomes a bill", async () => {
    await findButton(page, "Open chat").click();
    await findButton(sellerPage, "Send invoice").click();
    await expect(findButton(page, /^Invoice.*£76\.80.*Matches order/)).toBeVisible();
    await findButton(page, "Add to my bills").click();
  });

  await test.step("each side records the payment", async () => {
    await findButton(page, "Open bill").click();
    await recordPayment(page);
    await findButton(sellerPage, /^INV-/).click();
    await recordPayment(sellerPage);
  });

  expect(await getStockQuantity(shop, carton)).toBe("96");
  expect(await getStockQuantity(seller, crate)).toBe("92");
  await expectCleanLedger(shop);
  await expectCleanLedger(seller);
});

test("a purchase order sent on Tradehall arrives as the supplier's order", async ({
  page,
  browser
}) => {
  const { seller } = await createSeller();
  const shop = await createTestBusiness();
  const { id: productId } = await createTestProduct(shop);
  const { contactId } = await shop.owner.request("POST", `${shop.path}/supplier-contacts`, {
    supplierId: seller.id
  });
  const purchaseOrder = await issueDocument(shop, { id: contactId }, "purchaseOrder", [
    { productId, description: "Oat milk", qty: "3", unitPrice: "8.00", taxRate: "0.2" }
  ]);
  await openAppAs(page, shop.owner, purchaseOrder.screenPath);
  await findButton(page, "Send on Tradehall").click();
  await expect(findButton(page, /^Order #.*Placed/)).toBeVisible();

  const sellerPage = await openSecondDevice(browser);
  await openAppAs(sellerPage, seller.owner, "/workspace");
  await findButton(sellerPage, /^1 new order/).click();
  await findButton(sellerPage, /^Corner Shop.*£28\.80/).click();
  await findButton(sellerPage, "Confirm order").click();
  await findButton(sellerPage, /^Your product for Oat milk/).click();
  await findButton(sellerPage, /^Oat milk crate/).click();
  await findButton(sellerPage, "Confirm").click();
  await expect(findButton(page, /^Order #.*Confirmed/)).toBeVisible();
});
