import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type {
  ApplicationNoteInput,
  ApplicationStage,
  HireInput,
  RecruiterStage,
  VacancyInput
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useWorkspace } from "../business/workspace";
import { useJobsMutation, type ApplicationSummary, type Vacancy } from "./queries";

export type PostedVacancy = Schemas["PostedVacancy"];
export type ReceivedApplication = Schemas["ReceivedApplication"];
export type Candidate = Schemas["Candidate"];

const APPLICATION_PATH = "/businesses/{businessId}/applications/{applicationId}";

function useRecruitmentMutation<Result, Input>(
  sendRequest: (api: ReturnType<typeof useApi>, businessId: string, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useJobsMutation((input: Input) => sendRequest(api, businessId, input), businessId);
}

export function usePostedVacanciesQuery(status: Vacancy["status"]): PagedQuery<PostedVacancy> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "vacancies", status],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/vacancies", {
        path: { businessId },
        query: { status, cursor },
        signal
      })
  });
}

export function useSaveVacancy(vacancyId: string): UseMutationResult<Vacancy, Error, VacancyInput> {
  return useRecruitmentMutation((api, businessId, body) =>
    api.put("/businesses/{businessId}/vacancies/{vacancyId}", {
      path: { businessId, vacancyId },
      body
    })
  );
}

export function useSetVacancyStatus(
  vacancyId: string
): UseMutationResult<void, Error, Vacancy["status"]> {
  return useRecruitmentMutation((api, businessId, status) =>
    api.put("/businesses/{businessId}/vacancies/{vacancyId}/status", {
      path: { businessId, vacancyId },
      body: { status }
    })
  );
}

export function useReceivedApplicationsQuery(filter: {
  vacancyId?: string;
  stage?: ApplicationStage;
}): PagedQuery<ApplicationSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "applications", filter],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/applications", {
        path: { businessId },
        query: { ...filter, cursor },
        signal
      })
  });
}

export function useReceivedApplicationQuery(
  applicationId: string
): UseQueryResult<ReceivedApplication> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "application", applicationId],
    queryFn: ({ signal }) =>
      api.get(APPLICATION_PATH, { path: { businessId, applicationId }, signal }),
    staleTime: 0
  });
}

export function useChangeStage(
  applicationId: string
): UseMutationResult<void, Error, RecruiterStage> {
  return useRecruitmentMutation((api, businessId, stage) =>
    api.put(`${APPLICATION_PATH}/stage`, { path: { businessId, applicationId }, body: { stage } })
  );
}

export function useHire(applicationId: string): UseMutationResult<void, Error, HireInput> {
  return useRecruitmentMutation((api, businessId, body) =>
    api.post(`${APPLICATION_PATH}/hire`, { path: { businessId, applicationId }, body })
  );
}

export function useAddNote(
  applicationId: string
): UseMutationResult<void, Error, ApplicationNoteInput> {
  return useRecruitmentMutation((api, businessId, body) =>
    api.post(`${APPLICATION_PATH}/notes`, { path: { businessId, applicationId }, body })
  );
}

export function useDeleteNote(applicationId: string): UseMutationResult<void, Error, string> {
  return useRecruitmentMutation((api, businessId, noteId) =>
    api.delete(`${APPLICATION_PATH}/notes/{noteId}`, {
      path: { businessId, applicationId, noteId }
    })
  );
}

export function useCandidateSearchQuery(search: string): PagedQuery<Candidate> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "candidates"],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/candidates", {
        path: { businessId },
        query: { search, cursor },
        signal
      })
  });
}

export function useCandidateQuery(userId: string): UseQueryResult<Candidate> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "candidate", userId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/candidates/{userId}", {
        path: { businessId, userId },
        signal
      })
  });
}
