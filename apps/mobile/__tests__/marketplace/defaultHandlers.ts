import { buildPage, BUSINESS_PATH } from "../support/fixtures";

export function buildMarketplaceDefaultHandlers() {
  return {
    "GET /listings": buildPage([]),
    [`GET ${BUSINESS_PATH}/trade-counts`]: {
      placedOrderCount: 0,
      confirmedOrderCount: 0,
      pendingInvoiceCount: 0
    }
  };
}
