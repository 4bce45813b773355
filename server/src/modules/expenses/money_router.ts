import { moneyMovementInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { accountParamsSchema } from "../accounts/account_schemas";
import { listAccountBalances, listAccountTransactions } from "./account_statement_service";
import { moveMoney, reverseMoneyMovement } from "./money_movement_service";
import { accountBalanceSchema, accountTransactionSchema } from "./money_schemas";

export const moneyRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/account-balances",
    operationId: "listAccountBalances",
    summary: "List the cash, bank and card accounts with their balances",
    access: "expenses.manageAccounts",
    response: z.array(accountBalanceSchema),
    handle: ({ context, member }) => listAccountBalances(context, member)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/accounts/{accountKey}/transactions",
    operationId: "listAccountTransactions",
    summary: "List an account's transactions, last recorded first",
    access: "expenses.manageAccounts",
    params: accountParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(accountTransactionSchema),
    handle: ({ context, member, params, query }) =>
      listAccountTransactions(context, member, params.accountKey, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/money-movements",
    operationId: "moveMoney",
    summary: "Record a transfer, an opening balance, a tax payment, or the owner's money in or out",
    access: "expenses.manageAccounts",
    body: moneyMovementInputSchema,
    handle: ({ context, member, body }) => moveMoney(context, member, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/money-movements/{movementId}/reversal",
    operationId: "reverseMoneyMovement",
    summary: "Reverse a movement that was recorded by mistake",
    access: "expenses.manageAccounts",
    handle: ({ context, member, params }) =>
      reverseMoneyMovement(context, member, params.movementId)
  })
];
