import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { DateRange, RotaShiftInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Rota = Schemas["Rota"];
export type RotaShift = Schemas["RotaShift"];
export type MemberSchedule = Schemas["MemberSchedule"];

export interface RotaWeek {
  locationId: string;
  date: string;
}

export function useRotaQuery(query: RotaWeek): UseQueryResult<Rota> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "rota", query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/rota", { path: { businessId }, query, signal }),
    staleTime: 0
  });
}

export function useOwnScheduleQuery(query: DateRange): UseQueryResult<MemberSchedule> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "ownSchedule", query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/own-schedule", { path: { businessId }, query, signal }),
    staleTime: 0
  });
}

export function useSaveRotaShift(shiftId: string): UseMutationResult<void, Error, RotaShiftInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/rota/shifts/{shiftId}", {
      path: { businessId, shiftId },
      body
    })
  );
}

export function useRemoveRotaShift(shiftId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.delete("/businesses/{businessId}/rota/shifts/{shiftId}", { path: { businessId, shiftId } })
  );
}

export function useCopyPreviousWeek(): UseMutationResult<
  { copiedCount: number; skippedCount: number },
  Error,
  RotaWeek
> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/rota/copy", { path: { businessId }, body })
  );
}

export function usePublishRota(): UseMutationResult<void, Error, RotaWeek> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/rota/publication", { path: { businessId }, body })
  );
}
