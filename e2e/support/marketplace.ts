import { createTestBusiness, createTestProduct } from "./api";

export function saveListing(seller, product, overrides = {}) {
  return seller.owner.request("PUT", `${seller.path}/products/${product.id}/listing`, {
    title: product.name,
    description: "",
    category: "food",
    price: "8.00",
    minQty: "1",
    visibility: "public",
    allowsReselling: false,
    ...overrides
  });
}

/** A business with 100 of one product, listed at 8.00 plus 20% tax. */
export async function createSeller(productName = "Oat milk crate") {
  const seller = await createTestBusiness({ name: "Valley Wholesale" });
  const product = await createTestProduct(seller, { name: productName, openingQuantity: "100" });
  return { seller, product, listing: await saveListing(seller, product) };
}
