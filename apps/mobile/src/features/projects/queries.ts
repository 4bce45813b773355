import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { ProjectInput, ProjectLinkKind, ProjectStatus } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Project = Schemas["Project"];
export type ProjectSummary = Schemas["ProjectSummary"];
export type ProjectFinances = NonNullable<Project["finances"]>;
export type ProjectLink = Schemas["ProjectLink"];

export function useProjectsQuery(
  status: ProjectStatus | undefined,
  search: string
): PagedQuery<ProjectSummary> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "projects", status],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/projects", {
        path: { businessId },
        query: { status, search, cursor },
        signal
      })
  });
}

export function useProjectQuery(projectId: string): UseQueryResult<Project> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "project", projectId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/projects/{projectId}", {
        path: { businessId, projectId },
        signal
      })
  });
}

export function useProjectPeopleQuery(): UseQueryResult<Schemas["ProjectPerson"][]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "projectPeople"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/project-people", { path: { businessId }, signal })
  });
}

export function useProjectLinksQuery(projectId: string): UseQueryResult<ProjectLink[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "projectLinks", projectId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/projects/{projectId}/links", {
        path: { businessId, projectId },
        signal
      })
  });
}

export function useSaveProject(projectId: string): UseMutationResult<Project, Error, ProjectInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/projects/{projectId}", {
      path: { businessId, projectId },
      body
    })
  );
}

export function useSetProjectStatus(
  projectId: string
): UseMutationResult<void, Error, ProjectStatus> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(status =>
    api.put("/businesses/{businessId}/projects/{projectId}/status", {
      path: { businessId, projectId },
      body: { status }
    })
  );
}

export function useLinkRecord(
  projectId: string
): UseMutationResult<void, Error, { kind: ProjectLinkKind; recordId: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/projects/{projectId}/links", {
      path: { businessId, projectId },
      body
    })
  );
}

export function useUnlinkRecord(projectId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(recordId =>
    api.delete("/businesses/{businessId}/projects/{projectId}/links/{recordId}", {
      path: { businessId, projectId, recordId }
    })
  );
}

export function useInvoiceTime(
  projectId: string
): UseMutationResult<void, Error, { id: string; locationId: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/projects/{projectId}/time-invoices", {
      path: { businessId, projectId },
      body
    })
  );
}
