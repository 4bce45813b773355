import { expect } from "@playwright/test";
import { findText } from "./device";

export function findColumn(page, stage) {
  return page.getByRole("region", { name: stage, exact: true });
}

function findDropBar(page) {
  return page.getByRole("group", { name: "Drop on a stage" });
}

/** Presses the card until the drag starts, and keeps the button down. */
export async function liftLead(page, title) {
  await findText(page, title).hover();
  await page.mouse.down();
  await expect(findDropBar(page)).toBeVisible();
}

export async function dragLeadToBar(page, title, stage) {
  await liftLead(page, title);
  const { x, y, width } = await findDropBar(page).getByText(stage).boundingBox();
  await page.mouse.move(x + width / 2, y, { steps: 5 });
  await page.mouse.up();
}
