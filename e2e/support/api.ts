// Arranges and inspects server state over HTTP, so that tests use the screens only for their subject.
import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { API_URL } from "./environment";

export async function callApi(method, path, body?, accessToken?) {
  const response = await fetch(API_URL + path, {
    method,
    body: body && JSON.stringify(body),
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` }
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

export function listMail(email) {
  return callApi("GET", `/dev/mail?to=${encodeURIComponent(email)}`);
}

/** Calls `requestCode`, and returns the code in the mail that it causes. */
export async function receiveSignInCode(email, requestCode) {
  const previousMailCount = (await listMail(email)).length;
  await requestCode();
  await expect.poll(async () => (await listMail(email)).length).toBeGreaterThan(previousMailCount);
  return (await listMail(email))[0].text.match(/\d{8}/)[0];
}

async function createSession(path, credentials) {
  const installationId = randomUUID();
  const { user, tokens, deviceSuffix } = await callApi("POST", path, {
    ...credentials,
    installationId,
    deviceName: "Pixel 9"
  });
  return {
    ...user,
    tokens,
    deviceSuffix,
    installationId,
    request: (method, path, body?) => callApi(method, path, body, tokens.accessToken)
  };
}

export async function signInUser(email) {
  const code = await receiveSignInCode(email, () => callApi("POST", "/auth/codes", { email }));
  return createSession("/auth/signin", { email, code });
}

export async function signInDemoUser(label) {
  const { email } = (await callApi("GET", "/dev/logins")).find(login => login.label === label);
  return createSession("/dev/sessions", { email });
}

export async function createTestUser(name = "Ada Lovelace") {
  const user = await signInUser(generateEmail());
  await user.request("PUT", "/me/profile", { name, headline: "", avatarMediaId: null });
  return { ...user, name };
}

export async function createTestBusiness(overrides = {}) {
  const owner = await createTestUser();
  const { business, locations } = await owner.request("POST", "/businesses", {
    id: randomUUID(),
    name: "Corner Shop",
    industry: "retail",
    currency: "GBP",
    timeZone: "Europe/London",
    isTaxRegistered: true,
    pricesIncludeTax: false,
    defaultTaxRate: "0.2",
    location: { name: "High Street", address: "" },
    ...overrides
  });
  return { ...business, owner, path: `/businesses/${business.id}`, locationId: locations[0].id };
}

export function createTestProduct(business, overrides = {}) {
  return business.owner.request("POST", `${business.path}/products`, {
    id: randomUUID(),
    name: "Oat milk",
    type: "good",
    sku: "",
    category: "",
    icon: "milk",
    unit: "each",
    price: "10.00",
    taxRate: "0.2",
    cost: "4.00",
    tracksInventory: true,
    reorderLevel: null,
    locationId: business.locationId,
    openingQuantity: "5",
    ...overrides
  });
}

export async function getStockQuantity(business, product) {
  return (await business.owner.request("GET", `${business.path}/products/${product.id}`)).stock[0]
    .quantity;
}

export async function listTestSales(business) {
  return (
    await business.owner.request("GET", `${business.path}/sales?locationId=${business.locationId}`)
  ).items;
}

export async function expectCleanLedger(business) {
  expect(await callApi("GET", `/dev/ledger/${business.id}`)).toEqual([]);
}
