import { BUSINESS_ID } from "../support/fixtures";

export const SELLER_ID = "5e11e400-0000-4000-8000-000000000001";
export const RECORD_ID = "5e11e400-0000-4000-8000-000000000002";

const NO_RATING = { average: null, count: 0 };
const TOTALS = { subtotal: "80.00", tax: "0.00", total: "80.00" };
const LINE = {
  lineNumber: 1,
  description: "Milk crate",
  qty: "10",
  unitPrice: "8.00",
  taxRate: "0",
  discountPct: "0",
  ...TOTALS
};
const TRADE_FIELDS = {
  id: RECORD_ID,
  sellerId: SELLER_ID,
  sellerName: "Valley Dairy",
  buyerBusinessId: BUSINESS_ID,
  viewerParty: "buyer",
  currency: "GBP",
  buyerCurrency: null,
  pricesIncludeTax: false,
  ...TOTALS
};

export function buildListing(overrides = {}) {
  return {
    id: RECORD_ID,
    title: "Milk crate",
    description: "",
    category: "food",
    type: "good",
    unit: "each",
    icon: "milk",
    thumbnailUrl: null,
    photos: [],
    price: "8.00",
    taxRate: "0",
    pricesIncludeTax: false,
    currency: "GBP",
    minQty: "10",
    visibility: "public",
    allowsReselling: false,
    isInStock: true,
    sellerId: SELLER_ID,
    sellerName: "Valley Dairy",
    rating: NO_RATING,
    seller: {
      id: SELLER_ID,
      name: "Valley Dairy",
      industry: "retail",
      logoUrl: null,
      isOwn: false,
      rating: NO_RATING
    },
    ...overrides
  };
}

export function buildCartPreview(overrides = {}) {
  return {
    ...TOTALS,
    currency: "GBP",
    pricesIncludeTax: false,
    lines: [{ listing: buildListing(), qty: "10", ...TOTALS, match: null }],
    unavailableListingIds: [],
    collectionPoints: [],
    ...overrides
  };
}

export function buildOrder(overrides = {}) {
  return {
    ...TRADE_FIELDS,
    number: 1001,
    status: "placed",
    fulfilmentMethod: "delivery",
    buyerName: "Corner Shop",
    canManage: true,
    canInvoice: false,
    conversationId: null,
    address: "1 Mill Lane",
    note: "",
    trackingNote: "",
    ownDocument: null,
    lines: [{ ...LINE, orderedQty: "10" }],
    events: [],
    invoices: [],
    rating: null,
    ...overrides
  };
}

export function buildInvoice(overrides = {}) {
  return {
    ...TRADE_FIELDS,
    kind: "invoice",
    number: "INV-2026-0001",
    status: "sent",
    issueDate: "2026-06-15",
    dueDate: null,
    notes: "",
    lines: [LINE],
    orderId: null,
    action: "addBill",
    bill: null,
    comparison: null,
    ...overrides
  };
}
