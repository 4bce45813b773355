import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { AgreementInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type AgreementSummary = Schemas["AgreementSummary"];
export type Agreement = Schemas["Agreement"];

const LIST_PATH = "/businesses/{businessId}/agreements";
const AGREEMENT_PATH = `${LIST_PATH}/{agreementId}`;

export function useAgreements(projectId?: string): PagedQuery<AgreementSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "agreements", projectId],
    fetchPage: (cursor, signal) =>
      api.get(LIST_PATH, { path: { businessId }, query: { projectId, cursor }, signal })
  });
}

export function useAgreement(agreementId: string): UseQueryResult<Agreement> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "agreement", agreementId],
    queryFn: () => api.get(AGREEMENT_PATH, { path: { businessId, agreementId } })
  });
}

export function useSaveAgreement(
  agreementId: string
): UseMutationResult<void, Error, AgreementInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: AgreementInput) =>
    api.put(AGREEMENT_PATH, { path: { businessId, agreementId }, body })
  );
}

export function useSignAgreement(
  agreementId: string
): UseMutationResult<void, Error, { fileHash: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: { fileHash: string }) =>
    api.post(`${AGREEMENT_PATH}/signature`, { path: { businessId, agreementId }, body })
  );
}

export function useAgreementAction(
  agreementId: string
): UseMutationResult<void, Error, "resend" | "cancel"> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((action: "resend" | "cancel") =>
    api.post(`${AGREEMENT_PATH}/${action}`, { path: { businessId, agreementId } })
  );
}
