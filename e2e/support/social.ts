import { openAppAs } from "./device";

/** For a page that has already opened signed out, and so has an installation id of its own. */
export async function openAppAsNewUser(page, user, path?) {
  await page.getByRole("textbox").waitFor();
  await page.evaluate(() => localStorage.removeItem("device:installationId"));
  await openAppAs(page, user, path);
}
