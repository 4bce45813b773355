import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useWorkspace } from "../business/workspace";

export type ReorderProposal = Schemas["ReorderProposal"];

export function useReorderProposalsQuery(): UseQueryResult<Schemas["ReorderProposals"]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "reorderProposals", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/reorder-proposals", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      })
  });
}

export function useAwaitedOrdersQuery(
  isEnabled: boolean
): UseQueryResult<Schemas["AwaitedOrderCounts"]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "awaitedOrders", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/awaited-orders", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      }),
    enabled: isEnabled
  });
}
