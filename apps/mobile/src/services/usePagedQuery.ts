import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult
} from "@tanstack/react-query";

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** While it is not empty, the previous rows stay on screen and the result is not persisted. */
  search?: string;
  /** While false, invalidating the query does not reload it. */
  subscribed?: boolean;
  fetchPage(
    cursor: string | undefined,
    signal: AbortSignal
  ): Promise<{ items: Item[]; nextCursor: string | null }>;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap(page => page.items);
}

/** Loads a keyset-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  search = "",
  subscribed,
  fetchPage
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: [...queryKey, search],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    subscribed,
    initialPageParam: "",
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: search ? keepPreviousData : undefined,
    meta: { isTransient: search !== "" }
  });
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
