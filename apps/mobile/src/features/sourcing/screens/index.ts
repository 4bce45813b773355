export { AcceptQuotationScreen } from "./AcceptQuotationScreen";
export { CompareQuotationsScreen } from "./CompareQuotationsScreen";
export { NewRequestScreen } from "./NewRequestScreen";
export { QuotationScreen } from "./QuotationScreen";
export { QuoteRequestScreen } from "./QuoteRequestScreen";
export { RequestListScreen } from "./RequestListScreen";
export { RequestScreen } from "./RequestScreen";
export { ResellListingScreen } from "./ResellListingScreen";
