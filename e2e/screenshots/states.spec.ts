import { expect } from "@playwright/test";
import { findButton, findText, openAppAs } from "../support/device";
import { createProblemResponder, respondWithLongText, stubApiReads } from "./harness/api_stub";
import { getDemoUser, openCapture, routeCaptures } from "./harness/captures";
import { test } from "./harness/fixtures";
import { findSkeletons, saveScreen, saveStableScreen, SMALL_VIEWPORT } from "./harness/images";

const UNMATCHED_SEARCH = "xylophone";
const NOT_FOUND_TITLES = {
  BillOfMaterials: "This product has no bill of materials",
  Story: "This story has gone"
};

test.use({ viewport: SMALL_VIEWPORT });

function getNotFoundTitle(route) {
  return NOT_FOUND_TITLES[route] ?? "Not found";
}

/** Opens the capture's route with empty caches and its reads pending. */
async function openUncached(page, capture) {
  if (capture.prepare) await openCapture(page, capture);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (/:queries$|\.catalog:/.test(key)) localStorage.removeItem(key);
  });
  const api = await stubApiReads(page);
  const user = await getDemoUser(capture.login);
  await (capture.prepare ? page.reload() : openAppAs(page, user, capture.path));
  await api.waitForSession();
  await expect(page).toHaveTitle(capture.route);
  return api;
}

async function saveState(page, state, route, text) {
  await expect(findText(page, text).first()).toBeVisible();
  await saveScreen(page, state, route);
}

async function saveFailedQueryStates(page, api, route) {
  await api.respondWith(createProblemResponder(500, "INTERNAL_ERROR"));
  await saveState(page, "error", route, "Couldn't load this");

  await api.respondWith(createProblemResponder(403, "PERMISSION_DENIED"));
  await findButton(page, "Retry").first().click();
  await saveState(page, "denied", route, "Access denied");

  await api.reconnectWith(createProblemResponder(404, "NOT_FOUND"));
  await saveState(page, "not-found", route, getNotFoundTitle(route));
}

for (const capture of routeCaptures.filter(({ route }) => route !== "NotFound")) {
  const { route } = capture;

  test(`${route} shows each state`, async ({ page }) => {
    const api = await openUncached(page, capture);
    await saveStableScreen(page, "loading", route);
    // A screen without a skeleton, such as a blank form, waits for no read.
    if (await findSkeletons(page).count()) await saveFailedQueryStates(page, api, route);

    await api.respondWith(respondWithLongText);
    await api.reconnectWith(respondWithLongText);
    await expect(findText(page, getNotFoundTitle(route))).toHaveCount(0);
    await expect(findSkeletons(page)).toHaveCount(0);
    // A story plays on, and has no offline banner.
    if (route === "Story") return saveScreen(page, "long-text", route);
    await saveStableScreen(page, "long-text", route);

    await api.setConnected(false);
    await saveScreen(page, "offline", route);

    const searchField = page.getByRole("searchbox");
    if (await searchField.isVisible()) {
      await api.setConnected(true);
      await searchField.fill(UNMATCHED_SEARCH);
      await saveState(page, "no-results", route, new RegExp(UNMATCHED_SEARCH));
    }
    await page.unrouteAll({ behavior: "ignoreErrors" });
  });
}
