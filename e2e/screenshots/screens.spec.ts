import { readdirSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { callApi, signInUser } from "../support/api";
import { openAppAs } from "../support/device";
import { closeDevices } from "../support/calls";

/**
 * Each file in captures/ exports `captures`, a list of:
 *   name     the file name
 *   route    the route that must be on screen
 *   login    the label of a demo login; omit it to stay signed out
 *   path     the deep link to open
 *   prepare  optional steps after opening it
 *   isAnimated  set on a screen that never stands still, such as a call
 */
const captures = readdirSync(`${__dirname}/captures`).flatMap(
  fileName => require(`./captures/${fileName}`).captures
);

const MAX_SESSION_AGE_MS = 10 * 60_000;
const sessionsByLabel = new Map();

async function signInDemoUser(label) {
  if (!(sessionsByLabel.get(label)?.expiresAt > Date.now())) {
    const { email } = (await callApi("GET", "/dev/logins")).find(login => login.label === label);
    // A code requested by another worker voids this one, so the sign-in may need a second attempt.
    await expect(async () => {
      sessionsByLabel.set(label, {
        user: await signInUser(email),
        expiresAt: Date.now() + MAX_SESSION_AGE_MS
      });
    }).toPass();
  }
  return sessionsByLabel.get(label).user;
}

/** Runs in the page. Returns the visible text that extends past the screen outside a horizontal scroller. */
function findOverflowingText() {
  function isInHorizontalScroller(element) {
    return (
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement))
    );
  }
  return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *), input')]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    })
    .map(element => element.textContent);
}

async function takeStableScreenshot(page, path) {
  let previousImage;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      },
      { intervals: [400] }
    )
    .toBe(true);
}

test.afterEach(closeDevices);

for (const { name, route, login, path = "/", prepare, isAnimated } of captures) {
  test(`${name} renders without errors or overflow`, async ({ page }) => {
    const errors = [];
    page.on("pageerror", error => errors.push(error.message));
    page.on("console", message => {
      // Chromium itself logs each refused request, which the offline and error states need.
      if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
        errors.push(message.text());
    });

    const user = login && (await signInDemoUser(login));
    await (user ? openAppAs(page, user, path) : page.goto(path));
    await prepare?.(page, user);
    await expect(page).toHaveTitle(route);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);

    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      const imagePath = `screenshots/${colorScheme}/${name}.png`;
      await (isAnimated
        ? page.screenshot({ path: imagePath })
        : takeStableScreenshot(page, imagePath));
    }
    expect(await page.evaluate(findOverflowingText)).toEqual([]);
    expect(errors).toEqual([]);
  });
}

test("every route has a capture", async ({ page }) => {
  await page.goto("/");
  const routeNames = await page.evaluate(() => window.routeNames);
  expect(
    routeNames.filter(routeName => !captures.some(capture => capture.route === routeName))
  ).toEqual([]);
});
