import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount, useApi } from "../../services/account";
import type { ApiClient, Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import {
  reloadSocialQueries,
  SOCIAL_KEY,
  SUGGESTIONS_QUERY_KEY,
  updatePagedItem,
  useSocialMutation,
  type SocialMutation
} from "./socialCache";

export type Person = Schemas["Person"];
export type PersonProfile = Schemas["PersonProfile"];
export type UserSummary = Schemas["UserSummary"];

export const CONNECTION_LISTS = ["connected", "received", "sent"] as const;
export type ConnectionList = (typeof CONNECTION_LISTS)[number];

type ConnectionChange = "request" | "accept" | "decline" | "remove";
type ConnectionResult = Pick<Person, "connectionStatus">;

/** Connections and teammates, or everyone who matches a search of two characters or more. */
export function usePeople(search: string): PagedQuery<Person> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "people"],
    search,
    fetchPage: (cursor, signal) => api.get("/me/people", { query: { search, cursor }, signal })
  });
}

export function useSuggestionsQuery(): PagedQuery<Schemas["Suggestion"]> {
  const api = useApi();
  return usePagedQuery({
    queryKey: SUGGESTIONS_QUERY_KEY,
    fetchPage: (_cursor, signal) => api.get("/me/suggestions", { signal })
  });
}

export function useConnectionsQuery(status: ConnectionList, search: string): PagedQuery<Person> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "connections", status],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/me/connections", { query: { status, search, cursor }, signal })
  });
}

export function useNetworkSummary(): Schemas["NetworkSummary"] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, "summary"],
    queryFn: ({ signal }) => api.get("/me/network", { signal })
  }).data;
}

export function usePersonProfileQuery(userId: string): UseQueryResult<PersonProfile> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, "person", userId],
    queryFn: ({ signal }) => api.get("/people/{userId}", { path: { userId }, signal })
  });
}

function sendConnectionChange(
  api: ApiClient,
  userId: string,
  change: ConnectionChange
): Promise<ConnectionResult> {
  const path = { userId };
  if (change === "request") return api.put("/me/connections/{userId}", { path });
  if (change === "remove") return api.delete("/me/connections/{userId}", { path });
  return api.post("/me/connections/{userId}/answer", {
    path,
    body: { isAccepted: change === "accept" }
  });
}

export function useChangeConnection(
  userId: string
): SocialMutation<ConnectionChange, ConnectionResult> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: change => sendConnectionChange(api, userId, change),
    onSuccess: result => updatePagedItem(queryClient, SUGGESTIONS_QUERY_KEY, userId, result),
    // A refusal usually means that the other person has acted meanwhile.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ["notifications"] });
      return reloadSocialQueries(queryClient);
    }
  });
}

export function useBlockedPeopleQuery(): PagedQuery<UserSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "blocked"],
    fetchPage: (cursor, signal) => api.get("/me/blocks", { query: { cursor }, signal })
  });
}

export function useBlockUser(): SocialMutation<string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: userId => api.put("/me/blocks/{userId}", { path: { userId } }),
    onSuccess() {
      // A cached page would show the blocked person until it had reloaded.
      queryClient.removeQueries({ queryKey: [SOCIAL_KEY], type: "inactive" });
      void queryClient.invalidateQueries();
    }
  });
}

export function useUnblockUser(): SocialMutation<string> {
  return useSocialMutation((api, userId: string) =>
    api.delete("/me/blocks/{userId}", { path: { userId } })
  );
}
