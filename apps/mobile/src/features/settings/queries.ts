import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import { ACCOUNT_DELETION_CONFIRMATION } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { MEMBERSHIPS_QUERY_KEY } from "../../services/queryCache";
import { CURRENT_USER_QUERY_KEY } from "../profile/queries";

export type OwnedBusiness = Pick<Schemas["Business"], "id" | "name">;

const DEVICES_QUERY_KEY = ["devices"];

export function useDevicesQuery(): UseQueryResult<Schemas["Device"][]> {
  const api = useApi();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/me/devices", { signal })
  });
}

export function useRevokeDevice(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: deviceId => api.delete("/me/devices/{deviceId}", { path: { deviceId } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY })
  });
}

export function useSoleOwnedBusinessesQuery(): UseQueryResult<OwnedBusiness[]> {
  const api = useApi();
  return useQuery({
    // The prefix makes every change of membership refresh this list too.
    queryKey: [...MEMBERSHIPS_QUERY_KEY, "soleOwned"],
    queryFn: ({ signal }) => api.get("/me/sole-owned-businesses", { signal })
  });
}

export function useRequestDeletion(): UseMutationResult<void, Error, void> {
  const { api, runtime } = useAccount();
  return useMutation({
    mutationFn: () =>
      api.post("/me/deletion", { body: { confirmation: ACCOUNT_DELETION_CONFIRMATION } }),
    onSuccess: () => runtime.sessions.signOut()
  });
}

export function useCancelDeletion(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.delete("/me/deletion", {}),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY })
  });
}
