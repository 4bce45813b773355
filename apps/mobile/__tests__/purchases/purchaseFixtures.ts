import { BUSINESS_PATH, LOCATION_ID } from "../support/fixtures";
import { renderApp } from "../support/renderApp";

export const DOCUMENT_ID = "00000000-0000-4000-8000-0000000000d1";
const CONTACT_ID = "00000000-0000-4000-8000-0000000000c1";

const TOTALS = { subtotal: "60.00", tax: "0.00", total: "60.00" };

/** An order of 10 packs of 12, of which 4 have arrived. */
export function buildPurchaseOrder(overrides = {}) {
  return {
    id: DOCUMENT_ID,
    side: "purchases",
    kind: "purchaseOrder",
    status: "accepted",
    number: "PO-2026-0001",
    locationId: LOCATION_ID,
    contactId: CONTACT_ID,
    contactName: "Mill Lane",
    sourceDocumentId: null,
    issueDate: "2026-06-15",
    dueDate: null,
    overdueDayCount: 0,
    ...TOTALS,
    paidAmount: "0",
    openAmount: "0",
    isOpeningBalance: false,
    recurrence: null,
    pricesIncludeTax: false,
    statedTax: null,
    supplierReference: "",
    notes: "",
    returnsStock: false,
    version: 1,
    chain: [],
    payments: [],
    deliveries: [],
    contactCredit: "0.00",
    lines: [
      {
        lineNumber: 1,
        sourceLineNumber: null,
        productId: null,
        description: "Oat milk",
        qty: "10",
        unitsPerPack: "12",
        unitPrice: "6.00",
        taxRate: "0",
        discountPct: "0",
        ...TOTALS,
        movedQty: "4",
        convertedQty: "0"
      }
    ],
    ...overrides
  };
}

export function getDocumentApiPath({ side, id }) {
  return `${BUSINESS_PATH}/documents/${side}/${id}`;
}

export function renderDocument(document, { handlers = {}, sending = {}, ...options } = {}) {
  const apiPath = getDocumentApiPath(document);
  return renderApp({
    path: `documents/${document.side}/${document.id}`,
    handlers: {
      [`GET ${apiPath}`]: document,
      [`GET ${apiPath}/sending`]: {
        contactEmail: "mill@example.test",
        hasLink: false,
        events: [],
        ...sending
      },
      ...handlers
    },
    ...options
  });
}
