import { findButton } from "./device";

export async function chooseImportFile(page, content, name = "catalogue.csv") {
  const chooser = page.waitForEvent("filechooser");
  await findButton(page, "Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function importFile(page, content) {
  await chooseImportFile(page, content);
  await findButton(page, "Preview").click();
  await findButton(page, /^Import \d+ row/).click();
  await findButton(page, "Done").click();
}
