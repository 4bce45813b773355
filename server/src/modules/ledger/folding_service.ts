import type { Pool } from "pg";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import {
  lockTimeZone,
  moveEntriesToAccountTotals,
  selectUnfoldedBusinessIds,
  selectUnfoldedEntryIds
} from "./account_totals_repository";

const BATCH_SIZE = 10_000;

/** Adds a batch to the caller's own totals, while its entries are still in `unfolded_entries`. */
type BatchFolder = (
  transaction: Transaction,
  businessId: string,
  entryIds: string[]
) => Promise<void>;

/** Returns the number of entries folded. */
function foldNextBatch(pool: Pool, businessId: string, foldBatch: BatchFolder): Promise<number> {
  return runInTransaction(pool, async transaction => {
    await acquireTransactionLock(transaction, `foldEntries:${businessId}`);
    await lockTimeZone(transaction, businessId);
    const entryIds = await selectUnfoldedEntryIds(transaction, businessId, BATCH_SIZE);
    await foldBatch(transaction, businessId, entryIds);
    await moveEntriesToAccountTotals(transaction, businessId, entryIds);
    return entryIds.length;
  });
}

/** Moves every business's unfolded entries into the totals. No figure changes; reads get faster. */
export async function foldJournalEntries(pool: Pool, foldBatch: BatchFolder): Promise<void> {
  for (const businessId of await selectUnfoldedBusinessIds(pool)) {
    let entryCount = BATCH_SIZE;
    while (entryCount === BATCH_SIZE) entryCount = await foldNextBatch(pool, businessId, foldBatch);
  }
}
