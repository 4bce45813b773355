import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { CampaignAudienceInput, CampaignInput, NewCampaignInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Campaign = Schemas["Campaign"];
export type AudiencePreview = Schemas["AudiencePreview"];

const PROGRESS_INTERVAL_MS = 1000;

export function useCampaignsQuery(): PagedQuery<Campaign> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "campaigns"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/campaigns", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}

/** Polls while the campaign is being sent. */
export function useCampaignQuery(campaignId: string): UseQueryResult<Campaign> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "campaign", campaignId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/campaigns/{campaignId}", {
        path: { businessId, campaignId },
        signal
      }),
    staleTime: 0,
    refetchInterval: query => query.state.data?.status === "sending" && PROGRESS_INTERVAL_MS
  });
}

export function useAudienceQuery(query: CampaignAudienceInput): UseQueryResult<AudiencePreview> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "campaignAudience", query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/campaign-audience", {
        path: { businessId },
        query,
        signal
      }),
    staleTime: 0
  });
}

export function useAddCampaign(): UseMutationResult<Campaign, Error, NewCampaignInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/campaigns", { path: { businessId }, body })
  );
}

export function useEditCampaign(
  campaignId: string
): UseMutationResult<Campaign, Error, CampaignInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/campaigns/{campaignId}", {
      path: { businessId, campaignId },
      body
    })
  );
}

export function useSendCampaign(campaignId: string): UseMutationResult<Campaign, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post("/businesses/{businessId}/campaigns/{campaignId}/send", {
      path: { businessId, campaignId }
    })
  );
}

export function useDeleteCampaign(campaignId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/campaigns/{campaignId}", {
      path: { businessId, campaignId }
    })
  );
}
