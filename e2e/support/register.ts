import { findButton, findField } from "./device";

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
