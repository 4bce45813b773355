import { expect, test } from "@playwright/test";
import { createTestBusiness, createTestProduct } from "../support/api";
import { findButton, findField, findText, openAppAs } from "../support/device";
import { scanBarcode } from "../support/scanner";

/** Uses touch events, because releasing a mouse drag also clicks, which a finger does not. */
async function swipeLeft(page, row) {
  const box = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, x?) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: x ? [{ x, y: box.y + box.height / 2 }] : []
    });
  await dispatchTouch("touchStart", 340);
  for (let x = 320; x >= 100; x -= 20) await dispatchTouch("touchMove", x);
  await dispatchTouch("touchEnd");
}

test("an unknown barcode becomes a product with a photo and a new supplier", async ({ page }) => {
  const business = await createTestBusiness();
  await openAppAs(page, business.owner, "/products");
  await findButton(page, "Scan barcode").click();
  await scanBarcode(page, "5012345678900");
  await findButton(page, "Add it as a new product").click();
  await findField(page, "Name").fill("Marmalade");
  await findField(page, "Price, before tax").fill("3.20");

  await findButton(page, "Add photo").click();
  const fileChooser = page.waitForEvent("filechooser");
  await findButton(page, "Choose from library").click();
  await (
    await fileChooser
  ).setFiles({ name: "jar.png", mimeType: "image/png", buffer: await page.screenshot() });
  await expect(findButton(page, "Remove photo 1")).toBeVisible();

  await findButton(page, /^Preferred supplier/).click();
  await findButton(page, "New supplier").click();
  await findField(page.getByRole("dialog"), "Name").fill("Seville Preserves");
  await findButton(page, "Save contact").click();
  await expect(findButton(page, "Preferred supplier: Seville Preserves")).toBeVisible();
  await findButton(page, "Save product").click();

  await expect(findButton(page, /^Marmalade/)).toBeVisible();
  expect((await business.owner.request("GET", `${business.path}/products`)).items).toMatchObject([
    { barcode: "5012345678900", photos: [{}], preferredSupplier: { name: "Seville Preserves" } }
  ]);
});

test("a swipe archives a product, and its page restores it", async ({ page }) => {
  const business = await createTestBusiness();
  await createTestProduct(business);
  await openAppAs(page, business.owner, "/products");

  await swipeLeft(page, findButton(page, /^Oat milk/));
  await page.getByText("Archive", { exact: true }).click();
  await findButton(page, "Archive").click();
  await expect(findText(page, "No products yet")).toBeVisible();

  await page.getByRole("radio", { name: "Archived" }).click();
  await findButton(page, /^Oat milk/).click();
  await findButton(page, "Restore product").click();
  await expect(findButton(page, "Archive product")).toBeVisible();
});

test("a new contact is found by its tag", async ({ page }) => {
  const business = await createTestBusiness();
  await business.owner.request("POST", `${business.path}/contacts`, {
    id: crypto.randomUUID(),
    name: "Alan Turing",
    kind: "customer"
  });
  await openAppAs(page, business.owner, "/contacts");
  await findButton(page, "Add contact").click();
  await findField(page, "Name").fill("Harbour Café");
  await findField(page, "Add a tag").fill("Trade");
  await findButton(page, "Save contact").click();

  await findButton(page, "Filter by tag").click();
  await page.getByRole("radio", { name: "Trade" }).click();
  await expect(findText(page, "Harbour Café")).toBeVisible();
  await expect(findText(page, "Alan Turing")).toHaveCount(0);
});
