import type { MoneyMovementKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    AccountList: undefined;
    NewAccount: undefined;
    MoveMoney: { kind: MoneyMovementKind; accountKey?: string };
    AccountDetail: { accountKey: string };
  }
}

const access = "expenses.manageAccounts";

const loadScreens = (): typeof import("./screens") => require("./screens");

export const accountRoutes = {
  AccountList: { path: "accounts", getComponent: () => loadScreens().AccountListScreen, access },
  NewAccount: { path: "accounts/new", getComponent: () => loadScreens().NewAccountScreen, access },
  MoveMoney: {
    path: "accounts/record/:kind",
    getComponent: () => loadScreens().MoveMoneyScreen,
    access
  },
  AccountDetail: {
    path: "accounts/:accountKey",
    getComponent: () => loadScreens().AccountDetailScreen,
    access
  }
} satisfies RouteTable;
