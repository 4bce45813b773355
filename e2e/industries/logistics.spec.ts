import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  createTestUser,
  expectCleanLedger,
  getStockQuantity
} from "../support/api";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { saveListing } from "../support/marketplace";

/** A courier with 20 boxes, a confirmed marketplace order of 3, a sales order of 2 and a plain contact. */
async function createCourier() {
  const business = await createTestBusiness({ industry: "logistics" });
  const { owner, path, locationId } = business;
  const product = await createTestProduct(business, { name: "Archive box", openingQuantity: "20" });
  const listing = await saveListing(business, product);
  const buyer = await createTestUser("Bea Buyer");
  const order = await buyer.request("POST", "/market-orders", {
    id: randomUUID(),
    sellerId: business.id,
    buyerBusiness: null,
    fulfilmentMethod: "delivery",
    deliveryAddress: "1 Mill Lane",
    collectionPointId: null,
    note: "",
    lines: [{ listingId: listing.id, qty: "3" }],
    expectedTotal: "28.80"
  });
  await owner.request("POST", `${path}/market-orders/${order.id}/confirmation`, {
    locationId,
    lines: []
  });
  const createContact = (name, address) =>
    owner.request("POST", `${path}/contacts`, {
      id: randomUUID(),
      kind: "customer",
      name,
      address
    });
  await createContact("Cotham Dental", "7 Cotham Hill");
  await owner.request("POST", `${path}/documents/sales`, {
    id: randomUUID(),
    kind: "order",
    locationId,
    contactId: (await createContact("Harbour Café", "3 Welsh Back")).id,
    lines: [
      {
        productId: product.id,
        description: product.name,
        qty: "2",
        unitPrice: "10",
        taxRate: "0.2"
      }
    ],
    shouldIssue: true
  });
  return { business, product, buyer, order };
}

async function addOrders(page, ...names) {
  await findButton(page, "Add orders").click();
  for (const name of names) await page.getByRole("checkbox", { name }).click();
  await findButton(page, /^Add \d stop/).click();
}

async function openProof(page, stopName, receiverName) {
  await findButton(page, `Next stop: ${stopName}`).click();
  await findButton(page, "Delivered").click();
  await findField(page, "Received by").fill(receiverName);
}

test("a run delivers its orders, and a failed stop succeeds on the next run", async ({
  page,
  browser
}) => {
  test.slow();
  const { business, product, buyer, order } = await createCourier();
  const buyerPage = await openSecondDevice(browser);
  await openAppAs(buyerPage, buyer, `/market-orders/${order.id}`);
  await openAppAs(page, business.owner, "/delivery-runs");

  await test.step("plan and reorder the stops", async () => {
    await findButton(page, "Plan a run").first().click();
    await addOrders(page, "Harbour Café", "Bea Buyer");
    await findButton(page, "Add a stop").click();
    await findButton(page, /Cotham Dental/).click();
    await findButton(page, "Move up: 2. Bea Buyer").click();
    await findButton(page, "Save run").click();
    await expect(findText(page, "3 stops")).toBeVisible();
  });

  await test.step("start the run and fail the first stop", async () => {
    await page.goto("/my-deliveries");
    await findButton(page, /3 stops/).click();
    await findButton(page, "Start run").click();
    await expect(findText(buyerPage, /Out for delivery with Ada Lovelace/)).toBeVisible();
    await findButton(page, "Next stop: Bea Buyer").click();
    await findButton(page, "Not delivered").click();
    await findButton(page, "Record as not delivered").click();
    await expect(findText(buyerPage, /nobody was in/)).toBeVisible();
  });

  await test.step("deliver the sales order and the plain stop", async () => {
    for (const name of ["Harbour Café", "Cotham Dental"]) {
      await openProof(page, name, "Reception");
      await findButton(page, "Confirm delivery").click();
    }
    await expect(findText(page, "3 of 3 stops done · 1 not delivered")).toBeVisible();
  });

  await test.step("deliver the failed stop on another run, with a photo", async () => {
    await page.goto("/workspace");
    await findButton(page, /^1 delivery to try again/).click();
    await addOrders(page, "Failed before");
    await findButton(page, "Save run").click();
    await findButton(page, "Start run").click();
    await openProof(page, "Bea Buyer", "Bea");
    const photo = { name: "door.png", mimeType: "image/png", buffer: await page.screenshot() };
    page.on("filechooser", chooser => chooser.setFiles(photo));
    await findButton(page, "Add photo").click();
    await findButton(page, "Choose from library").click();
    await expect(findButton(page, "Remove photo 1")).toBeVisible();
    await findButton(page, "Confirm delivery").click();
    await findButton(page, /^Bea Buyer.*Delivered/).click();
    await expect(page.getByRole("img", { name: "Photo of the delivery" })).toHaveJSProperty(
      "naturalWidth",
      390
    );
  });

  await expect(findText(buyerPage, /Delivered\. Received by Bea\./)).toBeVisible();
  expect(Number(await getStockQuantity(business, product))).toBe(15);
  await expectCleanLedger(business);
  await buyerPage.context().close();
});
