import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type {
  BusinessSettingsInput,
  LocationInput,
  NewLocationInput,
  OptionalModule
} from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useAdministrationMutation } from "./useAdministrationMutation";
import { getDepartedBusinessIds } from "./useLostMembershipCleanup";
import { useWorkspace } from "./workspace";

export type Command<Input = void> = UseMutationResult<void, Error, Input>;

export function useTimeZonesQuery(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["timeZones"],
    queryFn: ({ signal }) => api.get("/time-zones", { signal }),
    meta: { isTransient: true }
  });
}

export function usePlanStatusQuery(): UseQueryResult<Schemas["PlanStatus"]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "plan"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/plan", { path: { businessId }, signal })
  });
}

export function useActivateProPlan(): Command<{ code: string }> {
  return useAdministrationMutation((api, businessId, body) =>
    api.post("/businesses/{businessId}/plan/activation", { path: { businessId }, body })
  );
}

export function useChangeBusinessSettings(): Command<BusinessSettingsInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.put("/businesses/{businessId}/settings", { path: { businessId }, body })
  );
}

export function useSetModuleActive(module: OptionalModule): Command<boolean> {
  return useAdministrationMutation((api, businessId, isActive) =>
    api.put("/businesses/{businessId}/modules/{module}", {
      path: { businessId, module },
      body: { isActive }
    })
  );
}

export function useAddLocation(): Command<NewLocationInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.post("/businesses/{businessId}/locations", { path: { businessId }, body })
  );
}

export function useEditLocation(locationId: string): Command<LocationInput> {
  return useAdministrationMutation((api, businessId, body) =>
    api.put("/businesses/{businessId}/locations/{locationId}", {
      path: { businessId, locationId },
      body
    })
  );
}

export function useSetLocationArchived(locationId: string): Command<boolean> {
  return useAdministrationMutation((api, businessId, isArchived) =>
    api.put("/businesses/{businessId}/locations/{locationId}/archived", {
      path: { businessId, locationId },
      body: { isArchived }
    })
  );
}

export function useLeaveBusiness(): Command {
  const departedIds = getDepartedBusinessIds(useAccount());
  return useAdministrationMutation(async (api, businessId) => {
    await api.delete("/businesses/{businessId}/membership", { path: { businessId } });
    departedIds.add(businessId);
  });
}

export function useCloseBusiness(): Command<{ name: string }> {
  const departedIds = getDepartedBusinessIds(useAccount());
  return useAdministrationMutation(async (api, businessId, body) => {
    await api.post("/businesses/{businessId}/closure", { path: { businessId }, body });
    departedIds.add(businessId);
  });
}
