// Drives the preview as a phone: its session, connection, restarts and visible controls.
import { expect } from "@playwright/test";
import { receiveSignInCode } from "./api";
import { API_URL, DEVICE_OPTIONS } from "./environment";

/** Opens `path` with the user's session already in the keychain stand-in. */
export async function openAppAs(page, user, path = "/") {
  const session = { userId: user.id, deviceSuffix: user.deviceSuffix, tokens: user.tokens };
  await page.addInitScript(
    ([installationId, secret]) => {
      if (localStorage.getItem("device:installationId")) return;
      localStorage.setItem("device:installationId", installationId);
      localStorage.setItem("keychain", secret);
    },
    [user.installationId, JSON.stringify(session)]
  );
  await page.goto(path);
}

/** Returns the page of another phone, for a second user. */
export async function openSecondDevice(browser) {
  return (await browser.newContext(DEVICE_OPTIONS)).newPage();
}

// Covered screens and inactive tabs stay in the DOM, hidden from the accessibility tree.
const UNCOVERED_SELECTOR = ':not([aria-hidden="true"] *)';

export function findText(page, text) {
  return page.getByText(text, { exact: true }).and(page.locator(UNCOVERED_SELECTOR));
}

export function findButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function findField(page, label) {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function signInThroughScreens(page, email) {
  await findField(page, "Email address").fill(email);
  const code = await receiveSignInCode(email, () =>
    findButton(page, "Continue with email").click()
  );
  await findField(page, "Code").fill(code);
  await findButton(page, "Sign in").click();
}

/** Makes the server unreachable, while the preview's own files still load. */
export async function disconnectDevice(page) {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.evaluate(() => dispatchEvent(new Event("offline")));
  await expect(findText(page, /You're offline|No connection/).first()).toBeVisible();
}

export async function reconnectDevice(page) {
  await page.unroute(`${API_URL}/**`);
  await page.evaluate(() => dispatchEvent(new Event("online")));
}

/** The query cache is written with a delay. Wait for it before a restart without a connection. */
export async function waitUntilCached(page, text) {
  const readQueryCaches = () =>
    Object.entries(localStorage)
      .filter(([key]) => key.endsWith(":queries"))
      .join();
  await expect.poll(() => page.evaluate(readQueryCaches)).toContain(text);
}
