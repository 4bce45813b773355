import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { MeetingInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import type { Call } from "./callStore";

export type CallHistoryEntry = Schemas["CallHistoryEntry"];
export type Meeting = Schemas["Meeting"];
export type CallFilter = "all" | "missed";

export const CALLS_KEY = ["calls"];

export function useCallHistory(filter: CallFilter): PagedQuery<CallHistoryEntry> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...CALLS_KEY, "history", filter],
    fetchPage: (cursor, signal) => api.get("/calls", { query: { filter, cursor }, signal })
  });
}

export function useRunningMeeting(conversationId: string): Call | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...CALLS_KEY, "running", conversationId],
    queryFn: () =>
      api.get("/conversations/{conversationId}/running-meeting", { path: { conversationId } }),
    meta: { isTransient: true }
  });
  return data?.call ?? null;
}

export function useUpcomingMeetings(): UseQueryResult<Meeting[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...CALLS_KEY, "meetings"],
    queryFn: () => api.get("/meetings", {})
  });
}

export function useMeeting(meetingId: string): UseQueryResult<Meeting> {
  const api = useApi();
  return useQuery({
    queryKey: [...CALLS_KEY, "meetings", meetingId],
    queryFn: () => api.get("/meetings/{meetingId}", { path: { meetingId } })
  });
}

export function useScheduleMeeting(
  conversationId: string
): UseMutationResult<Meeting, Error, MeetingInput> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: body =>
      api.post("/conversations/{conversationId}/meetings", { path: { conversationId }, body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CALLS_KEY })
  });
}

export function useCancelMeeting(meetingId: string): UseMutationResult<Meeting, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.post("/meetings/{meetingId}/cancel", { path: { meetingId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CALLS_KEY })
  });
}
