import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { MoneyMovementInput, NewAccountInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type MoneyAccount = Schemas["MoneyAccount"];
export type AccountTransaction = Schemas["AccountTransaction"];

export function useMoneyAccountsQuery(): UseQueryResult<MoneyAccount[]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "accounts"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/accounts", { path: { businessId }, signal })
  });
}

export function useAccountBalancesQuery(): UseQueryResult<Schemas["AccountBalance"][]> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "accountBalances"],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/account-balances", { path: { businessId }, signal })
  });
}

export function useAccountTransactionsQuery(accountKey: string): PagedQuery<AccountTransaction> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "accountTransactions", accountKey],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/accounts/{accountKey}/transactions", {
        path: { businessId, accountKey },
        query: { cursor },
        signal
      })
  });
}

export function useAddAccount(): UseMutationResult<MoneyAccount, Error, NewAccountInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/accounts", { path: { businessId }, body })
  );
}

export function useRenameAccount(
  accountKey: string
): UseMutationResult<void, Error, { name: string }> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.put("/businesses/{businessId}/accounts/{accountKey}/name", {
      path: { businessId, accountKey },
      body
    })
  );
}

export function useMoveMoney(): UseMutationResult<void, Error, MoneyMovementInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/money-movements", { path: { businessId }, body })
  );
}

export function useReverseMovement(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(movementId =>
    api.post("/businesses/{businessId}/money-movements/{movementId}/reversal", {
      path: { businessId, movementId }
    })
  );
}
