import { expect } from "@playwright/test";
import { expectAccessible } from "./harness/accessibility";
import { captures, openCapture } from "./harness/captures";
import { test } from "./harness/fixtures";
import { findSkeletons, saveScreen, saveStableScreen, SMALL_VIEWPORT } from "./harness/images";
import { enlargeText } from "./harness/large_text";

for (const capture of captures) {
  test.describe(() => {
    if (capture.locale) test.use({ locale: capture.locale });

    test(`${capture.name} is accessible and fits the screen`, async ({ page }) => {
      test.slow(Boolean(capture.isAnimated), "Each participant of a call encodes video");
      const saveVariant = variant =>
        (capture.isAnimated ? saveScreen : saveStableScreen)(page, variant, capture.name);
      await openCapture(page, capture);
      await expect(findSkeletons(page)).toHaveCount(0);
      await saveVariant("light");
      await expectAccessible(page);

      // Only colours differ between the themes.
      await page.emulateMedia({ colorScheme: "dark" });
      await saveVariant("dark");
      await expectAccessible(page, ["color-contrast", "link-in-text-block"]);

      await page.emulateMedia({ colorScheme: "light" });
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveVariant("small");

      await page.evaluate(enlargeText);
      await saveVariant("large-text");
    });
  });
}
