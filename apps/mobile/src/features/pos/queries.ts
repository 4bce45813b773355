import {
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";
import type { Receipt } from "./receipt";

export function getSaleQueryKey(businessId: string, saleId: string): QueryKey {
  return [businessId, "sale", saleId];
}

export function useSaleQuery(saleId: string, isEnabled = true): UseQueryResult<Receipt> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery<Receipt>({
    queryKey: getSaleQueryKey(businessId, saleId),
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/sales/{saleId}", { path: { businessId, saleId }, signal }),
    enabled: isEnabled
  });
}

export function useSaleListQuery(search: string): PagedQuery<Schemas["SaleSummary"]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "sales", location.id],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/sales", {
        path: { businessId },
        query: { locationId: location.id, search, cursor },
        signal
      })
  });
}

export function useRefundSale(
  saleId: string
): UseMutationResult<void, Error, Schemas["RefundInput"]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/sales/{saleId}/refunds", {
      path: { businessId, saleId },
      body
    })
  );
}

export function useContactAccountQuery(
  contactId: string
): UseQueryResult<Schemas["ContactAccount"]> {
  const api = useApi();
  const { businessId, hasPermission } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "contactAccount", contactId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/contacts/{contactId}/account", {
        path: { businessId, contactId },
        signal
      }),
    enabled: hasPermission("pos.sell")
  });
}
