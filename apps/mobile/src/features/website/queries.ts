import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { SiteInput, SitePageInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Website = Schemas["Website"];
export type SitePage = Schemas["SitePage"];

const SITE_PATH = "/businesses/{businessId}/website";
const PAGE_PATH = `${SITE_PATH}/pages/{pageId}`;

export function useWebsite(): UseQueryResult<Website> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "website"],
    queryFn: () => api.get(SITE_PATH, { path: { businessId } })
  });
}

export function useSitePage(pageId: string): UseQueryResult<SitePage> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "sitePage", pageId],
    queryFn: () => api.get(PAGE_PATH, { path: { businessId, pageId } })
  });
}

export function useSaveSite(): UseMutationResult<void, Error, SiteInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: SiteInput) =>
    api.put(SITE_PATH, { path: { businessId }, body })
  );
}

export function useSavePage(pageId: string): UseMutationResult<void, Error, SitePageInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((body: SitePageInput) =>
    api.put(PAGE_PATH, { path: { businessId, pageId }, body })
  );
}

export function useSetPublished(pageId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation((isPublished: boolean) =>
    api.put(`${PAGE_PATH}/publication`, { path: { businessId, pageId }, body: { isPublished } })
  );
}

export function useMovePageFirst(pageId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post(`${PAGE_PATH}/move-first`, { path: { businessId, pageId } })
  );
}

export function useCreatePreview(pageId: string): UseMutationResult<{ url: string }, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post(`${PAGE_PATH}/preview`, { path: { businessId, pageId } })
  );
}

export function useRemovePage(pageId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() => api.delete(PAGE_PATH, { path: { businessId, pageId } }));
}
