import { expect } from "@playwright/test";
import { findButton, findField } from "./device";

/** On the count screen. */
export async function countProduct(page, productName, qty) {
  await findButton(page, new RegExp(`^${productName}`)).click();
  await findField(page, "Counted quantity").fill(qty);
  await findButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export function reviewCount(page) {
  return findButton(page, /^Review count/).click();
}

/** Opens the product picker with the button named `buttonName`. */
export async function pickProduct(page, buttonName, productName) {
  await findButton(page, buttonName).click();
  await findButton(page.getByRole("dialog"), new RegExp(`^${productName}`)).click();
}
