import { describe, expect, it } from "vitest";
import { createIngredient, createMadeToOrderProduct, putBill } from "../support/bills_of_materials";
import { addMemberWithPermissions, createTestBusiness } from "../support/businesses";
import { buildProductInput } from "../support/products";

async function createBakery() {
  const business = await createTestBusiness({ industry: "manufacturing" });
  return {
    business,
    flour: await createIngredient(business, "Flour", "kg", "10", "2.00"),
    dough: await createMadeToOrderProduct(business, "Dough", { unit: "kg" }),
    loaf: await createIngredient(business, "Loaf", "each", null, null)
  };
}

describe("a bill's cost", () => {
  it("rolls up through a component's own bill, for one unit of the yield", async () => {
    const { business, flour, dough, loaf } = await createBakery();
    await putBill(business, dough, [[flour, "600", "g"]]).expect(200);
    const { body } = await putBill(
      business,
      loaf,
      [
        [dough, "5"],
        [flour, "1", "lb"]
      ],
      "10"
    );
    expect(body).toMatchObject({
      batchCost: "6.907185",
      unitCost: "0.690718",
      components: [{ cost: "6" }, { cost: "0.907185" }]
    });
  });

  it("is left out without products.viewCost", async () => {
    const { business, flour, loaf } = await createBakery();
    const user = await addMemberWithPermissions(business, ["billsOfMaterials.manage"]);
    const { body } = await putBill(business, loaf, [[flour, "1"]], "1", user).expect(200);
    expect(JSON.stringify(body)).not.toMatch(/cost/i);
  });
});

describe("saving a bill", () => {
  it("returns BILL_CONTAINS_ITSELF for the product itself", async () => {
    const { business, loaf } = await createBakery();
    expect((await putBill(business, loaf, [[loaf, "1"]])).body.code).toBe("BILL_CONTAINS_ITSELF");
  });

  it("returns BILL_CONTAINS_ITSELF for a component that contains the product deeper down", async () => {
    const { business, flour, dough, loaf } = await createBakery();
    await putBill(business, dough, [[flour, "1"]]).expect(200);
    await putBill(business, loaf, [[dough, "1"]]).expect(200);
    expect((await putBill(business, flour, [[loaf, "1"]])).body).toMatchObject({
      code: "BILL_CONTAINS_ITSELF",
      parameters: { name: "Loaf" }
    });
  });

  it("accepts one of two concurrent edits that share no product but would form a cycle", async () => {
    const { business, flour, dough, loaf } = await createBakery();
    const crumbs = await createMadeToOrderProduct(business, "Crumbs");
    await putBill(business, dough, [[flour, "1"]]).expect(200);
    await putBill(business, crumbs, [[loaf, "1"]]).expect(200);
    const responses = await Promise.all([
      putBill(business, loaf, [[dough, "1"]]),
      putBill(business, flour, [[crumbs, "1"]])
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it("returns BILL_UNIT_MISMATCH for millilitres of a product kept in kilograms", async () => {
    const { business, flour, loaf } = await createBakery();
    expect((await putBill(business, loaf, [[flour, "1", "ml"]])).body.code).toBe(
      "BILL_UNIT_MISMATCH"
    );
  });

  it("returns PRODUCT_UNKNOWN for another business's component", async () => {
    const [{ business, loaf }, { flour }] = await Promise.all([createBakery(), createBakery()]);
    expect((await putBill(business, loaf, [[flour, "1"]])).body.code).toBe("PRODUCT_UNKNOWN");
  });
});

it("returns PRODUCT_UNIT_IN_USE when a component's unit is edited", async () => {
  const { business, flour, loaf } = await createBakery();
  await putBill(business, loaf, [[flour, "1"]]).expect(200);
  const { body } = await business.owner.client
    .put(`${business.path}/products/${flour.id}`)
    .send(buildProductInput(business, { unit: "l" }));
  expect(body).toMatchObject({ code: "PRODUCT_UNIT_IN_USE", field: "unit" });
});

it("lists only the bills of stocked products when asked", async () => {
  const { business, flour, dough, loaf } = await createBakery();
  await putBill(business, dough, [[flour, "1"]]).expect(200);
  await putBill(business, loaf, [[dough, "1"]]).expect(200);
  const { body } = await business.owner.client.get(
    `${business.path}/bills-of-materials?kind=stocked`
  );
  expect(body.items).toMatchObject([{ name: "Loaf", unitCost: "2" }]);
});
