import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { LeaveInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type LeaveRequest = Schemas["LeaveRequest"];
export type LeaveDetail = Schemas["LeaveDetail"];
export type LeaveScope = "own" | "requested" | "team";

interface LeaveDecision {
  status: "approved" | "rejected";
  acceptsShiftOverlap: boolean;
}

export function useLeaveListQuery(scope: LeaveScope): PagedQuery<LeaveRequest> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "leaveList", scope],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/leave", {
        path: { businessId },
        query: { scope, cursor },
        signal
      })
  });
}

export function useLeaveQuery(leaveId: string): UseQueryResult<LeaveDetail> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "leave", leaveId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/leave/{leaveId}", {
        path: { businessId, leaveId },
        signal
      }),
    staleTime: 0
  });
}

export function useRequestLeave(): UseMutationResult<LeaveDetail, Error, LeaveInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/leave", { path: { businessId }, body })
  );
}

export function useDecideLeave(leaveId: string): UseMutationResult<void, Error, LeaveDecision> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/leave/{leaveId}/decision", {
      path: { businessId, leaveId },
      body
    })
  );
}

export function useCancelLeave(leaveId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post("/businesses/{businessId}/leave/{leaveId}/cancellation", {
      path: { businessId, leaveId }
    })
  );
}
