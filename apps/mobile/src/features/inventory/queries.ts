import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { StockAdjustmentInput, StockTransferInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type StockMove = Schemas["StockMove"];
export type StockOperation = Schemas["StockOperation"];
export type StockOperationSummary = Schemas["StockOperationSummary"];

export function useStockSummaryQuery(isEnabled = true): UseQueryResult<Schemas["StockSummary"]> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "stockSummary", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/stock/summary", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      }),
    enabled: isEnabled
  });
}

export function useStockOperationListQuery(): PagedQuery<StockOperationSummary> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "stockOperations", location.id],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/stock/operations", {
        path: { businessId },
        query: { locationId: location.id, cursor },
        signal
      })
  });
}

export function useStockOperationQuery(operationId: string): UseQueryResult<StockOperation> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "stockOperation", operationId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/stock/operations/{operationId}", {
        path: { businessId, operationId },
        signal
      })
  });
}

export function useStockMoveListQuery(productId: string): PagedQuery<StockMove> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "stockMoves", productId],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/products/{productId}/moves", {
        path: { businessId, productId },
        query: { cursor },
        signal
      })
  });
}

export function useAdjustStock(): UseMutationResult<StockOperation, Error, StockAdjustmentInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/stock/adjustments", { path: { businessId }, body })
  );
}

export function useTransferStock(): UseMutationResult<StockOperation, Error, StockTransferInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/stock/transfers", { path: { businessId }, body })
  );
}
