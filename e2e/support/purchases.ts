import { randomUUID } from "node:crypto";
import { getDocumentSide } from "@tradehall/shared";

export function createSupplier(business) {
  const input = { id: randomUUID(), name: "Mill Lane Bakery", kind: "supplier" };
  return business.owner.request("POST", `${business.path}/contacts`, input);
}

/** Returns the issued document, with the path of its screen. */
export async function issueDocument(business, contact, kind, lines) {
  const side = getDocumentSide(kind);
  const document = await business.owner.request("POST", `${business.path}/documents/${side}`, {
    id: randomUUID(),
    kind,
    locationId: business.locationId,
    contactId: contact.id,
    lines,
    shouldIssue: true
  });
  return { ...document, screenPath: `/documents/${side}/${document.id}` };
}
