import { expect } from "@playwright/test";
import { OPTIONAL_MODULES } from "@tradehall/shared";
import { createTestBusiness } from "../support/api";
import { findText, openAppAs } from "../support/device";
import { linkedRouteCaptures } from "./harness/captures";
import { test } from "./harness/fixtures";
import { findSkeletons, saveStableScreen, SMALL_VIEWPORT } from "./harness/images";

const FORM_ROUTE_PATTERN = /^(New|Edit|Create)/;

let business;

test.use({ viewport: SMALL_VIEWPORT });

test.beforeAll(async () => {
  business = await createTestBusiness();
  for (const module of OPTIONAL_MODULES)
    await business.owner.request("PUT", `${business.path}/modules/${module}`, { isActive: true });
});

for (const { route, path } of linkedRouteCaptures) {
  if (!path || FORM_ROUTE_PATTERN.test(route)) continue;

  test(`${route} opens for a new business`, async ({ page }) => {
    await openAppAs(page, business.owner, path);
    await expect(page).toHaveTitle(route);
    await expect(findSkeletons(page)).toHaveCount(0);
    await saveStableScreen(page, "empty", route);
    await expect(findText(page, /^(Couldn't load this|Access denied)$/)).toHaveCount(0);
  });
}
