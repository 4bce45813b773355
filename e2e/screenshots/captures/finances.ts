import { findButton, findField } from "../../support/device";

export const captures = [
  { name: "expense-list", route: "ExpenseList", login: "Owner", path: "/expenses" },
  { name: "expense-new", route: "NewExpense", login: "Owner", path: "/expenses/new" },
  {
    name: "expense-detail",
    route: "ExpenseDetail",
    login: "Owner",
    path: "/expenses",
    prepare: page => findButton(page, /^Till rolls/).click()
  },
  { name: "account-list", route: "AccountList", login: "Owner", path: "/accounts" },
  { name: "account-new", route: "NewAccount", login: "Owner", path: "/accounts/new" },
  { name: "account-detail", route: "AccountDetail", login: "Owner", path: "/accounts/bank" },
  {
    name: "account-transfer",
    route: "MoveMoney",
    login: "Owner",
    path: "/accounts/record/transfer",
    async prepare(page) {
      await findField(page, "Amount").fill("320");
      await findField(page, "Fee").fill("5.41");
    }
  }
];
