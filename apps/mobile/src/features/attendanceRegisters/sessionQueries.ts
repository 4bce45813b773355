import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import {
  isModuleActive,
  type RegisterInput,
  type VisitInput,
  type VisitNoteInput,
  type VisitSchedule
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type SessionSummary = Schemas["SessionSummary"];
export type Session = Schemas["ScheduledSession"];
export type Mutation<Input = void> = UseMutationResult<void, Error, Input>;

const SESSION_PATH = "/businesses/{businessId}/scheduled-sessions/{sessionId}";

/** Makes no request while the module is inactive. */
export function useSessionFigures(): Schemas["SessionFigures"] | undefined {
  const api = useApi();
  const { business, businessId, location } = useWorkspace();
  const enabled = isModuleActive(business.activeModules, "attendanceRegisters");
  const query = { locationId: location.id };
  const { data } = useQuery({
    enabled,
    queryKey: [businessId, "sessionFigures", query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/session-figures", { path: { businessId }, query, signal })
  });
  return enabled ? data : undefined;
}

/** Without `date`, lists the overdue sessions. */
export function useSessionListQuery(date?: string): PagedQuery<SessionSummary> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "sessions", location.id, date],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/scheduled-sessions", {
        path: { businessId },
        query: { locationId: location.id, date, cursor },
        signal
      })
  });
}

export function useSessionQuery(sessionId: string): UseQueryResult<Session> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "session", sessionId],
    queryFn: ({ signal }) => api.get(SESSION_PATH, { path: { businessId, sessionId }, signal })
  });
}

/** A note is never written to the device's cache, and leaves memory with its screen. */
export function useSessionNoteQuery(sessionId: string): UseQueryResult<Schemas["SessionNote"]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "sessionNote", sessionId],
    queryFn: ({ signal }) =>
      api.get(`${SESSION_PATH}/note`, { path: { businessId, sessionId }, signal }),
    gcTime: 0,
    meta: { isTransient: true }
  });
}

export function useSessionStaffQuery(): UseQueryResult<Schemas["ProjectPerson"][]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "sessionStaff"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/session-staff", { path: { businessId }, signal })
  });
}

export function useScheduleVisits(): Mutation<VisitInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId };
  return useBusinessMutation(body => api.post("/businesses/{businessId}/visits", { path, body }));
}

export function useMoveVisit(sessionId: string): Mutation<VisitSchedule> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, sessionId };
  return useBusinessMutation(body => api.put(`${SESSION_PATH}/schedule`, { path, body }));
}

export function useCancelSession(sessionId: string): Mutation<{ includesLater: boolean }> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, sessionId };
  return useBusinessMutation(body => api.post(`${SESSION_PATH}/cancellation`, { path, body }));
}

export function useMarkRegister(sessionId: string): Mutation<RegisterInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, sessionId };
  return useBusinessMutation(body => api.put(`${SESSION_PATH}/register`, { path, body }));
}

export function useCheckInVisit(sessionId: string): Mutation {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, sessionId };
  return useBusinessMutation(() => api.post(`${SESSION_PATH}/check-in`, { path }));
}

export function useCheckOutVisit(sessionId: string): Mutation<VisitNoteInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, sessionId };
  return useBusinessMutation(body => api.post(`${SESSION_PATH}/check-out`, { path, body }));
}
