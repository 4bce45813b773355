import { randomUUID } from "node:crypto";
import { runInTransaction } from "../../src/db/transaction";
import { lockStock, moveStock } from "../../src/modules/inventory/stock_service";
import {
  creditAccount,
  debitAccount,
  postJournalEntry
} from "../../src/modules/ledger/ledger_service";
import { getProductStock } from "./products";
import { clock, context } from "./test_server";

export function buildCount(business, product, qty, countedAt = clock.getNow().toISOString()) {
  return {
    id: randomUUID(),
    locationId: business.locationId,
    lines: [{ productId: product.id, qty, countedAt }]
  };
}

export function buildAdjustment(business, product, overrides = {}) {
  return {
    id: randomUUID(),
    locationId: business.locationId,
    productId: product.id,
    direction: "remove",
    qty: "2",
    reason: "damaged",
    ...overrides
  };
}

export function buildTransfer(business, toLocationId, product, qty) {
  return {
    id: randomUUID(),
    fromLocationId: business.locationId,
    toLocationId,
    lines: [{ productId: product.id, qty }]
  };
}

/** `kind` is "adjustments", "transfers" or "counts". */
export function postOperation(business, kind, input, user = business.owner) {
  return user.client.post(`${business.path}/stock/${kind}`).send(input);
}

export async function getQuantity(business, product, locationId = business.locationId) {
  return (await getProductStock(business, product, locationId)).quantity;
}

/** Moves stock in at `unitCost` and posts it, as the receipt of a purchase does. */
export function receiveStock(business, product, delta, unitCost, occurredAt = clock.getNow()) {
  const { id: businessId, locationId } = business;
  const sourceId = randomUUID();
  return runInTransaction(context.pool, async transaction => {
    const stock = await lockStock(transaction, business, [product.id]);
    const value = await moveStock(transaction, stock, {
      reason: "purchase",
      referenceId: sourceId,
      occurredAt,
      changes: [{ productId: product.id, locationId, delta, unitCost }]
    });
    const lines = [debitAccount("inventory", value), creditAccount("ownersEquity", value)];
    await postJournalEntry(transaction, {
      businessId,
      locationId,
      sourceKind: "testReceipt",
      sourceId,
      occurredAt,
      lines
    });
  });
}
