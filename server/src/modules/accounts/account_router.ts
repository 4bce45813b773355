import { accountNameInputSchema, newAccountInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { accountParamsSchema, moneyAccountSchema } from "./account_schemas";
import { addMoneyAccount, listMoneyAccounts, renameMoneyAccount } from "./account_service";

export const moneyAccountRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/accounts",
    operationId: "listMoneyAccounts",
    summary: "List the cash, bank and card accounts, without balances, to choose one for a payment",
    access: "member",
    response: z.array(moneyAccountSchema),
    handle: ({ context, member }) => listMoneyAccounts(context.pool, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/accounts",
    operationId: "addMoneyAccount",
    summary: "Add a cash, bank or card account",
    access: "expenses.manageAccounts",
    body: newAccountInputSchema,
    response: moneyAccountSchema,
    handle: ({ context, member, body }) => addMoneyAccount(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/accounts/{accountKey}/name",
    operationId: "renameMoneyAccount",
    summary: "Rename an account",
    access: "expenses.manageAccounts",
    params: accountParamsSchema,
    body: accountNameInputSchema,
    handle: ({ context, member, params, body }) =>
      renameMoneyAccount(context, member, params.accountKey, body.name)
  })
];
