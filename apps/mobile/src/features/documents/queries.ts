import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { DocumentKind, DocumentSide, DocumentStatus } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { ApiClient, Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type DocumentSummary = Schemas["DocumentSummary"];
export type DocumentDetail = Schemas["DocumentDetail"];
export type DocumentState = DocumentStatus | "unpaid" | "overdue" | "recurring" | "awaited";

export interface DocumentFilter {
  kind?: DocumentKind;
  state?: DocumentState;
  contactId?: string;
}

export function useDocumentListQuery(
  side: DocumentSide,
  filter: DocumentFilter,
  search: string
): PagedQuery<DocumentSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "documents", side, filter],
    search,
    fetchPage: (cursor, signal) =>
      api.get(`/businesses/{businessId}/documents/${side}`, {
        path: { businessId },
        query: { ...filter, search, cursor },
        signal
      })
  });
}

export function useDocumentQuery(
  side: DocumentSide,
  documentId: string
): UseQueryResult<DocumentDetail> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "document", side, documentId],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/documents/${side}/{documentId}`, {
        path: { businessId, documentId },
        signal
      })
  });
}

/** Covers all of the member's locations. It stays idle without the side's view permission. */
export function useUnpaidTotalsQuery(side: DocumentSide): UseQueryResult<Schemas["UnpaidTotals"]> {
  const api = useApi();
  const { businessId, hasPermission } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "unpaidTotals", side],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/unpaid-totals/${side}`, { path: { businessId }, signal }),
    enabled: hasPermission(`${side}.view`)
  });
}

export type DocumentRequest = (api: ApiClient, businessId: string) => Promise<DocumentDetail>;

/** Sends a request that returns a document, and caches the result so that its screen shows it at once. */
export function useDocumentMutation(): UseMutationResult<DocumentDetail, Error, DocumentRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { businessId } = useWorkspace();
  return useBusinessMutation(async sendRequest => {
    const document = await sendRequest(api, businessId);
    queryClient.setQueryData([businessId, "document", document.side, document.id], document);
    return document;
  });
}

export function useDeleteDraft({
  side,
  id: documentId
}: DocumentSummary): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete(`/businesses/{businessId}/documents/${side}/{documentId}`, {
      path: { businessId, documentId }
    })
  );
}
