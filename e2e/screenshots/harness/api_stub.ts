import { expect } from "@playwright/test";
import { findText } from "../../support/device";
import { API_URL, PREVIEW_URL } from "../../support/environment";
import { lengthenResponse } from "./long_text";

// No screen opens without these, so only a lost connection fails them.
const SESSION_PATHS = ["/health", "/me", "/me/memberships"];

const OFFLINE_PATTERN = /You're offline|No connection/;

export async function respondWithLongText(route) {
  const response = await route.fetch();
  const isJson = response.headers()["content-type"]?.startsWith("application/json");
  await route.fulfill({
    response,
    body: isJson ? lengthenResponse(await response.text()) : undefined
  });
}

export function createProblemResponder(status, code) {
  return route =>
    route.fulfill({
      status,
      headers: { "Access-Control-Allow-Origin": PREVIEW_URL },
      json: { status, code, detail: `Stubbed ${status} response` }
    });
}

/** Intercepts the page's API reads. They stay pending until the first call of `respondWith`. */
export async function stubApiReads(page) {
  const pendingRoutes = [];
  let respond = route => void pendingRoutes.push(route);
  let isConnected = true;
  let hasMemberships = false;
  page.on("requestfinished", request => {
    hasMemberships ||= request.method() === "GET" && request.url().endsWith("/me/memberships");
  });

  await page.route(`${API_URL}/**`, route => {
    const request = route.request();
    if (!isConnected) return route.abort();
    if (request.method() !== "GET" || request.resourceType() === "image") return route.continue();
    const isSessionRequest = SESSION_PATHS.includes(new URL(request.url()).pathname);
    return isSessionRequest ? respondWithLongText(route) : respond(route);
  });

  async function setConnected(value) {
    isConnected = value;
    await page.evaluate(name => dispatchEvent(new Event(name)), value ? "online" : "offline");
    await expect(findText(page, OFFLINE_PATTERN).first()).toBeVisible({ visible: !value });
  }

  return {
    setConnected,
    waitForSession: () => expect.poll(() => hasMemberships).toBe(true),
    async respondWith(responder) {
      respond = responder;
      await Promise.all(pendingRoutes.splice(0).map(responder));
    },
    /** The app reloads its failed queries when the connection returns. */
    async reconnectWith(responder) {
      await setConnected(false);
      respond = responder;
      await setConnected(true);
    }
  };
}
