import { expect, it } from "vitest";
import { addMemberWithPermissions } from "../support/businesses";
import { getDocumentPath } from "../support/documents";
import { createPurchasingBusiness, postReceipt } from "../support/purchases";
import { getBusinessResource } from "../support/sales";

async function receiveDearerStock() {
  const { business, createPurchase } = await createPurchasingBusiness({ openingQuantity: "10" });
  const { body: order } = await postReceipt(
    business,
    await createPurchase("purchaseOrder", "5", "7.00"),
    "5"
  ).expect(200);
  return { business, order };
}

it("reports how a receipt changed the average cost", async () => {
  const { order } = await receiveDearerStock();
  expect(order.deliveries[0].costChanges).toMatchObject([
    { name: "Oat milk", previousCost: "4.00", cost: "5" }
  ]);
});

it("leaves cost changes out without products.viewCost", async () => {
  const { business, order } = await receiveDearerStock();
  const user = await addMemberWithPermissions(business, ["purchases.view"]);
  const { body } = await user.client.get(getDocumentPath(business, order));
  expect(body.deliveries[0].costChanges).toEqual([]);
});

it("counts the orders that have not arrived in full, and those that are due", async () => {
  const { business, createPurchase } = await createPurchasingBusiness();
  const dates = { issueDate: "2020-01-01", dueDate: "2020-01-02" };
  await postReceipt(business, await createPurchase("purchaseOrder", "5", "1", {}, dates), "5");
  await postReceipt(business, await createPurchase("purchaseOrder", "5", "1", {}, dates), "4");
  await createPurchase("purchaseOrder", "5", "1");
  expect(
    await getBusinessResource(business, `/awaited-orders?locationId=${business.locationId}`)
  ).toEqual({ awaitedCount: 2, dueCount: 1 });
});
