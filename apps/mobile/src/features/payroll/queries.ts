import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { PayRateInput, PayrollRunInput, WagePaymentInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type PayRate = Schemas["PayRate"];
export type PayrollRun = Schemas["PayrollRun"];
export type PayrollRunSummary = Schemas["PayrollRunSummary"];
export type Payslip = Schemas["Payslip"];

export function usePayRatesQuery(membershipId: string): UseQueryResult<PayRate[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "payRates", membershipId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/members/{membershipId}/pay-rates", {
        path: { businessId, membershipId },
        signal
      })
  });
}

export function useChangePayRate(
  membershipId: string
): UseMutationResult<void, Error, PayRateInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/members/{membershipId}/pay-rates", {
      path: { businessId, membershipId },
      body
    })
  );
}

export function useRemovePayRate(membershipId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(effectiveDate =>
    api.delete("/businesses/{businessId}/members/{membershipId}/pay-rates/{effectiveDate}", {
      path: { businessId, membershipId, effectiveDate }
    })
  );
}

export function usePayrollRunListQuery(): PagedQuery<PayrollRunSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "payrollRuns"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/payroll-runs", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}

export function usePayrollRunQuery(runId: string): UseQueryResult<PayrollRun> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "payrollRun", runId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/payroll-runs/{runId}", {
        path: { businessId, runId },
        signal
      }),
    staleTime: 0
  });
}

export function useCreatePayrollRun(): UseMutationResult<PayrollRun, Error, PayrollRunInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/payroll-runs", { path: { businessId }, body })
  );
}

export function useDeletePayrollRun(runId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/payroll-runs/{runId}", { path: { businessId, runId } })
  );
}

export function useFinalisePayrollRun(
  runId: string
): UseMutationResult<void, Error, { expectedTotal: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/payroll-runs/{runId}/finalisation", {
      path: { businessId, runId },
      body
    })
  );
}

export function usePayPayrollRun(runId: string): UseMutationResult<void, Error, WagePaymentInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/payroll-runs/{runId}/payment", {
      path: { businessId, runId },
      body
    })
  );
}

export function useOwnPayslipsQuery(): PagedQuery<Payslip> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "ownPayslips"],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/own-payslips", {
        path: { businessId },
        query: { cursor },
        signal
      })
  });
}
