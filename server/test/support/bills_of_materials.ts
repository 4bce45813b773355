import { createTestProduct } from "./products";

/** `components` lists `[product, qty, unit?]`. The unit defaults to the product's own. */
export function putBill(business, product, components, yieldQty = "1", user = business.owner) {
  return user.client.put(`${business.path}/bills-of-materials/${product.id}`).send({
    yieldQty,
    components: components.map(([{ id, unit: stockUnit }, qty, unit = stockUnit]) => ({
      productId: id,
      qty,
      unit
    }))
  });
}

export function createIngredient(business, name, unit, openingQuantity, cost) {
  return createTestProduct(business, { name, unit, openingQuantity, cost });
}

export function createMadeToOrderProduct(business, name, overrides = {}) {
  return createTestProduct(business, {
    name,
    tracksInventory: false,
    cost: null,
    openingQuantity: null,
    ...overrides
  });
}
