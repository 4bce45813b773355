import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { KeyValueStorage } from "../platform/storage";

/** Returns a store that is read from `storage` at once and written to it on every change. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { name: key, storage: createJSONStorage(() => storage) })
  );
}

function getKeysWithPrefix(storage: KeyValueStorage, prefix: string): string[] {
  return storage.getKeys().filter(key => key.startsWith(prefix));
}

export function readItemsWithPrefix<Item>(storage: KeyValueStorage, prefix: string): Item[] {
  return getKeysWithPrefix(storage, prefix).map(key => JSON.parse(storage.getItem(key) ?? "null"));
}

export function removeItemsWithPrefix(storage: KeyValueStorage, prefix: string): void {
  for (const key of getKeysWithPrefix(storage, prefix)) storage.removeItem(key);
}
