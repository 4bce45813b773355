import { randomUUID } from "node:crypto";
import { createTestBusiness } from "./businesses";
import { createTestProduct } from "./products";
import { runPendingJobs } from "./test_server";
import { createTestUser } from "./users";

export function putListing(business, product, overrides = {}) {
  return business.owner.client.put(`${business.path}/products/${product.id}/listing`).send({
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

/** Publishes a new product with 100 in stock. The result holds that product. */
export async function createTestListing(business, overrides = {}, productOverrides = {}) {
  const product = await createTestProduct(business, {
    openingQuantity: "100",
    ...productOverrides
  });
  const { body } = await putListing(business, product, overrides).expect(200);
  return { ...body, product };
}

/** A seller with one listing at 8.00 plus 20% tax, and a buyer, who is a shop if `shopOverrides` is given. */
export async function createMarket(shopOverrides?) {
  const seller = await createTestBusiness({ name: "Valley Wholesale" });
  const listing = await createTestListing(seller);
  const shop = shopOverrides && (await createTestBusiness(shopOverrides));
  return { seller, listing, shop, buyer: shop?.owner ?? (await createTestUser("Bea Buyer")) };
}

export function postCartPreview({ seller, buyer, shop }, lines) {
  const cart = { sellerId: seller.id, buyerBusinessId: shop?.id ?? null, lines };
  return buyer.client.post("/cart-previews").send(cart);
}

/** Orders ten of the market's listing at the previewed total, unless `overrides` says otherwise. */
export async function postOrder(market, overrides = {}) {
  const { seller, listing, buyer, shop } = market;
  const lines = overrides.lines ?? [{ listingId: listing.id, qty: "10" }];
  const preview = await postCartPreview(market, lines);
  return buyer.client.post("/market-orders").send({
    id: randomUUID(),
    sellerId: seller.id,
    buyerBusiness: shop ? { id: shop.id, locationId: shop.locationId } : null,
    fulfilmentMethod: "delivery",
    deliveryAddress: "1 Mill Lane",
    collectionPointId: null,
    note: "",
    lines,
    expectedTotal: preview.body.total ?? "",
    ...overrides
  });
}

export async function placeTestOrder(market, overrides = {}) {
  const response = await postOrder(market, overrides);
  if (response.status !== 200) throw new Error(`order was refused: ${response.text}`);
  await runPendingJobs();
  return response.body;
}

export function postSellerStep(seller, order, step, body = {}, user = seller.owner) {
  const defaults = { id: randomUUID(), locationId: seller.locationId, lines: [], note: "" };
  return user.client
    .post(`${seller.path}/market-orders/${order.id}/${step}`)
    .send({ ...defaults, ...body });
}

/** Takes each of the seller's `steps`, and returns the order as the seller sees it. */
export async function advanceOrder(seller, order, ...steps) {
  let current = order;
  for (const step of steps) current = (await postSellerStep(seller, order, step).expect(200)).body;
  await runPendingJobs();
  return current;
}

export async function getTestOrder(user, order) {
  return (await user.client.get(`/market-orders/${order.id}`).expect(200)).body;
}

export async function listNotificationKinds(user) {
  const { body } = await user.client.get("/me/notifications").expect(200);
  return body.items.map(notification => notification.kind).sort();
}
