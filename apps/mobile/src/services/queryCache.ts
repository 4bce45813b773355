import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { MutationCache, QueryCache, QueryClient, type Query } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps
} from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "../platform/storage";
import { getProblem } from "./api/requestError";

export const MEMBERSHIPS_QUERY_KEY = ["memberships"];

/** Change this when a cached response's shape changes, to discard older caches. */
const CACHE_FORMAT_VERSION = "1";
const MAX_UNUSED_AGE_MS = 7 * 24 * 60 * 60 * 1000;
/** In characters of JSON, all of which the app parses at each start. */
export const MAX_PERSISTED_CACHE_LENGTH = 2_000_000;

export function createQueryClient(): QueryClient {
  // A 403 means that the cached role, modules or membership are out of date.
  function refreshAccessAfterDenial(error: unknown): void {
    if (getProblem(error)?.status === 403)
      void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
  }
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        // The refresh would repeat a denied query that has the same prefix, without end.
        if (queryKey[0] !== MEMBERSHIPS_QUERY_KEY[0]) refreshAccessAfterDenial(error);
      }
    }),
    mutationCache: new MutationCache({ onError: refreshAccessAfterDenial }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && getProblem(error)?.code === "NO_CONNECTION"
      },
      // A write fails at once when offline, instead of being sent at an unexpected later time.
      mutations: { networkMode: "always", gcTime: Infinity }
    }
  });
  return queryClient;
}

// The library's default drops a query after a failed refetch, which is when its data is needed.
function shouldPersistQuery(query: Query): boolean {
  if (query.state.data === undefined || query.meta?.isTransient) return false;
  return (
    query.getObserversCount() > 0 || Date.now() - query.state.dataUpdatedAt < MAX_UNUSED_AGE_MS
  );
}

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/** The memberships rank first, since no business screen opens without them. */
function getPersistenceRank({ queryKey, state }: PersistedQuery): number {
  return queryKey[0] === MEMBERSHIPS_QUERY_KEY[0] ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps the most recently loaded queries that fit in MAX_PERSISTED_CACHE_LENGTH. */
export function serializeWithinLimit(client: PersistedClient): string {
  const serializeQueries = (queries: PersistedQuery[]): string =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  const rankedQueries = [...client.clientState.queries].sort(
    (a, b) => getPersistenceRank(b) - getPersistenceRank(a)
  );
  const keptQueries: PersistedQuery[] = [];
  let remainingLength = MAX_PERSISTED_CACHE_LENGTH - serializeQueries([]).length;
  for (const query of rankedQueries) {
    const length = JSON.stringify(query).length + ",".length;
    if (length > remainingLength) continue;
    keptQueries.push(query);
    remainingLength -= length;
  }
  return serializeQueries(keptQueries);
}

export function createPersistOptions(
  storage: KeyValueStorage,
  isSignedIn: () => boolean
): PersistQueryClientProviderProps["persistOptions"] {
  // Writes are throttled, so one can arrive after sign-out has deleted the cache.
  function setItem(key: string, value: string): void {
    if (isSignedIn()) storage.setItem(key, value);
  }
  return {
    persister: createAsyncStoragePersister({
      key: "queries",
      storage: { ...storage, setItem },
      serialize: serializeWithinLimit
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery }
  };
}
