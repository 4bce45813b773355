import { expect, test } from "@playwright/test";
import { createTestBusiness, expectCleanLedger } from "../support/api";
import { createCustomer, getBusinessDate, pickOption } from "../support/customers";
import { pickDate } from "../support/dates";
import { findButton, findField, findText, openAppAs, openTab } from "../support/device";

test("a lease invoices its rent, falls into arrears, and its unit gets a repair task", async ({
  page
}) => {
  const business = await createTestBusiness({ industry: "property" });
  await createCustomer(business, "Marcus Bell");
  await openAppAs(page, business.owner, "/availability");

  await findButton(page, "Add a unit").last().click();
  await findField(page, "Name").fill("Flat 1");
  await findField(page, "Monthly rent").fill("900");
  await findField(page, "Tax rate").fill("0");
  await findButton(page, "Save").click();

  await findButton(page, "New lease").click();
  await pickOption(page, "Tenant", "Marcus Bell");
  await pickDate(page, "First day", getBusinessDate(-40));
  await pickOption(page, "Unit", "Flat 1");
  await findButton(page, "Create lease").click();
  await expect(findButton(page, /^INV-.*£900\.00/)).toHaveCount(2);

  await findButton(page, "Flat 1 Unit").click();
  await findButton(page, "Report a repair").click();
  await findField(page, "What needs fixing?").fill("Leaking tap");
  await findButton(page, "Create task").click();
  await findButton(page, /^Flat 1: Leaking tap/).click();
  await expect(page.getByRole("radio", { name: "Done" })).toBeVisible();

  await page.goto("/");
  await openTab(page, "Workspace");
  await expect(findButton(page, "Open repairs: 1")).toBeVisible();
  await findButton(page, "Arrears: £1,800").click();
  await findButton(page, /Marcus Bell.*Flat 1.*£1,800\.00/).click();
  await findButton(page, "Record payment").click();
  await expect(findField(page, "Amount")).toHaveValue(/^1800/);
  await findButton(page, "Save payment").click();
  await expect(findText(page, "Paid")).toHaveCount(2);
  await expectCleanLedger(business);
});
