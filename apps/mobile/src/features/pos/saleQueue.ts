import { MAX_SALES_PER_SYNC } from "@tradehall/shared";
import { useStore } from "zustand";
import { memoizePerAccount, useAccount, type Account } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import {
  createOfflineQueue,
  type BatchOutcome,
  type QueuedItem
} from "../../services/offlineQueue";
import { getCatalog } from "./catalogStore";

export type SaleInput = Schemas["SaleInput"];

/** Updates what the device shows, so that its stock stays right until the next sync. */
export function applyRecordedSales(account: Account, sales: SaleInput[]): void {
  for (const sale of sales) {
    getCatalog(account, sale.businessId, sale.shift.locationId).addRecordedLines(sale.lines);
  }
  for (const businessId of new Set(sales.map(sale => sale.businessId))) {
    void account.queryClient.invalidateQueries({ queryKey: [businessId] });
  }
}

async function sendSales(account: Account, sales: SaleInput[]): Promise<BatchOutcome> {
  const { results } = await account.api.post("/sales/sync", { body: { sales } });
  const recordedIds = results
    .filter(result => result.status === "recorded")
    .map(result => result.id);
  const heldIds = results.filter(result => result.status === "held").map(result => result.id);
  applyRecordedSales(
    account,
    sales.filter(sale => recordedIds.includes(sale.id))
  );
  return {
    acceptedIds: [...recordedIds, ...heldIds],
    refusals: results.flatMap(({ id, problem }) => (problem ? { id, problem } : []))
  };
}

export const getSaleQueue = memoizePerAccount(account =>
  createOfflineQueue<SaleInput>({
    storage: account.storage.queue,
    name: "sale",
    maxBatchSize: MAX_SALES_PER_SYNC,
    sendBatch: sales => sendSales(account, sales)
  })
);

/** The completed sales that the server has not recorded, oldest first, across all businesses. */
export function useQueuedSales(): QueuedItem<SaleInput>[] {
  return useStore(getSaleQueue(useAccount()).store, state => state.items);
}
