import type { MoneyMovementKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { AccountDetailScreen } from "./screens/AccountDetailScreen";
import { AccountListScreen } from "./screens/AccountListScreen";
import { MoveMoneyScreen } from "./screens/MoveMoneyScreen";
import { NewAccountScreen } from "./screens/NewAccountScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    AccountList: undefined;
    NewAccount: undefined;
    MoveMoney: { kind: MoneyMovementKind; accountKey?: string };
    AccountDetail: { accountKey: string };
  }
}

const access = "expenses.manageAccounts";

export const accountRoutes = {
  AccountList: { path: "accounts", component: AccountListScreen, access },
  NewAccount: { path: "accounts/new", component: NewAccountScreen, access },
  MoveMoney: { path: "accounts/record/:kind", component: MoveMoneyScreen, access },
  AccountDetail: { path: "accounts/:accountKey", component: AccountDetailScreen, access }
} satisfies RouteTable;
