import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { ApiKeyInput, WebhookInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Integrations = Schemas["Integrations"];
export type Webhook = Schemas["Webhook"];
export type Delivery = Schemas["WebhookDelivery"];

type Mutation<Result, Input = void> = UseMutationResult<Result, Error, Input>;

const BASE_PATH = "/businesses/{businessId}/integrations";

export function useIntegrations(): UseQueryResult<Integrations> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "integrations"],
    queryFn: () => api.get(BASE_PATH, { path: { businessId } }),
    // The answer holds secrets, so it is never written to the phone's storage.
    meta: { isTransient: true }
  });
}

export function useDeliveries(webhookId: string): PagedQuery<Delivery> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "webhookDeliveries", webhookId],
    fetchPage: (cursor, signal) =>
      api.get(`${BASE_PATH}/webhooks/{webhookId}/deliveries`, {
        path: { businessId, webhookId },
        query: { cursor },
        signal
      })
  });
}

export function useCreateWebhook(): Mutation<Webhook, WebhookInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: WebhookInput) =>
    api.post(`${BASE_PATH}/webhooks`, { path: { businessId }, body })
  );
}

export function useTestWebhook(webhookId: string): Mutation<Delivery> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post(`${BASE_PATH}/webhooks/{webhookId}/test`, { path: { businessId, webhookId } })
  );
}

export function useRemoveWebhook(webhookId: string): Mutation<void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete(`${BASE_PATH}/webhooks/{webhookId}`, { path: { businessId, webhookId } })
  );
}

export function useCreateApiKey(): Mutation<{ key: string }, ApiKeyInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: ApiKeyInput) =>
    api.post(`${BASE_PATH}/api-keys`, { path: { businessId }, body })
  );
}

export function useRevokeApiKey(): Mutation<void, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((keyId: string) =>
    api.delete(`${BASE_PATH}/api-keys/{keyId}`, { path: { businessId, keyId } })
  );
}

export function useConnectCalendarFeed(): Mutation<void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() => api.put(`${BASE_PATH}/calendar-feed`, { path: { businessId } }));
}

export function useConnectJournalExport(): Mutation<void, { email: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: { email: string }) =>
    api.put(`${BASE_PATH}/journal-export`, { path: { businessId }, body })
  );
}

export function useSendJournal(): Mutation<void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post(`${BASE_PATH}/journal-export/send`, { path: { businessId } })
  );
}

export function useDisconnect(connector: "calendar-feed" | "journal-export"): Mutation<void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete(`${BASE_PATH}/${connector}`, { path: { businessId } })
  );
}
