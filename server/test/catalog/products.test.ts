import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember, createTestBusiness } from "../support/businesses";
import { getBalance } from "../support/ledger";
import { buildProductInput, createTestProduct, getProductStock } from "../support/products";

function postProduct(business, input) {
  return business.owner.client.post(`${business.path}/products`).send(input);
}

async function listProducts(business, query) {
  return (await business.owner.client.get(`${business.path}/products`).query(query)).body;
}

describe("adding a product", () => {
  it("sets the opening stock", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business, { openingQuantity: "2.5" });
    expect(product.stock).toEqual([
      { locationId: business.locationId, quantity: "2.5", oversoldQuantity: "0" }
    ]);
  });

  it("posts the opening stock's value against owner's equity", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { openingQuantity: "5", cost: "4.00" });
    expect([
      await getBalance(business, "inventory"),
      await getBalance(business, "ownersEquity")
    ]).toEqual(["20.00", "-20.00"]);
  });

  it("adds the opening stock once when the request is sent twice concurrently", async () => {
    const business = await createTestBusiness();
    const input = buildProductInput(business, { openingQuantity: "5" });
    await Promise.all([
      postProduct(business, input).expect(200),
      postProduct(business, input).expect(200)
    ]);
    expect((await getProductStock(business, input)).quantity).toBe("5");
  });

  it("stores a unit price with five decimals as entered", async () => {
    expect((await createTestProduct(await createTestBusiness(), { price: "0.02925" })).price).toBe(
      "0.02925"
    );
  });

  it("returns 409 DUPLICATE_SKU for a SKU that differs only in case", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { sku: "milk-1" });
    const response = await postProduct(business, buildProductInput(business, { sku: "MILK-1" }));
    expect(response.body).toMatchObject({ status: 409, code: "DUPLICATE_SKU", field: "sku" });
  });

  it.each(["12,50", "1e3", "-1", "0.1234567", 12.5])("returns 422 for price %j", async price => {
    const business = await createTestBusiness();
    const response = await postProduct(business, buildProductInput(business, { price }));
    expect(response.body).toMatchObject({ status: 422, field: "price" });
  });
});

describe("editing a product", () => {
  it("returns 409 PRODUCT_HAS_STOCK when tracking is turned off with stock on hand", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    const response = await business.owner.client
      .put(`${business.path}/products/${product.id}`)
      .send({ ...product, tracksInventory: false });
    expect(response.body.code).toBe("PRODUCT_HAS_STOCK");
  });
});

describe("reading products", () => {
  it("omits cost for a cashier", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    const cashier = await addTestMember(business, "cashier");
    const { body } = await cashier.client
      .get(`${business.path}/products/${product.id}`)
      .expect(200);
    expect(body).not.toHaveProperty("cost");
  });

  it("omits the stock of locations outside the member's limit", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    const branchId = await addTestLocation(business);
    const cashier = await addTestMember(business, "cashier", [branchId]);
    const { body } = await cashier.client.get(`${business.path}/products/${product.id}`);
    expect(body.stock.map(stock => stock.locationId)).toEqual([branchId]);
  });

  it("returns 404 for another business's product", async () => {
    const product = await createTestProduct(await createTestBusiness());
    const business = await createTestBusiness();
    expect(
      (await business.owner.client.get(`${business.path}/products/${product.id}`)).status
    ).toBe(404);
  });

  it("continues after the cursor in case-insensitive name order", async () => {
    const business = await createTestBusiness();
    for (const name of ["Cherry", "apple", "Banana"]) await createTestProduct(business, { name });
    const firstPage = await listProducts(business, { limit: 2 });
    const secondPage = await listProducts(business, { limit: 2, cursor: firstPage.nextCursor });
    expect(secondPage).toMatchObject({ items: [{ name: "Cherry" }], nextCursor: null });
  });

  it("returns 422 for a malformed cursor", async () => {
    expect(await listProducts(await createTestBusiness(), { cursor: "x" })).toMatchObject({
      status: 422,
      field: "cursor"
    });
  });

  it("matches a percent sign in search literally", async () => {
    const business = await createTestBusiness();
    for (const name of ["Cocoa 70%", "Cocoa 70 g"]) await createTestProduct(business, { name });
    expect((await listProducts(business, { search: "70%" })).items).toMatchObject([
      { name: "Cocoa 70%" }
    ]);
  });
});
