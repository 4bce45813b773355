import { expect } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "./api";
import { findButton, findField, findText, openAppAs, waitUntilCached } from "./device";

export async function openShift(page, float = "100") {
  await findField(page, "Cash in the drawer").fill(float);
  await findButton(page, "Open shift").click();
}

export async function addToCart(page, productName, tapCount = 1) {
  const tile = page.getByRole("button", { name: `Add ${productName},` });
  for (let index = 0; index < tapCount; index++) await tile.click();
}

export function chargeCart(page) {
  return findButton(page, /^Charge/).click();
}

export async function payExactCash(page) {
  await chargeCart(page);
  await findButton(page, /^Exact/).click();
}

/** Opens a shift with a float of 100 in a new shop that sells oat milk at 10.00 plus 20% tax. */
export async function openRegister(page, productOverrides = {}) {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, productOverrides);
  await openAppAs(page, business.owner, "/pos");
  await openShift(page);
  await expect(findText(page, product.name)).toBeVisible();
  await waitUntilCached(page, business.name);
  return { business, product };
}

export function openCart(page) {
  return findButton(page, /^Cart,/).click();
}

export async function chooseFromRegisterMenu(page, name) {
  await findButton(page, "More").click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

/** Starts on the register, and ends on the shift's report. */
export async function closeShift(page, countedCash) {
  await chooseFromRegisterMenu(page, "Close shift");
  await findField(page, "Counted cash").fill(countedCash);
  await findButton(page, "Close shift").click();
  await expect(page).toHaveTitle("Shift");
}
