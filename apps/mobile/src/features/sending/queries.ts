import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { DocumentEmailInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type SendingEvent = Schemas["SendingEvent"];
export type SendingState = Schemas["SendingState"];
type DocumentReference = Pick<Schemas["DocumentSummary"], "side" | "id">;

const QUEUED_POLL_INTERVAL_MS = 2000;

export function useSendingQuery({
  side,
  id: documentId
}: DocumentReference): UseQueryResult<SendingState> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "documentSending", documentId],
    queryFn: ({ signal }) =>
      api.get(`/businesses/{businessId}/documents/${side}/{documentId}/sending`, {
        path: { businessId, documentId },
        signal
      }),
    refetchInterval: ({ state }) =>
      state.data?.events.some(event => event.mailStatus === "queued")
        ? QUEUED_POLL_INTERVAL_MS
        : false
  });
}

export function useEmailDocument({
  side,
  id: documentId
}: DocumentReference): UseMutationResult<void, Error, DocumentEmailInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post(`/businesses/{businessId}/documents/${side}/{documentId}/emails`, {
      path: { businessId, documentId },
      body
    })
  );
}

export function useCreateLink({
  side,
  id: documentId
}: DocumentReference): UseMutationResult<{ url: string }, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.put(`/businesses/{businessId}/documents/${side}/{documentId}/link`, {
      path: { businessId, documentId }
    })
  );
}

export function useRevokeLink({
  side,
  id: documentId
}: DocumentReference): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete(`/businesses/{businessId}/documents/${side}/{documentId}/link`, {
      path: { businessId, documentId }
    })
  );
}
