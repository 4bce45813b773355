import { expect } from "@playwright/test";
import { linkedRouteCaptures, openCapture } from "./harness/captures";
import { test } from "./harness/fixtures";
import { findSkeletons, saveStableScreen, SMALL_VIEWPORT } from "./harness/images";

// French has the longest text of the app's languages.
test.use({ locale: "fr-FR", viewport: SMALL_VIEWPORT });

for (const capture of linkedRouteCaptures) {
  test(`${capture.route} fits the screen in French`, async ({ page }) => {
    await openCapture(page, capture);
    await expect(findSkeletons(page)).toHaveCount(0);
    await saveStableScreen(page, "french", capture.route);
  });
}
