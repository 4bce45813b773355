import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { createCustomer, pickOption } from "../support/customers";
import { findButton, findField, findText, openAppAs } from "../support/device";

test("a pupil is enrolled in a class, marked present, and their payer is invoiced", async ({
  page
}) => {
  const business = await createTestBusiness({ industry: "education" });
  await createCustomer(business, "Oliver Reed");
  await createCustomer(business, "Anna Reed");
  await openAppAs(page, business.owner, "/classes/new");

  await findField(page, "Name").fill("Piano");
  await findField(page, "Capacity").fill("1");
  await findField(page, "Fee per lesson").fill("15");
  await findButton(page, "Save").click();

  await findButton(page, "Enrol a pupil").click();
  await pickOption(page, "Pupil", "Oliver Reed");
  await pickOption(page, "Payer", "Anna Reed");
  await findButton(page, "Enrol").click();
  await expect(findText(page, "Full")).toBeVisible();

  await findButton(page, /Piano.*Scheduled/)
    .first()
    .click();
  await page.getByRole("radio", { name: "Oliver Reed: Present" }).click();
  await findButton(page, "Save register").click();
  await expect(findText(page, "Marked")).toBeVisible();

  await page.goto("/fees");
  await findButton(page, /Anna Reed.*£15\.00/).click();
  await findButton(page, "Issue invoice").click();
  await expect(findText(page, /^Piano for Oliver Reed/)).toBeVisible();
  await expect(findText(page, "£18.00").first()).toBeVisible();
  await expectCleanLedger(business);
});
