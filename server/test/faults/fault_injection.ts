import { vi } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, buildShift } from "../support/sales";
import { context } from "../support/test_server";

async function listBlockedProcessIds() {
  const { rows } = await context.pool.query(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
  );
  return rows.map(row => row.pid);
}

/**
 * Stops the server at a known statement: holds the lock that `lockStatement` takes, calls
 * `startWork`, and calls `injectFault` with the backend's id once the server waits for that lock.
 */
export async function interruptAtLock(lockStatement, startWork, injectFault) {
  const client = await context.pool.connect();
  try {
    await client.query("BEGIN");
    await client.query(lockStatement);
    const work = Promise.allSettled([startWork()]);
    const processId = await vi.waitUntil(async () => (await listBlockedProcessIds())[0], {
      timeout: 20_000
    });
    await injectFault(processId);
    await client.query("ROLLBACK");
    return (await work)[0];
  } finally {
    client.release(true);
  }
}

export function buildProductLock(product) {
  return { text: "SELECT FROM products WHERE id = $1 FOR NO KEY UPDATE", values: [product.id] };
}

/** Returns five offline sales. Only the third sells `middleProduct`. */
export async function createQueuedSales() {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, { openingQuantity: "10" });
  const middleProduct = await createTestProduct(business, { openingQuantity: "10" });
  const shift = buildShift(business);
  const sales = [product, product, middleProduct, product, product].map(soldProduct =>
    buildSale(business, [buildSaleLine(soldProduct)], { shift, isCompleted: true })
  );
  return { business, product, middleProduct, sales };
}

export function listSortedIds(records) {
  return records.map(record => record.id).sort();
}
