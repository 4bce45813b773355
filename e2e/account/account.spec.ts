import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestUser, signInUser } from "../support/api";
import {
  findButton,
  findField,
  findText,
  openAppAs,
  signInThroughScreens
} from "../support/device";
import { addTestMember } from "../support/team";

test(
  "deleting the account signs out, and the next sign-in shows the pending notice",
  { tag: "@acceptance" },
  async ({ page }) => {
    const user = await createTestUser();
    await openAppAs(page, user, "/settings");
    await findButton(page, "Delete account").click();
    await findField(page, "Type DELETE to confirm").fill("DELETE");
    await findButton(page, "Delete my account").click();

    await signInThroughScreens(page, user.email);

    await expect(findText(page, "Your account is being deleted")).toBeVisible();
  }
);

test("cancelling a pending deletion opens the app", async ({ page }) => {
  const user = await createTestUser();
  await user.request("POST", "/me/deletion", { confirmation: "DELETE" });
  await openAppAs(page, await signInUser(user.email));
  await findButton(page, "Keep my account").click();
  await expect(page.getByRole("tab", { name: "Workspace" })).toBeVisible();
});

test("a sole owner reaches the deletion form after transferring the business", async ({ page }) => {
  const business = await createTestBusiness();
  await addTestMember(business, "manager", "Grace Hopper");
  await openAppAs(page, business.owner, "/settings/delete-account");
  await findButton(page, /^Transfer ownership/).click();
  await findButton(page, /^Grace Hopper/).click();
  await findButton(page, "Transfer").click();
  await expect(findField(page, "Type DELETE to confirm")).toBeVisible();
});

test("a sole owner reaches the deletion form after closing the business", async ({ page }) => {
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, "/settings/delete-account");
  await findButton(page, /^Close business/).click();
  await findField(page, "Type Corner Shop to confirm").fill("Corner Shop");
  await findButton(page, "Close business for good").click();
  await expect(findField(page, "Type DELETE to confirm")).toBeVisible();
  await expect(page.getByRole("alertdialog")).toHaveCount(0);
});

test("a revoked device's token stops working", async ({ page }) => {
  const user = await createTestUser();
  const otherDevice = await signInUser(user.email);
  await openAppAs(page, user, "/settings/devices");
  await findButton(page, "Sign out Pixel 9").click();
  await findButton(page, "Sign out").click();
  await expect(findButton(page, "Sign out Pixel 9")).toHaveCount(0);
  await expect(otherDevice.request("GET", "/me")).rejects.toThrow("401");
});

test("Download my data saves a file with the profile", async ({ page }) => {
  const user = await createTestUser();
  await openAppAs(page, user, "/settings");
  const download = page.waitForEvent("download");
  await findButton(page, /^Download my data/).click();
  const data = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(data.profile.email).toBe(user.email);
});
