import { expect, test } from "@playwright/test";
import { createTestBusiness } from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";

test("French, once chosen in Settings, applies to text and amounts after a restart", async ({
  page
}) => {
  await openAppAs(page, (await createTestBusiness()).owner, "/settings");
  await findButton(page, /^Language/).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(findText(page, "Réglages")).toBeVisible();

  await page.goto("/accounts/record/transfer");
  await findField(page, "Montant").fill("1250,50");
  await findField(page, "Frais").fill("1,25");

  await expect(findText(page, "Montant reçu : 1 249,25 £GB.")).toBeVisible();
});
