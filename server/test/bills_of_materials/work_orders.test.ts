import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createIngredient, putBill } from "../support/bills_of_materials";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { getTestProduct } from "../support/products";
import { getBusinessResource } from "../support/sales";
import { getQuantity } from "../support/stock";

/** Four cheeses take 10 l of 100 l of milk at 0.50, and 100 g of 1 kg of salt at 2.00. */
async function createDairy(plannedQty = "8") {
  const business = await createTestBusiness({ industry: "manufacturing" });
  const { client } = business.owner;
  const milk = await createIngredient(business, "Milk", "l", "100", "0.50");
  const salt = await createIngredient(business, "Salt", "kg", "1", "2.00");
  const cheese = await createIngredient(business, "Cheese", "each", null, null);
  await putBill(
    business,
    cheese,
    [
      [milk, "10"],
      [salt, "100", "g"]
    ],
    "4"
  ).expect(200);
  const input = {
    id: randomUUID(),
    locationId: business.locationId,
    productId: cheese.id,
    plannedQty,
    dueDate: "2020-01-01"
  };
  const postOrder = (overrides = {}) =>
    client.post(`${business.path}/work-orders`).send({ ...input, ...overrides });
  const { body: order } = await postOrder().expect(200);
  const orderPath = `${business.path}/work-orders/${order.id}`;
  const postCompletion = (producedQty = "7", milkQty = "22") =>
    client.post(`${orderPath}/completion`).send({
      producedQty,
      lines: [
        { productId: milk.id, qty: milkQty },
        { productId: salt.id, qty: "0.2" }
      ]
    });
  return { business, client, milk, cheese, order, orderPath, postOrder, postCompletion };
}

describe("a planned work order", () => {
  it("shows what each component is short by", async () => {
    const { order } = await createDairy("44");
    expect(order).toMatchObject({
      shortageCount: 2,
      lines: [
        { name: "Milk", plannedQty: "110", availableQty: "100", shortQty: "10" },
        { name: "Salt", plannedQty: "1.1", availableQty: "1", shortQty: "0.1" }
      ]
    });
  });

  it("keeps its number when it is sent again", async () => {
    const { order, postOrder } = await createDairy();
    expect((await postOrder()).body.number).toBe(order.number);
  });

  it("counts in the summary when it is due and short", async () => {
    const { business, postOrder } = await createDairy("44");
    await postOrder({ id: randomUUID(), dueDate: "2099-01-01" }).expect(200);
    expect(
      await getBusinessResource(business, `/production-summary?locationId=${business.locationId}`)
    ).toMatchObject({ dueCount: 1, shortCount: 1 });
  });

  it("is listed by due date, across pages", async () => {
    const { business, postOrder } = await createDairy();
    await postOrder({ id: randomUUID(), dueDate: "2019-01-01" }).expect(200);
    const path = `/work-orders?locationId=${business.locationId}&limit=1`;
    const { items, nextCursor } = await getBusinessResource(business, path);
    const nextPage = await getBusinessResource(business, `${path}&cursor=${nextCursor}`);
    expect([...items, ...nextPage.items].map(order => order.dueDate)).toEqual([
      "2019-01-01",
      "2020-01-01"
    ]);
  });

  it("needs a product with a bill", async () => {
    const { milk, postOrder } = await createDairy();
    expect((await postOrder({ id: randomUUID(), productId: milk.id })).body.code).toBe(
      "PRODUCT_WITHOUT_BILL"
    );
  });

  it("keeps its product's bill from being removed", async () => {
    const { business, client, cheese } = await createDairy();
    const { body } = await client.delete(`${business.path}/bills-of-materials/${cheese.id}`);
    expect(body.code).toBe("BILL_HAS_WORK_ORDERS");
  });

  it("returns 403 to a member of another location", async () => {
    const { business, orderPath } = await createDairy();
    const manager = await addTestMember(business, "manager", [await addTestLocation(business)]);
    expect((await manager.client.get(orderPath)).status).toBe(403);
  });
});

describe("completing a work order", () => {
  it("adds the output at the cost of what was really used", async () => {
    const { business, cheese, postCompletion } = await createDairy();
    expect((await postCompletion()).body).toMatchObject({
      totalCost: "11.4",
      unitCost: "1.628571"
    });
    expect(await getTestProduct(business, cheese)).toMatchObject({
      cost: "1.628571",
      stock: [{ quantity: "7" }]
    });
  });

  it("leaves the value of all stock unchanged", async () => {
    const { business, postCompletion } = await createDairy();
    await postCompletion().expect(200);
    expect(await getBalance(business, "inventory")).toBe("52.00");
    await expectCleanLedger(business);
  });

  it("consumes the components once for two concurrent requests", async () => {
    const { business, milk, postCompletion } = await createDairy();
    await Promise.all([postCompletion().expect(200), postCompletion().expect(200)]);
    expect(await getQuantity(business, milk)).toBe("78");
    await expectCleanLedger(business);
  });

  it("returns INSUFFICIENT_STOCK and moves nothing when a component is short", async () => {
    const { business, cheese, postCompletion } = await createDairy();
    expect((await postCompletion("7", "101")).body.code).toBe("INSUFFICIENT_STOCK");
    expect(await getQuantity(business, cheese)).toBe("0");
  });

  it("returns WORK_ORDER_FINISHED after a cancellation", async () => {
    const { client, orderPath, postCompletion } = await createDairy();
    await client.post(`${orderPath}/cancellation`).expect(200);
    expect((await postCompletion()).body.code).toBe("WORK_ORDER_FINISHED");
  });
});
