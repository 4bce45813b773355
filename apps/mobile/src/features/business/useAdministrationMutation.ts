import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "../../services/account";
import type { ApiClient } from "../../services/api/types";
import { MEMBERSHIPS_QUERY_KEY } from "../../services/queryCache";
import { useWorkspace } from "./workspace";

/** A write that can change the member's own access or settings. It resolves once they are reloaded. */
export function useAdministrationMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, businessId: string, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useAccount();
  const { businessId } = useWorkspace();
  return useMutation({
    mutationFn: input => sendRequest(api, businessId, input),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: [businessId] });
    }
  });
}
