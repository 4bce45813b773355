import { pressButtons } from "../../support/buttons";

const PARTY = /^Supplies for a street party/;
const CHEESE = /^Cheese for a tasting/;
const BREAD = /^Bread and coffee/;
const DAIRY = /^Valley Dairy/;
const selectChip = name => page => page.getByRole("radio", { name, exact: true }).click();
const OPEN_REQUESTS = ["/discover", selectChip("Requests")];

// Each row: the capture's name, its route, its login, the path to open and the steps to take.
const ROWS = [
  ["discover", "Discover", "Owner", ...OPEN_REQUESTS],
  ["own", "SourcingRequests", "Owner", "/requests"],
  ["new", "NewSourcingRequest", "Owner", "/requests/new"],
  ["supplier-request", "SourcingRequest", "Owner", ...OPEN_REQUESTS, BREAD],
  ["quote", "QuoteRequest", "Owner", ...OPEN_REQUESTS, PARTY, "Change quotation"],
  ["quotation", "SourcingQuotation", "Owner", "/requests", CHEESE, DAIRY],
  ["accept", "AcceptQuotation", "Owner", "/requests", CHEESE, DAIRY, "Accept quotation"],
  ["request", "SourcingRequest", "Job seeker", "/requests", PARTY],
  ["compare", "CompareQuotations", "Job seeker", "/requests", PARTY, "Compare quotations"],
  ["resell", "ResellListing", "Owner", "/discover", /^Salted butter/, /^Add to my catalogue/]
];

export const captures = ROWS.map(([name, route, login, path, ...steps]) => ({
  name: `sourcing-${name}`,
  route,
  login,
  path,
  prepare: pressButtons(...steps)
}));
