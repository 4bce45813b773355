import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import type { ExpenseCategory, ExpenseInput } from "@tradehall/shared";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useBusinessMutation } from "../business/useBusinessMutation";
import { useWorkspace } from "../business/workspace";

export type Expense = Schemas["Expense"];

export function useExpenseListQuery(
  category: ExpenseCategory | undefined,
  search: string
): PagedQuery<Expense> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return usePagedQuery({
    queryKey: [businessId, "expenses", category],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/expenses", {
        path: { businessId },
        query: { category, search, cursor },
        signal
      })
  });
}

export function useExpenseQuery(expenseId: string): UseQueryResult<Expense> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "expense", expenseId],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/expenses/{expenseId}", {
        path: { businessId, expenseId },
        signal
      })
  });
}

export function useRecordExpense(): UseMutationResult<Expense, Error, ExpenseInput> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(body =>
    api.post("/businesses/{businessId}/expenses", { path: { businessId }, body })
  );
}

export function useReverseExpense(expenseId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useBusinessMutation(() =>
    api.post("/businesses/{businessId}/expenses/{expenseId}/reversal", {
      path: { businessId, expenseId }
    })
  );
}
