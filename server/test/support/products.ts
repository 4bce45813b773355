import { randomUUID } from "node:crypto";

export function buildProductInput(business, overrides = {}) {
  return {
    id: randomUUID(),
    name: "Oat milk",
    type: "good",
    sku: "",
    category: "",
    icon: "box",
    unit: "each",
    price: "10.00",
    taxRate: "0.2",
    cost: "4.00",
    tracksInventory: true,
    reorderLevel: null,
    locationId: business.locationId,
    openingQuantity: "5",
    ...overrides
  };
}

export async function createTestProduct(business, overrides = {}) {
  const { body } = await business.owner.client
    .post(`${business.path}/products`)
    .send(buildProductInput(business, overrides))
    .expect(200);
  return body;
}

export async function getProductStock(business, product, locationId = business.locationId) {
  const { stock } = await getTestProduct(business, product);
  return stock.find(level => level.locationId === locationId);
}

export async function getTestProduct(business, product) {
  return (await business.owner.client.get(`${business.path}/products/${product.id}`).expect(200))
    .body;
}
