import { expect, test } from "@playwright/test";
import { API_URL } from "../support/environment";
import { listMail } from "../support/api";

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

test("the agreement page offers to sign", async ({ page }) => {
  const email = "helen@markethall.test";
  await expect.poll(() => listMail(email)).toHaveLength(1);
  await page.goto((await listMail(email))[0].text.match(/http\S+/)[0]);
  await expect(page.getByRole("button", { name: "Sign" })).toBeVisible();
  await page.screenshot({ path: "screenshots/light/agreement-public.png" });
});
