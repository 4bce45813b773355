import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import {
  isModuleActive,
  type DeliveryFailure,
  type DeliveryProof,
  type DeliveryRunInput
} from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Run = Schemas["DeliveryRun"];
export type RunSummary = Schemas["DeliveryRunSummary"];
export type Stop = Schemas["DeliveryStop"];
export type StopCandidate = Schemas["StopCandidate"];
export type RunScope = "open" | "completed";
export interface StopReference {
  runId: string;
  stopId: string;
}
type Command<Input = void> = UseMutationResult<void, Error, Input>;

// A planner follows a driver's progress, and a driver sees changes to the run, within this interval.
const REFETCH_INTERVAL_MS = 30_000;

export function useRunListQuery(isOwn: boolean, scope: RunScope): PagedQuery<RunSummary> {
  const api = useApi();
  const { businessId, location } = useWorkspace();
  const path = { businessId };
  return usePagedQuery({
    queryKey: [businessId, "deliveryRuns", isOwn ? "own" : location.id, scope],
    fetchPage: (cursor, signal) =>
      isOwn
        ? api.get("/businesses/{businessId}/my-delivery-runs", {
            path,
            query: { scope, cursor },
            signal
          })
        : api.get("/businesses/{businessId}/delivery-runs", {
            path,
            query: { locationId: location.id, scope, cursor },
            signal
          })
  });
}

export function useRunQuery(runId: string): UseQueryResult<Run> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "deliveryRun", runId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/delivery-runs/{runId}", {
        path: { businessId, runId },
        signal
      }),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS
  });
}

/** Returns undefined while the module is off. */
export function useDeliveryOverview(): Schemas["DeliveryOverview"] | undefined {
  const api = useApi();
  const { business, businessId, location } = useWorkspace();
  const isActive = isModuleActive(business.activeModules, "deliveryRuns");
  const { data } = useQuery({
    queryKey: [businessId, "deliveryOverview", location.id],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/delivery-overview", {
        path: { businessId },
        query: { locationId: location.id },
        signal
      }),
    enabled: isActive
  });
  return isActive ? data : undefined;
}

export function useCandidateListQuery(
  locationId: string,
  search: string
): PagedQuery<StopCandidate> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "stopCandidates", locationId],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/delivery-candidates", {
        path: { businessId },
        query: { locationId, search, cursor },
        signal
      })
  });
}

export function useDriverListQuery(locationId: string): UseQueryResult<Schemas["Driver"][]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "drivers", locationId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/drivers", {
        path: { businessId },
        query: { locationId },
        signal
      })
  });
}

export function useSaveRun(runId: string): Command<DeliveryRunInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/delivery-runs/{runId}", { path: { businessId, runId }, body })
  );
}

export function useRemoveRun(runId: string): Command {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/delivery-runs/{runId}", { path: { businessId, runId } })
  );
}

export function useStartRun(runId: string): Command {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post("/businesses/{businessId}/delivery-runs/{runId}/start", {
      path: { businessId, runId }
    })
  );
}

export function useRecordProof({ runId, stopId }: StopReference): Command<DeliveryProof> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/delivery-runs/{runId}/stops/{stopId}/proof", {
      path: { businessId, runId, stopId },
      body
    })
  );
}

export function useRecordFailure({ runId, stopId }: StopReference): Command<DeliveryFailure> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/delivery-runs/{runId}/stops/{stopId}/failure", {
      path: { businessId, runId, stopId },
      body
    })
  );
}
