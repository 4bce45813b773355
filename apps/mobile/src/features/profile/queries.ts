import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { ProfileInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { reloadSocialQueries } from "../social/socialCache";

export type CurrentUser = Schemas["CurrentUser"];

export const CURRENT_USER_QUERY_KEY = ["currentUser"];

export function useCurrentUserQuery(): UseQueryResult<CurrentUser> {
  const api = useApi();
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/me", { signal })
  });
}

export function useUpdateProfile(): UseMutationResult<CurrentUser, Error, ProfileInput> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: body => api.put("/me/profile", { body }),
    onSuccess: user => {
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
      void reloadSocialQueries(queryClient);
    }
  });
}
