import { randomUUID } from "node:crypto";
import { calculateDocumentTotals } from "@tradehall/shared";
import { clock } from "./test_server";

export function buildShift(business, overrides = {}) {
  return {
    id: randomUUID(),
    locationId: business.locationId,
    openFloat: "100.00",
    openedAt: clock.getNow().toISOString(),
    ...overrides
  };
}

export function buildSaleLine(product, qty = "1", overrides = {}) {
  return {
    productId: product.id,
    description: product.name,
    qty,
    unitPrice: product.price,
    taxRate: product.taxRate,
    discountPct: "0",
    discountAmount: "0",
    ...overrides
  };
}

/** Returns an online cash sale of `lines`, in a shift of its own. */
export function buildSale(business, lines, overrides = {}) {
  const { total } = calculateDocumentTotals({ ...business, lines });
  return {
    id: randomUUID(),
    businessId: business.id,
    shift: buildShift(business),
    number: "POS-2026-0001-K3",
    createdAt: clock.getNow().toISOString(),
    isCompleted: false,
    pricesIncludeTax: business.pricesIncludeTax,
    lines,
    tenders: [{ method: "cash", amount: total }],
    cashReceived: total,
    ...overrides
  };
}

export async function syncSales(user, sales) {
  const { body } = await user.client.post("/sales/sync").send({ sales }).expect(200);
  return body.results;
}

export async function syncSale(user, sale) {
  const [result] = await syncSales(user, [sale]);
  return result;
}

export async function listTestSales(business) {
  const { body } = await business.owner.client
    .get(`${business.path}/sales`)
    .query({ locationId: business.locationId })
    .expect(200);
  return body.items;
}

export async function createTestCustomer(business, name = "Grace Hopper") {
  const { body } = await business.owner.client
    .post(`${business.path}/contacts`)
    .send({ id: randomUUID(), name, kind: "customer" })
    .expect(200);
  return body;
}

/** Returns a cash refund with restocking of `qty` of the sale's first line, in the sale's shift. */
export function buildRefund(sale, qty = "1", overrides = {}) {
  return {
    id: randomUUID(),
    shift: sale.shift,
    lines: [{ lineNumber: 1, qty }],
    method: "cash",
    restocksItems: true,
    note: "",
    ...overrides
  };
}

export function postRefund(business, sale, refund, user = business.owner) {
  return user.client.post(`${business.path}/sales/${sale.id}/refunds`).send(refund);
}

export function postShiftCount(business, shift, countedCash, user = business.owner) {
  return user.client.post(`${business.path}/shifts/${shift.id}/close`).send({ countedCash });
}

/** Reads `path` under the business as its owner. */
export async function getBusinessResource(business, path) {
  return (await business.owner.client.get(business.path + path).expect(200)).body;
}
