import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import {
  useMutation,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseMutationResult
} from "@tanstack/react-query";
import { useEffect } from "react";
import type { TabParams } from "../../navigation/types";
import { useAccount } from "../../services/account";
import type { ApiClient } from "../../services/api/types";

/** Starts the key of every query whose result depends on connections, follows or posts. */
export const SOCIAL_KEY = "social";

// Not under SOCIAL_KEY: a suggestion stays in its row after the user has asked to connect.
export const SUGGESTIONS_QUERY_KEY = ["suggestions"];

export type SocialMutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

export function reloadSocialQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SOCIAL_KEY] });
}

/** A write that resolves once the social lists on screen show it. */
export function useSocialMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>
): SocialMutation<Input, Result> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: input => sendRequest(api, input),
    onSuccess: () => reloadSocialQueries(queryClient)
  });
}

/** Changes one item in every paged list whose key starts with `queryKey`. */
export function updatePagedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
  changes: object
): void {
  queryClient.setQueriesData<InfiniteData<{ items: { id: string }[] }>>(
    { queryKey },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(item => (item.id === itemId ? { ...item, ...changes } : item))
        }))
      }
  );
}

/** A tab stays mounted, so it would otherwise not learn what other people have done. */
export function useReloadOnTabPress(): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const { queryClient } = useAccount();
  useEffect(
    () =>
      navigation.addListener("tabPress", () => {
        void reloadSocialQueries(queryClient);
        void queryClient.invalidateQueries({ queryKey: SUGGESTIONS_QUERY_KEY });
      }),
    [navigation, queryClient]
  );
}
