import { findButton } from "./device";

/** Sets the date field labelled `label` to `date`, as "YYYY-MM-DD". */
export async function pickDate(page, label, date) {
  await findButton(page, new RegExp(`^${label}:`)).click();
  await page.getByLabel("Calendar", { exact: true }).fill(date);
  await findButton(page, "OK").click();
}

/** Sets the time field labelled `label` to `time`, as "HH:mm". */
export async function pickTime(page, label, time) {
  await findButton(page, new RegExp(`^${label}:`)).click();
  await page.getByLabel("Clock", { exact: true }).fill(time);
  await findButton(page, "OK").click();
}
