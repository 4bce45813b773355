import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@tradehall/shared";
import { findButton } from "./device";

export function createCustomer(business, name) {
  const input = { id: randomUUID(), name, kind: "customer" };
  return business.owner.request("POST", `${business.path}/contacts`, input);
}

/** Opens the picker whose label starts with `label`, and chooses the row that contains `name`. */
export async function pickOption(page, label, name) {
  await findButton(page, new RegExp(`^${label}.*:`)).click();
  await page.getByRole("dialog").getByText(name, { exact: true }).click();
}

/** Returns the date `dayCount` days from today in the test businesses' time zone. */
export function getBusinessDate(dayCount = 0) {
  const today = new Date().toLocaleDateString("en-CA", { timeZone: "Europe/London" });
  return addCalendarDays(today, dayCount);
}
