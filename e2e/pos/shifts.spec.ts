import { expect, test } from "@playwright/test";
import { expectCleanLedger } from "../support/api";
import {
  disconnectDevice,
  findButton,
  findField,
  findText,
  reconnectDevice
} from "../support/device";
import {
  addToCart,
  chooseFromRegisterMenu,
  closeShift,
  openRegister,
  payExactCash
} from "../support/register";

test("a closed shift reports its difference after a sale and a cash out", async ({ page }) => {
  const { business } = await openRegister(page);
  await addToCart(page, "Oat milk", 2);
  await payExactCash(page);
  await findButton(page, "New sale").click();
  await chooseFromRegisterMenu(page, "This shift");
  await findButton(page, "Cash out").click();
  await findField(page, "Amount").fill("20");
  await findField(page, "What for").fill("Window cleaner");
  await findButton(page, "Save").click();
  await expect(findText(page, "£104.00")).toBeVisible();
  await findButton(page, "Back").click();
  await closeShift(page, "103.50");

  await expect(findText(page, "£0.50 short")).toBeVisible();
  await expectCleanLedger(business);
});

test("the register asks for a new float after its shift has closed", async ({ page }) => {
  await openRegister(page);
  await closeShift(page, "100");
  await findButton(page, "Back").click();

  await expect(findField(page, "Cash in the drawer")).toBeVisible();
});

test("the Sync screen empties when the connection returns", async ({ page }) => {
  await openRegister(page);
  await disconnectDevice(page);
  await addToCart(page, "Oat milk");
  await payExactCash(page);
  await findButton(page, "New sale").click();
  await chooseFromRegisterMenu(page, "Sync");
  await expect(findText(page, "Waiting to sync")).toBeVisible();
  await reconnectDevice(page);

  await expect(findText(page, "Everything is synced")).toBeVisible();
});

test("a manager reviews an offline sale at an outdated price", async ({ page }) => {
  const { business, product } = await openRegister(page);
  await disconnectDevice(page);
  await business.owner.request("PUT", `${business.path}/products/${product.id}`, {
    ...product,
    price: "12.00"
  });
  await addToCart(page, "Oat milk");
  await payExactCash(page);
  await reconnectDevice(page);
  await expect(findText(page, "Synced")).toBeVisible();
  await page.goto("/workspace");
  await findButton(page, /^1 sale to review/).click();
  await findButton(page, /Sold at a price or tax rate that has since changed/).click();
  await findButton(page, "Mark as reviewed").click();

  await expect(findText(page, "Reviewed by Ada Lovelace")).toBeVisible();
});
