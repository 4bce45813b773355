import { useFocusEffect } from "@react-navigation/native";
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type {
  ConnectionContactInput,
  ContactActivityInput,
  LeadInput,
  LeadStage,
  LeadStageInput,
  NewLeadInput
} from "@tradehall/shared";
import { useCallback } from "react";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";
import type { DocumentValues } from "../documents/documentFormValues";

export type Lead = Schemas["Lead"];
export type LeadSummary = Schemas["LeadSummary"];
export type StageTotal = Schemas["StageTotal"];
export type FollowUp = Schemas["FollowUp"];
export type TimelineEntry = Schemas["ContactTimelineEntry"];

type Mutation<Result, Input> = UseMutationResult<Result, Error, Input>;

const FIRST_TIMELINE_PAGE_SIZE = 6;

export function useLeadsQuery(stage: LeadStage, search: string): PagedQuery<Lead> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "leads", stage],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/leads", {
        path: { businessId },
        query: { stage, search, cursor },
        signal
      })
  });
}

export function useLeadSummaryQuery(search = ""): UseQueryResult<LeadSummary> {
  const api = useApi();
  const { businessId, hasPermission } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "leadSummary", search],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/lead-summary", {
        path: { businessId },
        query: { search },
        signal
      }),
    enabled: hasPermission("crm.manage"),
    placeholderData: search ? keepPreviousData : undefined,
    meta: { isTransient: search !== "" }
  });
}

/** Enquiries and replies add leads without any write from this device. */
export function useReloadBoardOnFocus(): void {
  const queryClient = useQueryClient();
  const { businessId } = useWorkspace();
  useFocusEffect(
    useCallback(() => {
      for (const name of ["leads", "leadSummary"])
        void queryClient.invalidateQueries(
          { queryKey: [businessId, name] },
          { cancelRefetch: false }
        );
    }, [queryClient, businessId])
  );
}

export function useLeadQuery(leadId: string): UseQueryResult<Lead> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "lead", leadId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/leads/{leadId}", { path: { businessId, leadId }, signal })
  });
}

export function useAddLead(): Mutation<Lead, NewLeadInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/leads", { path: { businessId }, body })
  );
}

export function useEditLead(leadId: string): Mutation<Lead, LeadInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/leads/{leadId}", { path: { businessId, leadId }, body })
  );
}

export function useMoveLead(): Mutation<Lead, LeadStageInput & { leadId: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(({ leadId, ...body }) =>
    api.put("/businesses/{businessId}/leads/{leadId}/stage", { path: { businessId, leadId }, body })
  );
}

export function useQuoteLead(leadId: string): Mutation<Lead, DocumentValues> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/leads/{leadId}/quotations", {
      path: { businessId, leadId },
      body
    })
  );
}

export function useDeleteLead(leadId: string): Mutation<unknown, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/leads/{leadId}", { path: { businessId, leadId } })
  );
}

export function useTimelineQuery(contactId: string, leadId?: string): PagedQuery<TimelineEntry> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "contactTimeline", contactId, leadId],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/contacts/{contactId}/timeline", {
        path: { businessId, contactId },
        query: { leadId, cursor, limit: cursor ? undefined : FIRST_TIMELINE_PAGE_SIZE },
        signal
      })
  });
}

export function useFollowUpsQuery(): PagedQuery<FollowUp> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "followUps"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/follow-ups", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}

export function useAddActivity(): Mutation<unknown, ContactActivityInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/contact-activities", { path: { businessId }, body })
  );
}

export function useSetFollowUpCompleted(): Mutation<
  unknown,
  { activityId: string; isCompleted: boolean }
> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(({ activityId, isCompleted }) =>
    api.put("/businesses/{businessId}/contact-activities/{activityId}/completed", {
      path: { businessId, activityId },
      body: { isCompleted }
    })
  );
}

export function useDeleteActivity(activityId: string): Mutation<unknown, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/contact-activities/{activityId}", {
      path: { businessId, activityId }
    })
  );
}

export function useLinkConnection(): Mutation<Schemas["Contact"], ConnectionContactInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/contact-links", { path: { businessId }, body })
  );
}
