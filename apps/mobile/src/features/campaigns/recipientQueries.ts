import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../components/ui";
import { useApi } from "../../services/account";
import { reloadSocialQueries } from "../social/socialCache";

/** Returns undefined until the preference has loaded. */
export function useIsOptedOut(businessId: string): boolean | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ["campaignPreference", businessId],
    queryFn: ({ signal }) =>
      api.get("/me/campaign-preferences/{businessId}", { path: { businessId }, signal })
  });
  return data?.isOptedOut;
}

export function useSetOptedOut(businessId: string): UseMutationResult<unknown, unknown, boolean> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast, showErrorToast } = useFeedback();
  return useMutation({
    mutationFn: (isOptedOut: boolean) =>
      api.put("/me/campaign-preferences/{businessId}", {
        path: { businessId },
        body: { isOptedOut }
      }),
    onSuccess(preference) {
      queryClient.setQueryData(["campaignPreference", businessId], preference);
      void reloadSocialQueries(queryClient);
      showToast(t(preference.isOptedOut ? "campaigns.offers.stopped" : "campaigns.offers.resumed"));
    },
    onError: showErrorToast
  });
}

/** Reports a promoted post as opened. A null `postId` reports nothing. */
export function useRecordPostOpened(postId: string | null): void {
  const api = useApi();
  const { mutate } = useMutation({
    mutationFn: (openedPostId: string) =>
      api.put("/posts/{postId}/opened", { path: { postId: openedPostId } })
  });
  useEffect(() => {
    if (postId) mutate(postId);
  }, [postId, mutate]);
}
