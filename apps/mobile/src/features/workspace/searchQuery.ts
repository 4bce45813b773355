import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useWorkspace } from "../business/workspace";

const RESULTS_PER_GROUP = 20;

export interface ResultGroup<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface SearchResults {
  products: ResultGroup<Schemas["Product"]>;
  contacts: ResultGroup<Schemas["Contact"]>;
  sales: ResultGroup<Schemas["DocumentSummary"]>;
  purchases: ResultGroup<Schemas["DocumentSummary"]>;
  tasks: ResultGroup<Schemas["TaskSummary"]>;
}

const EMPTY_GROUP: ResultGroup<never> = { items: [], nextCursor: null };

/** Searches each list that the member may open, through that list's own route. */
export function useWorkspaceSearchQuery(search: string): UseQueryResult<SearchResults> {
  const api = useApi();
  const { businessId, business, hasPermission } = useWorkspace();

  async function fetchResults(signal: AbortSignal): Promise<SearchResults> {
    const query = { search, limit: RESULTS_PER_GROUP };
    const request = { path: { businessId }, query, signal };
    const [products, contacts, sales, purchases, tasks] = await Promise.all([
      hasPermission("products.view")
        ? api.get("/businesses/{businessId}/products", request)
        : EMPTY_GROUP,
      hasPermission("contacts.view")
        ? api.get("/businesses/{businessId}/contacts", request)
        : EMPTY_GROUP,
      hasPermission("sales.view")
        ? api.get("/businesses/{businessId}/documents/sales", request)
        : EMPTY_GROUP,
      hasPermission("purchases.view")
        ? api.get("/businesses/{businessId}/documents/purchases", request)
        : EMPTY_GROUP,
      business.activeModules.includes("projects")
        ? api.get("/businesses/{businessId}/tasks", {
            ...request,
            query: { ...query, scope: "visible" }
          })
        : EMPTY_GROUP
    ]);
    return { products, contacts, sales, purchases, tasks };
  }

  return useQuery({
    queryKey: [businessId, "workspaceSearch", search],
    queryFn: ({ signal }) => fetchResults(signal),
    placeholderData: keepPreviousData,
    meta: { isTransient: true }
  });
}
