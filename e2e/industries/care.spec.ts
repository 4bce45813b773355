import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { createCustomer, pickOption } from "../support/customers";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { addTestMember } from "../support/team";

const NOTE = "Took her tablets with breakfast";

test("a carer completes a scheduled visit with a note, and it is invoiced without the note", async ({
  page,
  browser
}) => {
  const business = await createTestBusiness({ industry: "care" });
  const carer = await addTestMember(business, "staff", "Joy Mwangi");
  await createCustomer(business, "Edith Marsh");
  await openAppAs(page, business.owner, "/schedule");

  await findButton(page, "New visit").click();
  await pickOption(page, "Client", "Edith Marsh");
  await pickOption(page, "Carer", "Joy Mwangi");
  await findField(page, "Price per hour").fill("25");
  await findButton(page, "Schedule").click();
  await expect(findButton(page, /^Edith Marsh.*Scheduled/)).toBeVisible();

  const carerPage = await openSecondDevice(browser);
  await openAppAs(carerPage, carer, "/schedule");
  await findButton(carerPage, /^Edith Marsh/).click();
  await findButton(carerPage, "Check in").click();
  await findField(carerPage, "Visit note").fill(NOTE);
  await findButton(carerPage, "Check out").click();
  await expect(findText(carerPage, "Written by Joy Mwangi")).toBeVisible();

  await findButton(page, /^Edith Marsh/).click();
  await expect(findText(page, NOTE)).toBeVisible();

  await page.goto("/fees");
  await findButton(page, /Edith Marsh.*£25\.00/).click();
  await findButton(page, "Issue invoice").click();
  await expect(findText(page, /^Visit to Edith Marsh/)).toBeVisible();
  await expect(findText(page, "£30.00").first()).toBeVisible();
  await expect(page.getByText(NOTE)).toHaveCount(0);
  await expectCleanLedger(business);
});
