import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type SaleReview = Schemas["SaleReview"];

export function useSaleReviewListQuery(): PagedQuery<SaleReview> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "saleReviews"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/sale-reviews", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}

/** Returns 0 for a member who does not review sales. */
export function usePendingReviewCount(): number {
  const api = useApi();
  const { businessId, hasPermission } = useWorkspace();
  const canReview = hasPermission("pos.manage");
  const { data } = useQuery({
    queryKey: [businessId, "saleReviewCount"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/sale-reviews", {
        path: { businessId },
        query: { limit: 1 },
        signal
      }),
    enabled: canReview
  });
  return canReview ? (data?.totalCount ?? 0) : 0;
}

export function useSaleReviewQuery(saleId: string): UseQueryResult<SaleReview> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "saleReview", saleId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/sale-reviews/{saleId}", {
        path: { businessId, saleId },
        signal
      })
  });
}

export function useApproveSale(saleId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post("/businesses/{businessId}/sale-reviews/{saleId}/approval", {
      path: { businessId, saleId }
    })
  );
}
