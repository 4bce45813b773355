import { expect, test } from "@playwright/test";
import { createTestBusiness, generateEmail, listMail } from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";

const PDF = {
  name: "terms.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.4\n%%EOF\n")
};

test("both sides sign an agreement, one of them without an account", async ({ page, browser }) => {
  const business = await createTestBusiness({ industry: "professionalServices" });
  const email = generateEmail();
  await openAppAs(page, business.owner, "/agreements/new");
  await findField(page, "Title").fill("Design contract");
  const fileChooser = page.waitForEvent("filechooser");
  await findButton(page, "Attach the document").click();
  await (await fileChooser).setFiles(PDF);
  await findField(page, "Name").fill("Grace Hopper");
  await findField(page, "Email address").fill(email);
  await expect(findButton(page, "Open terms.pdf")).toBeVisible();
  await findButton(page, "Send for signing").click();
  await findButton(page, "Mark as signed").click();
  await findButton(page, "Sign").click();
  await expect(findText(page, "Waiting for them")).toBeVisible();

  await expect.poll(() => listMail(email)).toHaveLength(1);
  const recipientPage = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await recipientPage.goto((await listMail(email))[0].text.match(/http\S+/)[0]);
  await recipientPage.getByRole("checkbox").check();
  await recipientPage.getByRole("button", { name: "Sign" }).click();
  await expect(recipientPage.getByRole("status")).toHaveText([/Ada Lovelace/, /Grace Hopper/]);

  await page.goto("/agreements");
  await findButton(page, /^Design contract/).click();
  await expect(findText(page, /^Signed by Grace Hopper/)).toBeVisible();
});
