import { randomUUID } from "node:crypto";

/** The total is 120.00. */
export function createInvoice(business, customer, overrides = {}) {
  return business.owner.request("POST", `${business.path}/documents/sales`, {
    id: randomUUID(),
    kind: "invoice",
    locationId: business.locationId,
    contactId: customer.id,
    lines: [{ description: "Catering", qty: "2", unitPrice: "50.00", taxRate: "0.2" }],
    shouldIssue: true,
    ...overrides
  });
}
