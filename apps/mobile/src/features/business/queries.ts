import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { NewBusinessInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { MEMBERSHIPS_QUERY_KEY } from "../../services/queryCache";

export type Member = Schemas["Member"];

const MEMBERSHIPS_STALE_TIME_MS = 30_000;

export function useMembershipsQuery(): UseQueryResult<Member[]> {
  const api = useApi();
  return useQuery({
    queryKey: MEMBERSHIPS_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/me/memberships", { signal }),
    // Every business screen reads this; a 403 anywhere invalidates it at once.
    staleTime: MEMBERSHIPS_STALE_TIME_MS
  });
}

export function useCreateBusiness(): UseMutationResult<Member, Error, NewBusinessInput> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: body => api.post("/businesses", { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY })
  });
}
