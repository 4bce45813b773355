import { randomUUID } from "node:crypto";

export function buildExpense(business, overrides = {}) {
  return {
    id: randomUUID(),
    locationId: business.locationId,
    accountKey: "bank",
    category: "supplies",
    description: "Bags",
    date: "2026-06-15",
    amount: "12.00",
    tax: "2.00",
    receiptMediaId: null,
    ...overrides
  };
}

export function postExpense(business, expense, user = business.owner) {
  return user.client.post(`${business.path}/expenses`).send(expense);
}

export function buildMovement(business, overrides = {}) {
  return {
    id: randomUUID(),
    locationId: business.locationId,
    kind: "contribution",
    accountKey: "bank",
    toAccountKey: null,
    date: "2026-06-15",
    amount: "100.00",
    fee: null,
    note: "",
    ...overrides
  };
}

export function postMovement(business, movement, user = business.owner) {
  return user.client.post(`${business.path}/money-movements`).send(movement);
}
