import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    SourcingRequests: undefined;
    NewSourcingRequest: undefined;
    SourcingRequest: { requestId: string };
    QuoteRequest: { requestId: string };
    CompareQuotations: { requestId: string };
    SourcingQuotation: { requestId: string; sellerId: string };
    AcceptQuotation: { requestId: string; sellerId: string };
    ResellListing: { listingId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const sourcingRoutes = {
  SourcingRequests: { path: "requests", getComponent: () => loadScreens().RequestListScreen },
  NewSourcingRequest: { path: "requests/new", getComponent: () => loadScreens().NewRequestScreen },
  SourcingRequest: { path: "requests/:requestId", getComponent: () => loadScreens().RequestScreen },
  QuoteRequest: {
    path: "requests/:requestId/quote",
    getComponent: () => loadScreens().QuoteRequestScreen,
    access: "marketplace.sell"
  },
  CompareQuotations: {
    path: "requests/:requestId/compare",
    getComponent: () => loadScreens().CompareQuotationsScreen
  },
  SourcingQuotation: {
    path: "requests/:requestId/quotations/:sellerId",
    getComponent: () => loadScreens().QuotationScreen
  },
  AcceptQuotation: {
    path: "requests/:requestId/quotations/:sellerId/accept",
    getComponent: () => loadScreens().AcceptQuotationScreen
  },
  ResellListing: {
    path: "listings/:listingId/resell",
    getComponent: () => loadScreens().ResellListingScreen,
    access: "products.manage"
  }
} satisfies RouteTable;
