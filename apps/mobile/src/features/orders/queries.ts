import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { CartInput, OrderStatus } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { ApiClient, Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";
import type { DocumentSummary } from "../documents/queries";
import { MARKETPLACE_QUERY_KEY } from "../marketplace/queries";

export type OrderSummary = Schemas["OrderSummary"];
export type OrderDetail = Schemas["OrderDetail"];
export type CartPreview = Schemas["CartPreview"];
export type TradeDocument = Schemas["TradeDocument"];
export type TradeLink = Schemas["TradeLink"];

/** Part of the key of every query that the other party's actions can outdate. */
export const TRADE_QUERY_KEY = "trade";

export function useCartPreviewQuery(cart: CartInput): UseQueryResult<CartPreview> {
  const api = useApi();
  return useQuery({
    queryKey: [TRADE_QUERY_KEY, "cart", cart],
    queryFn: ({ signal }) => api.post("/cart-previews", { body: cart, signal }),
    enabled: cart.lines.length > 0,
    placeholderData: keepPreviousData,
    meta: { isTransient: true }
  });
}

export function useBuyerOrderListQuery(status?: OrderStatus): PagedQuery<OrderSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [TRADE_QUERY_KEY, "orders", { status }],
    fetchPage: (cursor, signal) => api.get("/market-orders", { query: { status, cursor }, signal })
  });
}

export function useSellerOrderListQuery(status?: OrderStatus): PagedQuery<OrderSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, TRADE_QUERY_KEY, "orders", { status }],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/market-orders", {
        path: { businessId },
        query: { status, cursor },
        signal
      })
  });
}

export function useOrderQuery(orderId: string): UseQueryResult<OrderDetail> {
  const api = useApi();
  return useQuery({
    queryKey: [TRADE_QUERY_KEY, "record", orderId],
    queryFn: ({ signal }) => api.get("/market-orders/{orderId}", { path: { orderId }, signal })
  });
}

export function useTradeDocumentQuery(documentId: string): UseQueryResult<TradeDocument> {
  const api = useApi();
  return useQuery({
    queryKey: [TRADE_QUERY_KEY, "record", documentId],
    queryFn: ({ signal }) =>
      api.get("/trade-documents/{documentId}", { path: { documentId }, signal })
  });
}

/** Sends a request that returns an order or a sent document, and refreshes what it may have changed. */
export function useTradeMutation<Result extends OrderDetail | TradeDocument>(): UseMutationResult<
  Result,
  Error,
  (api: ApiClient) => Promise<Result>
> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: sendRequest => sendRequest(api),
    onSuccess(record) {
      queryClient.setQueryData([TRADE_QUERY_KEY, "record", record.id], record);
      for (const key of [record.sellerId, record.buyerBusinessId, MARKETPLACE_QUERY_KEY])
        void queryClient.invalidateQueries({ queryKey: [key] });
    },
    // A refusal often means that the other party has changed something.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [TRADE_QUERY_KEY] })
  });
}

export function useIncomingInvoiceListQuery(): PagedQuery<Schemas["IncomingInvoice"]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, TRADE_QUERY_KEY, "incomingInvoices"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/incoming-invoices", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}

export function useTradeCountsQuery(): UseQueryResult<
  Record<"placedOrderCount" | "confirmedOrderCount" | "pendingInvoiceCount", number>
> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, TRADE_QUERY_KEY, "counts"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/trade-counts", { path: { businessId }, signal })
  });
}

/** It stays idle unless the document's contact is on Tradehall. */
export function useTradeLinkQuery(document: DocumentSummary): UseQueryResult<TradeLink> {
  const api = useApi();
  const { businessId } = useWorkspace();
  const { id: documentId, side } = document;
  return useQuery({
    queryKey: [businessId, TRADE_QUERY_KEY, "link", side, documentId],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/documents/${side}/{documentId}/trade-link`, {
        path: { businessId, documentId },
        signal
      }),
    enabled: document.isContactLinked === true
  });
}

export function useSendOnTradehall({
  id: documentId,
  side
}: DocumentSummary): UseMutationResult<TradeLink, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.put(`/businesses/{businessId}/documents/${side}/{documentId}/trade-link`, {
      path: { businessId, documentId }
    })
  );
}

export function useAddSupplierContact(
  businessId: string
): UseMutationResult<{ contactId: string }, Error, string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: supplierId =>
      api.post("/businesses/{businessId}/supplier-contacts", {
        path: { businessId },
        body: { supplierId }
      }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [businessId] })
  });
}
