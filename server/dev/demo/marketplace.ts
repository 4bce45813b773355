import { randomUUID } from "node:crypto";
import type { ServerContext } from "../../src/context";
import { receiveGoods } from "../../src/modules/documents/goods_receipt_service";
import { sendEnquiry } from "../../src/modules/marketplace/enquiry_service";
import type { Listing } from "../../src/modules/marketplace/listing_schemas";
import { checkOutCart, previewCart } from "../../src/modules/orders/checkout_service";
import { getOrderDetail } from "../../src/modules/orders/order_query_service";
import { markDelivered, rateOrder } from "../../src/modules/orders/order_status_service";
import {
  confirmOrder,
  invoiceOrder,
  shipOrder
} from "../../src/modules/orders/seller_order_service";
import { addInvoiceAsBill } from "../../src/modules/orders/trade_document_service";
import type { DemoBusiness } from "./businesses";
import type { DemoData } from "./demo_data";
import { createDemoListings, DAIRY_LISTINGS, findProduct, GROCERY_LISTINGS } from "./listings";
import { createPastContext } from "./past_context";

interface DemoOrderLine {
  listing: Listing;
  qty: string;
  match?: { productId: string; unitsPerPack: string; createsProduct: false };
}

function findListing(listings: Listing[], titleStart: string): Listing {
  const listing = listings.find(({ title }) => title.startsWith(titleStart));
  if (!listing) throw new Error(`demo listing ${titleStart} does not exist`);
  return listing;
}

async function placeOrder(
  context: ServerContext,
  userId: string,
  buyer: DemoBusiness | null,
  orderLines: DemoOrderLine[]
): Promise<string> {
  const id = randomUUID();
  const sellerId = orderLines[0]?.listing.sellerId ?? "";
  const lines = orderLines.map(({ listing, ...line }) => ({ ...line, listingId: listing.id }));
  const { total } = await previewCart(context, userId, { sellerId, buyerBusinessId: null, lines });
  await checkOutCart(context, userId, {
    id,
    sellerId,
    buyerBusiness: buyer && { id: buyer.owner.business.id, locationId: buyer.locationId },
    lines,
    expectedTotal: total,
    fulfilmentMethod: "delivery",
    deliveryAddress: buyer?.owner.locations[0]?.address ?? "8 Cotham Hill, Bristol BS6 6LF",
    collectionPointId: null,
    note: ""
  });
  return id;
}

/** The grocery orders from the dairy, which ships two cheeses fewer. Returns the order's id. */
async function restockGrocery(
  context: ServerContext,
  { grocery, dairy, groceryProducts }: DemoData,
  listings: Listing[],
  crateQty: string
): Promise<string> {
  const rows = [
    ["Whole milk 1 L", crateQty, "12"],
    ["Cheddar", "16", "1", "Farmhouse cheddar"],
    ["Eggs, six", "12", "1", "Free-range eggs"]
  ] as const;
  const lines = rows.map(([name, qty, unitsPerPack, title = name]) => ({
    listing: findListing(listings, title),
    qty,
    match: {
      productId: findProduct(groceryProducts, name).id,
      unitsPerPack,
      createsProduct: false as const
    }
  }));
  const orderId = await placeOrder(context, grocery.owner.userId, grocery, lines);
  const confirmation = { locationId: dairy.locationId, lines: [{ lineNumber: 2, qty: "14" }] };
  await confirmOrder(context, dairy.owner, orderId, confirmation);
  await shipOrder(context, dairy.owner, orderId, "On our van, with you by half past ten.");
  return orderId;
}

/** The grocery receives the goods and the dairy invoices them. Returns the invoice's id. */
async function completeOrder(
  context: ServerContext,
  { grocery, dairy }: DemoData,
  orderId: string
): Promise<string> {
  const { userId } = grocery.owner;
  const { ownDocument, lines } = await getOrderDetail(context, userId, orderId);
  const receivedLines = lines.map(({ lineNumber, qty }) => ({ lineNumber, qty }));
  await markDelivered(context, userId, orderId);
  await receiveGoods(context, grocery.owner, ownDocument?.id ?? "", {
    id: randomUUID(),
    lines: receivedLines
  });
  const invoiceId = randomUUID();
  await invoiceOrder(context, dairy.owner, orderId, invoiceId);
  return invoiceId;
}

export async function createDemoMarketplace(context: ServerContext, demo: DemoData): Promise<void> {
  const { grocery, dairy, people } = demo;
  const lastWeek = createPastContext(context, 7);
  const yesterday = createPastContext(context, 1);
  const groceryListings = await createDemoListings(
    lastWeek,
    grocery,
    demo.groceryProducts,
    GROCERY_LISTINGS
  );
  const dairyListings = await createDemoListings(
    lastWeek,
    dairy,
    demo.dairyProducts,
    DAIRY_LISTINGS
  );

  const firstOrderId = await restockGrocery(yesterday, demo, dairyListings, "2");
  await addInvoiceAsBill(
    yesterday,
    grocery.owner,
    await completeOrder(yesterday, demo, firstOrderId)
  );
  await rateOrder(yesterday, grocery.owner.userId, firstOrderId, {
    stars: 5,
    comment: "On time and well packed. Our customers ask for the cheddar by name."
  });
  await completeOrder(context, demo, await restockGrocery(context, demo, dairyListings, "4"));

  const { userId } = people.jobSeeker;
  const sourdough = findListing(groceryListings, "Sourdough");
  await sendEnquiry(context, userId, sourdough.id, {
    id: randomUUID(),
    text: "Could I have these sliced? They are for a brunch on Saturday."
  });
  await placeOrder(context, userId, null, [
    { listing: sourdough, qty: "6" },
    { listing: findListing(groceryListings, "House coffee"), qty: "2" }
  ]);
}
