import { expect } from "@playwright/test";
import { expectAccessible } from "../screenshots/harness/accessibility";
import { captures, linkedRouteCaptures, openCapture } from "../screenshots/harness/captures";
import { test } from "../screenshots/harness/fixtures";
import { findSkeletons, SMALL_VIEWPORT } from "../screenshots/harness/images";

test.use({ viewport: SMALL_VIEWPORT, contextOptions: { reducedMotion: "reduce" } });

// `npm run screenshots` checks the other captures.
for (const capture of linkedRouteCaptures) {
  test(`${capture.route} has no serious accessibility violation`, async ({ page }) => {
    await openCapture(page, capture);
    await expect(findSkeletons(page)).toHaveCount(0);
    await expectAccessible(page);
  });
}

test("every route has a capture", async ({ page }) => {
  await page.goto("/");
  const routeNames = await page.evaluate(() => window.routeNames);
  expect(
    routeNames.filter(routeName => !captures.some(capture => capture.route === routeName))
  ).toEqual([]);
});
