import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct, expectCleanLedger } from "../support/api";
import { createCustomer, getBusinessDate, pickOption } from "../support/customers";
import { pickDate } from "../support/dates";
import { findButton, findField, findText, openAppAs } from "../support/device";

test("a room is booked from the grid, checked in, charged and checked out to an invoice", async ({
  page
}) => {
  const business = await createTestBusiness({ industry: "hospitality" });
  await createCustomer(business, "Amelia Hart");
  await createTestProduct(business, { name: "House wine", price: "20" });
  await openAppAs(page, business.owner, "/availability");

  await findButton(page, "Add a room").last().click();
  await findField(page, "Name").fill("Room 1");
  await findField(page, "Price per night").fill("100");
  await findButton(page, "Save").click();

  await findButton(page, /^Room 1, free from/)
    .first()
    .click();
  await pickOption(page, "Guest", "Amelia Hart");
  await pickDate(page, "Arrival", getBusinessDate(-2));
  await pickDate(page, "Departure", getBusinessDate());
  await findButton(page, "Book").click();
  await findButton(page, "Check in").click();
  await expect(findText(page, "In house")).toBeVisible();

  await findButton(page, "Add a charge").click();
  await findButton(page, /^House wine/).click();
  await findButton(page, "Save item").click();
  await expect(findText(page, "£264.00")).toBeVisible();

  await findButton(page, "Check out").click();
  await findButton(page, /^Issue invoice/).click();
  await expect(page.getByRole("heading", { name: /^INV-/ })).toBeVisible();
  await expect(findText(page, "£264.00").first()).toBeVisible();
  await expectCleanLedger(business);
});
