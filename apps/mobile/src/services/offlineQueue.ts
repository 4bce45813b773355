import { focusManager, onlineManager } from "@tanstack/react-query";
import { MAX_JSON_BODY_BYTES } from "@tradehall/shared";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "../platform/storage";
import type { RequestProblem } from "./api/requestError";
import { readItemsWithPrefix } from "./storedState";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// A UTF-16 code unit takes up to 3 bytes in UTF-8, and the divisor leaves room for the envelope.
const MAX_BATCH_JSON_LENGTH = MAX_JSON_BODY_BYTES / 4;

/** The stored format. Every later release must read what an earlier one wrote. */
export interface QueuedItem<Payload> {
  version: 1;
  sequence: number;
  payload: Payload;
  /** Why the server refused the item. It is not sent again until the user retries it. */
  problem: RequestProblem | null;
}

/** An item without an outcome stays queued and is sent again. */
export interface BatchOutcome {
  acceptedIds: string[];
  refusals: { id: string; problem: RequestProblem }[];
}

export interface OfflineQueueOptions<Payload> {
  storage: KeyValueStorage;
  /** Starts the storage key of each item. */
  name: string;
  maxBatchSize: number;
  /** Must be idempotent on each payload's id. */
  sendBatch(payloads: Payload[]): Promise<BatchOutcome>;
}

export interface OfflineQueue<Payload> {
  /** The items, oldest first. */
  store: StoreApi<{ items: QueuedItem<Payload>[] }>;
  /** Writes the payload to disk without sending it, until `addItem` or the next app start. */
  reserveItem(payload: Payload): void;
  addItem(payload: Payload): void;
  removeItem(id: string): void;
  retryItem(id: string): void;
  /** Sends the waiting items now, instead of after the current backoff. */
  flushItems(): Promise<void>;
  /** Sends now, on reconnect, on foreground and after a backoff. Returns a function that stops. */
  start(): () => void;
}

/** Returns the first payload, and as many of the following ones as fit in one request. */
function takeBatch<Payload>(payloads: Payload[], maxBatchSize: number): Payload[] {
  const batch: Payload[] = [];
  let jsonLength = 0;
  for (const payload of payloads.slice(0, maxBatchSize)) {
    jsonLength += JSON.stringify(payload).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(payload);
  }
  return batch;
}

export function createOfflineQueue<Payload extends { id: string }>(
  options: OfflineQueueOptions<Payload>
): OfflineQueue<Payload> {
  const { storage } = options;
  const keyPrefix = `${options.name}/`;
  const storedItems = readItemsWithPrefix<QueuedItem<Payload>>(storage, keyPrefix).sort(
    (a, b) => a.sequence - b.sequence
  );
  const store = createStore(() => ({ items: storedItems }));
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;
  let isStarted = false;
  let pendingFlush: Promise<void> | null = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function writeItem(item: QueuedItem<Payload>): QueuedItem<Payload> {
    storage.setItem(keyPrefix + item.payload.id, JSON.stringify(item));
    return item;
  }

  function writeNewItem(payload: Payload): QueuedItem<Payload> {
    return writeItem({ version: 1, sequence: ++lastSequence, payload, problem: null });
  }

  function removeItems(ids: string[]): void {
    for (const id of ids) storage.removeItem(keyPrefix + id);
    store.setState(({ items }) => ({
      items: items.filter(item => !ids.includes(item.payload.id))
    }));
  }

  function setProblem(id: string, problem: RequestProblem | null): void {
    store.setState(({ items }) => ({
      items: items.map(item => (item.payload.id === id ? writeItem({ ...item, problem }) : item))
    }));
  }

  function getWaitingPayloads(): Payload[] {
    return store
      .getState()
      .items.filter(item => !item.problem)
      .map(item => item.payload);
  }

  /** Sends each waiting item once, so that an item without an outcome blocks no other. */
  async function sendWaitingItems(): Promise<void> {
    const sentIds = new Set<string>();
    while (isStarted) {
      const unsentPayloads = getWaitingPayloads().filter(payload => !sentIds.has(payload.id));
      const batch = takeBatch(unsentPayloads, options.maxBatchSize);
      if (batch.length === 0) return;
      for (const payload of batch) sentIds.add(payload.id);
      const outcome = await options.sendBatch(batch);
      removeItems(outcome.acceptedIds);
      for (const { id, problem } of outcome.refusals) setProblem(id, problem);
    }
  }

  function scheduleRetry(): void {
    pendingFlush = null;
    if (!isStarted || getWaitingPayloads().length === 0) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    // Jitter keeps a shop's registers from all retrying at the same moment.
    retryTimer = setTimeout(flushItems, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function flushItems(): Promise<void> {
    if (!isStarted) return Promise.resolve();
    clearTimeout(retryTimer);
    pendingFlush ??= sendWaitingItems().then(scheduleRetry, scheduleRetry);
    return pendingFlush;
  }

  function resetBackoffAndFlush(): void {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    void flushItems();
  }

  return {
    store,
    flushItems,
    reserveItem: payload => void writeNewItem(payload),
    addItem(payload) {
      const item = writeNewItem(payload);
      store.setState(({ items }) => ({ items: [...items, item] }));
      void flushItems();
    },
    removeItem: id => removeItems([id]),
    retryItem(id) {
      setProblem(id, null);
      resetBackoffAndFlush();
    },
    start() {
      isStarted = true;
      const unsubscribers = [onlineManager, focusManager].map(manager =>
        manager.subscribe(isActive => isActive && resetBackoffAndFlush())
      );
      resetBackoffAndFlush();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        for (const unsubscribe of unsubscribers) unsubscribe();
      };
    }
  };
}
