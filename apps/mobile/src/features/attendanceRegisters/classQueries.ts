import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ClassInput, EnrolmentInput, FeeInvoiceInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";
import type { Mutation } from "./sessionQueries";

export type ClassSummary = Schemas["ClassSummary"];
export type ClassDetail = Schemas["ClassDetail"];
export type PayerFees = Schemas["PayerFees"];

const CLASS_PATH = "/businesses/{businessId}/classes/{classId}";

export function useClassListQuery(): PagedQuery<ClassSummary> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "classes", location.id],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/classes", {
        path: { businessId },
        query: { locationId: location.id, cursor },
        signal
      })
  });
}

export function useClassQuery(classId: string): UseQueryResult<ClassDetail> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "class", classId],
    queryFn: ({ signal }) => api.get(CLASS_PATH, { path: { businessId, classId }, signal })
  });
}

export function useSaveClass(classId: string): Mutation<ClassInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, classId };
  return useBusinessMutation(body => api.put(CLASS_PATH, { path, body }));
}

export function useEnrolPupil(classId: string): Mutation<EnrolmentInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId, classId };
  return useBusinessMutation(body => api.post(`${CLASS_PATH}/enrolments`, { path, body }));
}

export function useWithdrawPupil(classId: string): Mutation<string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(enrolmentId =>
    api.delete(`${CLASS_PATH}/enrolments/{enrolmentId}`, {
      path: { businessId, classId, enrolmentId }
    })
  );
}

export function useUnbilledFeesQuery(): PagedQuery<PayerFees> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "unbilledFees", location.id],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/unbilled-fees", {
        path: { businessId },
        query: { locationId: location.id, cursor },
        signal
      })
  });
}

export function useInvoiceFees(): Mutation<FeeInvoiceInput> {
  const api = useApi();
  const path = { businessId: useWorkspace().businessId };
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/fee-invoices", { path, body })
  );
}
