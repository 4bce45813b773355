import { expect, test } from "@playwright/test";
import { Webhook } from "standardwebhooks";
import { callApi, listMail } from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";
import { createIntegratedBusiness, startReceiver } from "../support/integrations";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function copyValue(page, label) {
  await findButton(page, `Copy: ${label}`).click();
  await expect(findText(page, "Copied")).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test("a receiver verifies a webhook's signature with the copied secret", async ({ page }) => {
  const business = await createIntegratedBusiness();
  const receiver = { secret: "", events: [] };
  const url = await startReceiver((body, headers) =>
    receiver.events.push(new Webhook(receiver.secret).verify(body, headers))
  );
  await openAppAs(page, business.owner, "/integrations/webhooks/new");
  await findField(page, "Address").fill(url);
  await findButton(page, "Connect").click();
  receiver.secret = await copyValue(page, "Signing secret");
  await findButton(page, "Send a test").click();

  await expect(findText(page, "Delivered")).toBeVisible();
  expect(receiver.events).toMatchObject([{ type: "test", businessId: business.id }]);
});

test("an API key works until it is revoked", async ({ page }) => {
  const business = await createIntegratedBusiness();
  await openAppAs(page, business.owner, "/integrations/api-keys");
  await findButton(page, "Add a key").click();
  await findField(page, "What it's for").fill("Web shop");
  await page.getByRole("checkbox", { name: "See products and stock" }).click();
  await findButton(page, "Create key").click();
  const key = await copyValue(page, "Key");
  const listProducts = () => callApi("GET", `${business.path}/products`, undefined, key);
  expect((await listProducts()).items).toEqual([]);

  await findButton(page, "Done").click();
  await findButton(page, "Revoke Web shop").click();
  await findButton(page, "Revoke").click();
  await expect(findText(page, "Not connected")).toBeVisible();
  await expect(listProducts()).rejects.toThrow("401");
});

test("an event added in the calendar appears in the feed", async ({ page }) => {
  const business = await createIntegratedBusiness();
  await openAppAs(page, business.owner, "/calendar");
  await findButton(page, "Add an event").click();
  await findField(page, "Title").fill("Fridge service");
  await findButton(page, "Save").click();
  await expect(findText(page, "Fridge service")).toBeVisible();

  await page.goto("/integrations/calendar");
  await findButton(page, "Connect").click();
  const feed = await fetch(await copyValue(page, "Subscription address"));
  expect(await feed.text()).toContain("SUMMARY:Fridge service");
});

test("the accountant receives last month's journal", async ({ page }) => {
  const business = await createIntegratedBusiness();
  const email = `accountant-${business.id}@example.test`;
  await openAppAs(page, business.owner, "/integrations/journal");
  await findButton(page, "Connect").click();
  await findField(page, "Accountant's email").fill(email);
  await findButton(page, "Save").click();
  await findButton(page, "Send last month now").click();
  await expect(findText(page, `Sent to ${email}`)).toBeVisible();
  expect(await listMail(email)).toMatchObject([{ subject: expect.stringMatching(/^Journal for/) }]);
});
