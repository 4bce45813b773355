import { expect } from "@playwright/test";
import { findLayoutProblems } from "./layout";

export const SMALL_VIEWPORT = { width: 360, height: 640 };

export function findSkeletons(page) {
  return page.getByRole("progressbar", { name: /^(Loading|Chargement|Cargando)$/ });
}

function getImagePath(variant, name) {
  return `screenshots/${variant}/${name}.png`;
}

async function expectIntactLayout(page, variant) {
  expect.soft(await page.evaluate(findLayoutProblems), `layout of ${variant}`).toEqual([]);
}

/** Saves screenshots/<variant>/<name>.png at once, and checks the layout. */
export async function saveScreen(page, variant, name) {
  await page.screenshot({ path: getImagePath(variant, name) });
  await expectIntactLayout(page, variant);
}

/** Like `saveScreen`, after images have loaded and transitions have ended. */
export async function saveStableScreen(page, variant, name) {
  let previousImage;
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path: getImagePath(variant, name) });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      },
      { intervals: [150] }
    )
    .toBe(true);
  await expectIntactLayout(page, variant);
}
