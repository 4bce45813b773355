import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type {
  BillingScheduleInput,
  ProgressInvoiceInput,
  RetentionReleaseInput
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Schedule = Schemas["BillingSchedule"];
export type ScheduleSummary = Schemas["BillingScheduleSummary"];

const PROJECT_PATH = "/businesses/{businessId}/projects/{projectId}";

export function useScheduleListQuery(): PagedQuery<ScheduleSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "billingSchedules"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/billing-schedules", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}

export function useBillingTotalsQuery(): UseQueryResult<Schemas["ProgressBillingTotals"]> {
  const api = useApi();
  const { businessId, hasPermission } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "progressBillingTotals"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/billing-schedules/totals", {
        path: { businessId },
        signal
      }),
    enabled: hasPermission("progressBilling.manage")
  });
}

/** `schedule` is null for a project without stages. */
export function useScheduleQuery(projectId: string): UseQueryResult<{ schedule: Schedule | null }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "billingSchedule", projectId],
    queryFn: ({ signal }) =>
      api.get(`${PROJECT_PATH}/billing-schedule`, { path: { businessId, projectId }, signal })
  });
}

export function useSaveSchedule(
  projectId: string
): UseMutationResult<void, Error, BillingScheduleInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put(`${PROJECT_PATH}/billing-schedule`, { path: { businessId, projectId }, body })
  );
}

export function useBillProgress(
  projectId: string
): UseMutationResult<void, Error, ProgressInvoiceInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post(`${PROJECT_PATH}/progress-invoices`, { path: { businessId, projectId }, body })
  );
}

export function useReleaseRetention(
  projectId: string
): UseMutationResult<void, Error, RetentionReleaseInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post(`${PROJECT_PATH}/retention-releases`, { path: { businessId, projectId }, body })
  );
}
