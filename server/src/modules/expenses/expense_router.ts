import { expenseInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { expenseListQuerySchema, expenseSchema } from "./expense_schemas";
import { getExpense, listExpenses, recordExpense, reverseExpense } from "./expense_service";

export const expenseRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/expenses",
    operationId: "listExpenses",
    summary: "List or search expenses, newest first",
    access: "expenses.manage",
    query: expenseListQuerySchema,
    response: createPageSchema(expenseSchema),
    handle: ({ context, member, query }) => listExpenses(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/expenses",
    operationId: "recordExpense",
    summary: "Record an expense",
    access: "expenses.manage",
    body: expenseInputSchema,
    response: expenseSchema,
    handle: ({ context, member, body }) => recordExpense(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/expenses/{expenseId}",
    operationId: "getExpense",
    summary: "Get an expense",
    access: "expenses.manage",
    response: expenseSchema,
    handle: ({ context, member, params }) => getExpense(context, member, params.expenseId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/expenses/{expenseId}/reversal",
    operationId: "reverseExpense",
    summary: "Reverse an expense that was recorded by mistake",
    access: "expenses.manage",
    handle: ({ context, member, params }) => reverseExpense(context, member, params.expenseId)
  })
];
