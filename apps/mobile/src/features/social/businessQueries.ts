import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { hasPermission, type PublicProfileInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { MEMBERSHIPS_QUERY_KEY } from "../../services/queryCache";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useMembershipsQuery } from "../business/queries";
import {
  reloadSocialQueries,
  SOCIAL_KEY,
  useSocialMutation,
  type SocialMutation
} from "./socialCache";

export type BusinessSummary = Schemas["BusinessSummary"];
export type BusinessProfile = Schemas["BusinessProfile"];

export function useBusinessListQuery(
  path: "/business-profiles" | "/me/follows",
  search = ""
): PagedQuery<BusinessSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "businesses", path],
    search,
    fetchPage: (cursor, signal) => api.get(path, { query: { search, cursor }, signal })
  });
}

export function useBusinessProfileQuery(businessId: string): UseQueryResult<BusinessProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, "business", businessId],
    queryFn: ({ signal }) =>
      api.get("/business-profiles/{businessId}", { path: { businessId }, signal })
  });
}

export function useSetFollowed(businessId: string): SocialMutation<boolean> {
  const options = { path: { businessId } };
  return useSocialMutation((api, isFollowed: boolean) =>
    isFollowed
      ? api.put("/me/follows/{businessId}", options)
      : api.delete("/me/follows/{businessId}", options)
  );
}

export function useChangePublicProfile(businessId: string): SocialMutation<PublicProfileInput> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: body => api.put("/businesses/{businessId}/profile", { path: { businessId }, body }),
    onSuccess: () =>
      Promise.all([
        reloadSocialQueries(queryClient),
        queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY })
      ])
  });
}

/** The businesses as which the user may post, and whose pages they may edit. */
export function useManagedBusinesses(): Schemas["Business"][] {
  const { data: members = [] } = useMembershipsQuery();
  return members
    .filter(member => hasPermission(member, "business.post"))
    .map(member => member.business);
}
