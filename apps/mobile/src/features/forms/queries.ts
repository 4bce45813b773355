import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { FormInput, FormResponseInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Form = Schemas["Form"];
export type FormResponse = Schemas["FormResponse"];

const FORM_PATH = "/businesses/{businessId}/forms/{formId}";
const RESPONSE_PATH = "/businesses/{businessId}/form-responses/{responseId}";

export function useForms(): UseQueryResult<Form[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "forms"],
    queryFn: () => api.get("/businesses/{businessId}/forms", { path: { businessId } })
  });
}

export function useFormResponse(responseId: string): UseQueryResult<FormResponse> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "formResponse", responseId],
    queryFn: () => api.get(RESPONSE_PATH, { path: { businessId, responseId } })
  });
}

export function useFormResponses(formId: string): PagedQuery<FormResponse> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "formResponses", formId],
    fetchPage: (cursor, signal) =>
      api.get(`${FORM_PATH}/responses`, { path: { businessId, formId }, query: { cursor }, signal })
  });
}

export function useSaveForm(formId: string): UseMutationResult<void, Error, FormInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: FormInput) =>
    api.put(FORM_PATH, { path: { businessId, formId }, body })
  );
}

export function useRemoveForm(formId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() => api.delete(FORM_PATH, { path: { businessId, formId } }));
}

export function useCreateFormLink(formId: string): UseMutationResult<{ url: string }, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() => api.put(`${FORM_PATH}/link`, { path: { businessId, formId } }));
}

export function useRevokeFormLink(formId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete(`${FORM_PATH}/link`, { path: { businessId, formId } })
  );
}

export function useSubmitResponse(
  formId: string
): UseMutationResult<void, Error, FormResponseInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: FormResponseInput) =>
    api.post(`${FORM_PATH}/responses`, { path: { businessId, formId }, body })
  );
}

export function useRemoveResponse(responseId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() => api.delete(RESPONSE_PATH, { path: { businessId, responseId } }));
}
