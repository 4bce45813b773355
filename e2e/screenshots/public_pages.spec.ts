import { expect, test } from "@playwright/test";
import { API_URL } from "../support/environment";

for (const [name, width] of Object.entries({ phone: 360, desktop: 1280 })) {
  test(`the published website fits a ${name}`, async ({ page }) => {
    await page.setViewportSize({ width, height: 800 });
    await page.goto(`${API_URL}/sites/juniper-grocers`);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: `screenshots/${colorScheme}/website-public-${name}.png`,
        fullPage: true
      });
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  });
}
