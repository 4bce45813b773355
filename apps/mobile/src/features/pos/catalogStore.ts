import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import type { ProductQuantity } from "@tradehall/shared";
import { createStore, useStore, type StoreApi } from "zustand";
import type { QueryState } from "../../components/ui";
import { isSignedIn, memoizePerAccount, useAccount, type Account } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { readItemsWithPrefix } from "../../services/storedState";
import { mergeProducts } from "./productIndex";

export type RegisterProduct = Schemas["RegisterProduct"];

const SYNC_INTERVAL_MS = 60_000;

export interface CatalogState {
  /** Null until the first sync has finished. */
  productsById: ReadonlyMap<string, RegisterProduct> | null;
  /** Lines that the server has recorded, but that the stored levels may not include yet. */
  recordedLines: ProductQuantity[];
}

/** The products and stock levels of one location, on the device. */
export interface Catalog {
  store: StoreApi<CatalogState>;
  syncCatalog(): Promise<void>;
  addRecordedLines(lines: ProductQuantity[]): void;
}

function createCatalog(account: Account, businessId: string, locationId: string): Catalog {
  const storage = account.storage.catalog;
  const keyPrefix = `${businessId}/${locationId}/`;
  const [productPrefix, syncTokenKey, recordedLinesKey] = [
    `${keyPrefix}product/`,
    `${keyPrefix}syncToken`,
    `${keyPrefix}recordedLines`
  ];
  const storedProducts = readItemsWithPrefix<RegisterProduct>(storage, productPrefix);
  const store = createStore<CatalogState>(() => ({
    productsById: storage.getItem(syncTokenKey)
      ? new Map(storedProducts.map(product => [product.id, product]))
      : null,
    recordedLines: JSON.parse(storage.getItem(recordedLinesKey) ?? "[]")
  }));
  let lastSync = Promise.resolve();

  function updateState(state: CatalogState): void {
    storage.setItem(recordedLinesKey, JSON.stringify(state.recordedLines));
    store.setState(state);
  }

  async function fetchChanges(): Promise<{ products: RegisterProduct[]; syncToken: string }> {
    const since = storage.getItem(syncTokenKey) ?? undefined;
    const fetchPage = (
      cursor?: string
    ): Promise<{ items: RegisterProduct[]; nextCursor: string | null; syncToken: string }> =>
      account.api.get("/businesses/{businessId}/catalog", {
        path: { businessId },
        query: { locationId, since, cursor }
      });
    let page = await fetchPage();
    const { items: products, syncToken } = page;
    while (page.nextCursor) {
      page = await fetchPage(page.nextCursor);
      products.push(...page.items);
    }
    return { products, syncToken };
  }

  async function applyChanges(): Promise<void> {
    const includedLineCount = store.getState().recordedLines.length;
    const { products, syncToken } = await fetchChanges();
    if (!isSignedIn(account)) return;
    for (const product of products)
      storage.setItem(productPrefix + product.id, JSON.stringify(product));
    storage.setItem(syncTokenKey, syncToken);

    const { productsById, recordedLines } = store.getState();
    updateState({
      productsById: mergeProducts(productsById ?? new Map(), products),
      recordedLines: recordedLines.slice(includedLineCount)
    });
  }

  return {
    store,
    // Syncs run one at a time, so that an older response never overwrites a newer one.
    syncCatalog: () => (lastSync = lastSync.then(applyChanges, applyChanges)),
    addRecordedLines(lines) {
      const state = store.getState();
      updateState({
        ...state,
        recordedLines: [
          ...state.recordedLines,
          ...lines.map(({ productId, qty }) => ({ productId, qty }))
        ]
      });
    }
  };
}

export const getCatalog = memoizePerAccount(createCatalog);

/** Syncs on mount, reconnect and foreground, after any write, and once a minute. */
export function getCatalogQueryOptions(
  account: Account,
  businessId: string,
  locationId: string
): UseQueryOptions<null> {
  return {
    queryKey: [businessId, "catalog", locationId],
    queryFn: () =>
      getCatalog(account, businessId, locationId)
        .syncCatalog()
        .then(() => null),
    refetchInterval: SYNC_INTERVAL_MS,
    meta: { isTransient: true }
  };
}

export function useCatalogQuery(
  businessId: string,
  locationId: string
): QueryState<ReadonlyMap<string, RegisterProduct>> {
  const account = useAccount();
  const productsById = useStore(
    getCatalog(account, businessId, locationId).store,
    state => state.productsById
  );
  const { error, isPaused, refetch } = useQuery(
    getCatalogQueryOptions(account, businessId, locationId)
  );
  return { data: productsById ?? undefined, error, isPaused, refetch };
}
