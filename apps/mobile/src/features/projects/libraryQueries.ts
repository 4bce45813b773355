import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { LibraryFileInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type LibraryFile = Schemas["LibraryFile"];

export function useLibraryQuery(
  projectId: string | undefined,
  search: string
): PagedQuery<LibraryFile> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "library", projectId],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/library", {
        path: { businessId },
        query: { projectId, search, cursor },
        signal
      })
  });
}

export function useLibraryFileQuery(fileId: string): UseQueryResult<LibraryFile> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "libraryFile", fileId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/library/{fileId}", { path: { businessId, fileId }, signal })
  });
}

export function useSaveLibraryFile(
  fileId: string
): UseMutationResult<void, Error, LibraryFileInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/library/{fileId}", { path: { businessId, fileId }, body })
  );
}

export function useRemoveLibraryFile(fileId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/library/{fileId}", { path: { businessId, fileId } })
  );
}
