import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { RequestScope, ResaleInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { ApiClient, Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";
import { MARKETPLACE_QUERY_KEY } from "../marketplace/queries";
import { TRADE_QUERY_KEY } from "../orders/queries";

export type RequestSummary = Schemas["SourcingRequestSummary"];
export type RequestDetail = Schemas["SourcingRequestDetail"];
export type Quotation = Schemas["SourcingQuotation"];

// Both a press on the Discover tab and a `trade.changed` event refresh the keys under this prefix.
const REQUESTS_KEY = [MARKETPLACE_QUERY_KEY, TRADE_QUERY_KEY, "requests"];

export function useRequestListQuery(
  scope: RequestScope,
  search: string
): PagedQuery<RequestSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...REQUESTS_KEY, { scope }],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/sourcing-requests", { query: { scope, search, cursor }, signal })
  });
}

export function useRequestQuery(requestId: string): UseQueryResult<RequestDetail> {
  const api = useApi();
  return useQuery({
    queryKey: [...REQUESTS_KEY, requestId],
    queryFn: ({ signal }) =>
      api.get("/sourcing-requests/{requestId}", { path: { requestId }, signal })
  });
}

export function useRefreshRequests(): () => void {
  const { queryClient } = useAccount();
  return () => void queryClient.invalidateQueries({ queryKey: REQUESTS_KEY });
}

export function useRequestMutation(): UseMutationResult<
  RequestDetail,
  Error,
  (api: ApiClient) => Promise<RequestDetail>
> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: sendRequest => sendRequest(api),
    onSuccess: request => void queryClient.setQueryData([...REQUESTS_KEY, request.id], request),
    onSettled: useRefreshRequests()
  });
}

export function useListingProductQuery(
  businessId: string,
  listingId: string
): UseQueryResult<{ product: { id: string; name: string } | null }> {
  const api = useApi();
  return useQuery({
    queryKey: [businessId, "listingProduct", listingId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/resold-listings/{listingId}", {
        path: { businessId, listingId },
        signal
      })
  });
}

export function useResellListing(): UseMutationResult<{ productId: string }, Error, ResaleInput> {
  const { api, queryClient } = useAccount();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api
      .post("/businesses/{businessId}/resold-listings", { path: { businessId }, body })
      // After a refusal, the form shows the listing's present price.
      .finally(() => void queryClient.invalidateQueries({ queryKey: [MARKETPLACE_QUERY_KEY] }))
  );
}
