import { randomUUID } from "node:crypto";
import { getDocumentSide } from "@tradehall/shared";
import { createTestBusiness } from "./businesses";
import { createTestContact } from "./contacts";

export async function createBusinessWithContact(businessOverrides = {}, contactOverrides = {}) {
  const business = await createTestBusiness(businessOverrides);
  return { business, contact: await createTestContact(business, contactOverrides) };
}

export function buildTextLine(unitPrice, overrides = {}) {
  return { description: "Consulting", qty: "1", unitPrice, taxRate: "0", ...overrides };
}

export function buildProductLine(product, qty, overrides = {}) {
  const { id: productId, name: description, price: unitPrice, taxRate } = product;
  return { productId, description, qty, unitPrice, taxRate, ...overrides };
}

/** Posts an issued invoice, unless `overrides` says otherwise. */
export function postDocument(business, contact, lines, overrides = {}, user = business.owner) {
  const input = {
    id: randomUUID(),
    kind: "invoice",
    locationId: business.locationId,
    contactId: contact.id,
    lines,
    shouldIssue: true,
    ...overrides
  };
  return user.client.post(`${business.path}/documents/${getDocumentSide(input.kind)}`).send(input);
}

export async function createTestDocument(business, contact, lines, overrides = {}) {
  return (await postDocument(business, contact, lines, overrides).expect(200)).body;
}

export function getDocumentPath(business, document) {
  return `${business.path}/documents/${document.side}/${document.id}`;
}

export async function getTestDocument(business, document) {
  return (await business.owner.client.get(getDocumentPath(business, document)).expect(200)).body;
}

export function postDocumentAction(business, document, action, body?) {
  return business.owner.client.post(`${getDocumentPath(business, document)}/${action}`).send(body);
}

export async function convertTestDocument(business, document, shouldIssue = true) {
  return (
    await postDocumentAction(business, document, "convert", {
      id: randomUUID(),
      shouldIssue
    }).expect(200)
  ).body;
}

/** Posts a bank payment that is allocated to `document` in full, unless `overrides` says otherwise. */
export function postPayment(business, document, amount, overrides = {}) {
  return business.owner.client.post(`${business.path}/payments/${document.side}`).send({
    id: randomUUID(),
    locationId: document.locationId,
    contactId: document.contactId,
    accountKey: "bank",
    amount,
    allocations: [{ itemId: document.id, amount }],
    ...overrides
  });
}

export function postReversal(business, payment) {
  return business.owner.client.post(
    `${business.path}/payments/${payment.side}/${payment.id}/reverse`
  );
}
