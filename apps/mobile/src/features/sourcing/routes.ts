import type { RouteTable } from "../../navigation/types";
import { AcceptQuotationScreen } from "./screens/AcceptQuotationScreen";
import { CompareQuotationsScreen } from "./screens/CompareQuotationsScreen";
import { NewRequestScreen } from "./screens/NewRequestScreen";
import { QuotationScreen } from "./screens/QuotationScreen";
import { QuoteRequestScreen } from "./screens/QuoteRequestScreen";
import { RequestListScreen } from "./screens/RequestListScreen";
import { RequestScreen } from "./screens/RequestScreen";
import { ResellListingScreen } from "./screens/ResellListingScreen";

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

export const sourcingRoutes = {
  SourcingRequests: { path: "requests", component: RequestListScreen },
  NewSourcingRequest: { path: "requests/new", component: NewRequestScreen },
  SourcingRequest: { path: "requests/:requestId", component: RequestScreen },
  QuoteRequest: {
    path: "requests/:requestId/quote",
    component: QuoteRequestScreen,
    access: "marketplace.sell"
  },
  CompareQuotations: { path: "requests/:requestId/compare", component: CompareQuotationsScreen },
  SourcingQuotation: {
    path: "requests/:requestId/quotations/:sellerId",
    component: QuotationScreen
  },
  AcceptQuotation: {
    path: "requests/:requestId/quotations/:sellerId/accept",
    component: AcceptQuotationScreen
  },
  ResellListing: {
    path: "listings/:listingId/resell",
    component: ResellListingScreen,
    access: "products.manage"
  }
} satisfies RouteTable;
