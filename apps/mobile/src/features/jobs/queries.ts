import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type {
  ApplicationInput,
  CandidateProfileInput,
  VacancyFilter,
  VacancyType
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";

export type Vacancy = Schemas["Vacancy"];
export type Application = Schemas["Application"];
export type ApplicationSummary = Schemas["ApplicationSummary"];
export type CandidateProfile = Schemas["CandidateProfile"];

const JOBS_KEY = "jobs";

/** A write after which the job seeker's queries, and those under `otherKey`, are refetched. */
export function useJobsMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  otherKey?: string
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey: [key] }) => key === JOBS_KEY || key === otherKey
      })
  });
}

export function useVacancySearchQuery(
  search: string,
  filter: Partial<VacancyFilter> & { type?: VacancyType; employerId?: string }
): PagedQuery<Vacancy> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [JOBS_KEY, "vacancies", filter],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/vacancies", {
        query: {
          ...filter,
          isRemote: filter.isRemote ? "true" : undefined,
          minPay: filter.minPay ?? undefined,
          search,
          cursor
        },
        signal
      })
  });
}

export function useSavedVacanciesQuery(): PagedQuery<Vacancy> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [JOBS_KEY, "savedVacancies"],
    fetchPage: (cursor, signal) => api.get("/me/saved-vacancies", { query: { cursor }, signal })
  });
}

export function useVacancyQuery(vacancyId: string): UseQueryResult<Vacancy> {
  const api = useApi();
  return useQuery({
    queryKey: [JOBS_KEY, "vacancy", vacancyId],
    queryFn: ({ signal }) => api.get("/vacancies/{vacancyId}", { path: { vacancyId }, signal })
  });
}

export function useSetVacancySaved(vacancyId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  return useJobsMutation(isSaved =>
    api.put("/me/saved-vacancies/{vacancyId}", { path: { vacancyId }, body: { isSaved } })
  );
}

export function useApply(
  vacancyId: string
): UseMutationResult<Application, Error, ApplicationInput> {
  const api = useApi();
  return useJobsMutation(body =>
    api.post("/vacancies/{vacancyId}/applications", { path: { vacancyId }, body })
  );
}

export function useOwnApplicationsQuery(): PagedQuery<ApplicationSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [JOBS_KEY, "applications"],
    fetchPage: (cursor, signal) => api.get("/me/applications", { query: { cursor }, signal })
  });
}

export function useOwnApplicationQuery(applicationId: string): UseQueryResult<Application> {
  const api = useApi();
  return useQuery({
    queryKey: [JOBS_KEY, "application", applicationId],
    queryFn: ({ signal }) =>
      api.get("/me/applications/{applicationId}", { path: { applicationId }, signal }),
    staleTime: 0
  });
}

export function useWithdrawApplication(
  applicationId: string
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useJobsMutation(() =>
    api.post("/me/applications/{applicationId}/withdrawal", { path: { applicationId } })
  );
}

export function useCandidateProfileQuery(): UseQueryResult<CandidateProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [JOBS_KEY, "candidateProfile"],
    queryFn: ({ signal }) => api.get("/me/candidate-profile", { signal })
  });
}

export function useSaveCandidateProfile(): UseMutationResult<void, Error, CandidateProfileInput> {
  const api = useApi();
  return useJobsMutation(body => api.put("/me/candidate-profile", { body }));
}
