import { expect } from "@playwright/test";

/** Passes a barcode in front of the preview's stand-in camera, which must be open. */
export async function scanBarcode(page, code) {
  await expect(page.getByRole("img", { name: "Barcode scanner" })).toBeVisible();
  await page.evaluate(detail => dispatchEvent(new CustomEvent("barcode", { detail })), code);
}

export async function denyCamera(page) {
  await page.evaluate(() => localStorage.setItem("cameraStatus", "denied"));
}
