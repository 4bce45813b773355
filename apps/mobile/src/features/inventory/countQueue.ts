import { useStore } from "zustand";
import { memoizePerAccount, useAccount, type Account } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import type { Schemas } from "../../services/api/types";
import {
  createOfflineQueue,
  type BatchOutcome,
  type QueuedItem
} from "../../services/offlineQueue";
import { useWorkspace } from "../business/workspace";

export type QueuedCount = Schemas["StockCountInput"] & { businessId: string };

/** Any other failure is temporary, and leaves the count waiting. */
const REFUSAL_STATUSES = [403, 409, 413, 422];

async function sendCounts(account: Account, counts: QueuedCount[]): Promise<BatchOutcome> {
  const outcome: BatchOutcome = { acceptedIds: [], refusals: [] };
  for (const { businessId, ...body } of counts) {
    try {
      await account.api.post("/businesses/{businessId}/stock/counts", {
        path: { businessId },
        body
      });
      outcome.acceptedIds.push(body.id);
      void account.queryClient.invalidateQueries({ queryKey: [businessId] });
    } catch (error) {
      const problem = getProblem(error);
      if (problem && REFUSAL_STATUSES.includes(problem.status))
        outcome.refusals.push({ id: body.id, problem });
    }
  }
  return outcome;
}

export const getCountQueue = memoizePerAccount(account =>
  createOfflineQueue<QueuedCount>({
    storage: account.storage.queue,
    name: "stockCount",
    maxBatchSize: 1,
    sendBatch: counts => sendCounts(account, counts)
  })
);

/** The selected business's finished counts that the server has not recorded, oldest first. */
export function useQueuedCounts(): QueuedItem<QueuedCount>[] {
  const { businessId } = useWorkspace();
  const items = useStore(getCountQueue(useAccount()).store, state => state.items);
  return items.filter(item => item.payload.businessId === businessId);
}
