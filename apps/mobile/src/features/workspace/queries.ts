import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useWorkspace } from "../business/workspace";

export type WorkspaceSummary = Schemas["WorkspaceSummary"];

export function useWorkspaceSummaryQuery(): UseQueryResult<WorkspaceSummary> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "workspace", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/workspace", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      })
  });
}

export function useSetupProgressQuery(
  isEnabled: boolean
): UseQueryResult<Schemas["SetupProgress"]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "setupProgress"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/setup-progress", { path: { businessId }, signal }),
    enabled: isEnabled
  });
}
