import { getDocumentPath, getTestDocument } from "./documents";
import { advanceOrder, createMarket, placeTestOrder } from "./marketplace";
import { createTestProduct } from "./products";

/** A shop orders ten crates, each of twelve of its own product. */
export async function createTrade(...steps) {
  const market = await createMarket({ pricesIncludeTax: true });
  const { seller, shop, listing } = market;
  const product = await createTestProduct(shop, { name: "Milk", openingQuantity: null });
  const match = { productId: product.id, unitsPerPack: "12", createsProduct: false };
  const placed = await placeTestOrder(market, {
    lines: [{ listingId: listing.id, qty: "10", match }]
  });
  const purchaseOrder = await getTestDocument(shop, {
    side: "purchases",
    id: placed.ownDocument.id
  });
  const order = await advanceOrder(seller, placed, ...steps);
  return { ...market, product, order, purchaseOrder, invoice: order.invoices[0] };
}

export async function getTradeDocument(user, document) {
  return (await user.client.get(`/trade-documents/${document.id}`).expect(200)).body;
}

export function putBill(shop, invoice) {
  return shop.owner.client.put(`${shop.path}/incoming-invoices/${invoice.id}/bill`);
}

export function putTradeLink(business, document) {
  return business.owner.client.put(`${getDocumentPath(business, document)}/trade-link`);
}

export function getSalesOrder(seller, order) {
  return getTestDocument(seller, { side: "sales", id: order.ownDocument.id });
}
