import { readdirSync } from "node:fs";
import path from "node:path";
import { expect } from "@playwright/test";
import { signInDemoUser } from "../../support/api";
import { openAppAs } from "../../support/device";

const CAPTURE_DIRECTORY = path.join(__dirname, "../captures");
const MAX_SESSION_AGE_MS = 10 * 60_000;

/**
 * Each file in captures/ exports `captures`, a list of:
 *   name     the file name
 *   route    the route that must be on screen
 *   login    the label of a demo login; omit it to stay signed out
 *   path     the deep link to open
 *   prepare  optional steps after opening it
 *   locale   the browser's locale, such as "fr-FR"; the default is "en-GB"
 *   isMain   prefers it among its route's captures for the states and the long text
 *   isAnimated  set on a screen that never stands still, such as a call
 */
export const captures = readdirSync(CAPTURE_DIRECTORY).flatMap(
  fileName => require(path.join(CAPTURE_DIRECTORY, fileName)).captures
);

function keepFirstOfEachRoute(candidates) {
  return candidates.filter(
    (capture, index) => candidates.findIndex(({ route }) => route === capture.route) === index
  );
}

const signedInCaptures = captures.filter(capture => capture.login && !capture.locale);

/** These only follow a link, so they depend on no language or particular record, and change none. */
export const linkedRouteCaptures = keepFirstOfEachRoute(
  signedInCaptures.filter(capture => !capture.prepare)
);

/** One signed-in capture for each route. */
export const routeCaptures = keepFirstOfEachRoute([
  ...signedInCaptures.filter(capture => capture.isMain),
  ...linkedRouteCaptures,
  ...signedInCaptures
]);

const sessionsByLabel = new Map();

/** Reuses a session until its access token is near expiry, to keep the user's device list short. */
export async function getDemoUser(label) {
  if (!(sessionsByLabel.get(label)?.expiresAt > Date.now()))
    sessionsByLabel.set(label, {
      user: await signInDemoUser(label),
      expiresAt: Date.now() + MAX_SESSION_AGE_MS
    });
  return sessionsByLabel.get(label).user;
}

export async function openCapture(page, capture) {
  const link = capture.path ?? "/";
  const user = capture.login && (await getDemoUser(capture.login));
  await (user ? openAppAs(page, user, link) : page.goto(link));
  await capture.prepare?.(page, user);
  await expect(page).toHaveTitle(capture.route);
}
