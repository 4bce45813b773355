import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useWorkspace } from "./workspace";

/** A write after which every cached query of the business is refetched when it is next shown. */
export function useBusinessMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const { businessId } = useWorkspace();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [businessId] })
  });
}
