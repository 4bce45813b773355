import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useWorkspace } from "../business/workspace";
import type { Receipt } from "./receipt";

export function getSaleQueryKey(businessId: string, saleId: string): QueryKey {
  return [businessId, "sale", saleId];
}

export function useSaleQuery(saleId: string, isEnabled: boolean): UseQueryResult<Receipt> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery<Receipt>({
    queryKey: getSaleQueryKey(businessId, saleId),
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/sales/{saleId}", { path: { businessId, saleId }, signal }),
    enabled: isEnabled
  });
}

export function useSaleListQuery(): PagedQuery<Schemas["SaleSummary"]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "sales", location.id],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/sales", {
        path: { businessId },
        query: { locationId: location.id, cursor },
        signal
      })
  });
}
