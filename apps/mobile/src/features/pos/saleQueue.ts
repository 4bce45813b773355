import { HTTP_STATUS_BY_ERROR_CODE, MAX_SALES_PER_SYNC } from "@tradehall/shared";
import { useStore } from "zustand";
import { memoizePerAccount, useAccount, type Account } from "../../services/account";
import type { RequestProblem } from "../../services/api/requestError";
import type { Schemas } from "../../services/api/types";
import {
  createOfflineQueue,
  type BatchOutcome,
  type QueuedItem
} from "../../services/offlineQueue";
import { getCatalog, type Catalog } from "./catalogStore";

/** A sale with what is needed to show it after its cashier has lost access to the business. */
export type LocalSale = Schemas["SaleInput"] & {
  businessName: string;
  currency: string;
  contactName: string | null;
};

// A held sale stays on the device, with its receipt, until the server has recorded it.
const HELD_PROBLEM: RequestProblem = {
  code: "SALE_HELD",
  status: HTTP_STATUS_BY_ERROR_CODE.SALE_HELD,
  detail: "the server holds the sale until a manager approves it"
};

export function isHeldSale(item: QueuedItem<unknown>): boolean {
  return item.problem?.code === HELD_PROBLEM.code;
}

/** Updates what the device shows, so that its stock stays right until the next sync. */
export function applyRecordedSales(account: Account, sales: LocalSale[]): void {
  const linesByCatalog = new Map<Catalog, LocalSale["lines"]>();
  for (const sale of sales) {
    const catalog = getCatalog(account, sale.businessId, sale.shift.locationId);
    linesByCatalog.set(catalog, [...(linesByCatalog.get(catalog) ?? []), ...sale.lines]);
  }
  for (const [catalog, lines] of linesByCatalog) catalog.addRecordedLines(lines);
  for (const businessId of new Set(sales.map(sale => sale.businessId))) {
    void account.queryClient.invalidateQueries({ queryKey: [businessId] });
  }
}

async function sendSales(account: Account, sales: LocalSale[]): Promise<BatchOutcome> {
  const { results } = await account.api.post("/sales/sync", { body: { sales } });
  const acceptedIds = results
    .filter(result => result.status === "recorded")
    .map(result => result.id);
  applyRecordedSales(
    account,
    sales.filter(sale => acceptedIds.includes(sale.id))
  );
  return {
    acceptedIds,
    refusals: results.flatMap(({ id, status, problem }) => {
      if (status === "held") return { id, problem: HELD_PROBLEM };
      return problem ? { id, problem } : [];
    })
  };
}

export const getSaleQueue = memoizePerAccount(account =>
  createOfflineQueue<LocalSale>({
    storage: account.storage.queue,
    name: "sale",
    maxBatchSize: MAX_SALES_PER_SYNC,
    sendBatch: sales => sendSales(account, sales)
  })
);

/** Starts sending, and asks again about held sales. Returns a function that stops. */
export function startSaleQueue(account: Account): () => void {
  const queue = getSaleQueue(account);
  for (const item of queue.store.getState().items.filter(isHeldSale))
    queue.retryItem(item.payload.id);
  return queue.start();
}

/** The completed sales that the server has not recorded, oldest first, across all businesses. */
export function useQueuedSales(): QueuedItem<LocalSale>[] {
  return useStore(getSaleQueue(useAccount()).store, state => state.items);
}
