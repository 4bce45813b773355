import { findButton, findText } from "../../support/device";

const sales = { login: "Owner", path: "/sales" };
const newInvoice = { login: "Owner", path: "/documents/sales/new/invoice" };

function pressInOrder(...names) {
  return async page => {
    for (const name of names) await findButton(page, name).first().click();
  };
}

const INVOICE = /^Harbour Café.*INV-/;
const ORDER = /^Little Acorns Nursery.*SO-/;

export const captures = [
  { name: "sales-list", route: "Sales", ...sales },
  {
    name: "sales-overdue",
    route: "Documents",
    login: "Owner",
    path: "/documents/sales?kind=invoice&state=overdue"
  },
  { name: "sales-invoice", route: "Document", ...sales, prepare: pressInOrder(INVOICE) },
  {
    name: "sales-invoice-menu",
    route: "Document",
    ...sales,
    prepare: pressInOrder(INVOICE, "More actions")
  },
  {
    name: "sales-order",
    route: "Document",
    ...sales,
    async prepare(page) {
      await pressInOrder(ORDER)(page);
      await findText(page, "History").waitFor();
    }
  },
  {
    name: "sales-deliver",
    route: "DeliverOrder",
    ...sales,
    prepare: pressInOrder(ORDER, "Deliver")
  },
  { name: "sales-new", route: "NewDocument", ...newInvoice },
  {
    name: "sales-new-line",
    route: "NewDocument",
    ...newInvoice,
    prepare: pressInOrder("Add item", /^Cheddar/)
  },
  {
    name: "sales-edit",
    route: "EditDocument",
    ...sales,
    prepare: pressInOrder(/Draft invoice/, "Edit")
  },
  {
    name: "sales-opening-balance",
    route: "OpeningBalance",
    login: "Owner",
    path: "/opening-balances/sales"
  },
  {
    name: "sales-record-payment",
    route: "RecordPayment",
    ...sales,
    prepare: pressInOrder(INVOICE, "Record payment")
  },
  {
    name: "sales-payment",
    route: "Payment",
    ...sales,
    prepare: pressInOrder(INVOICE, /^£50.00 received/)
  },
  {
    name: "sales-statement",
    route: "Statement",
    ...sales,
    prepare: pressInOrder(INVOICE, "More actions", "Statement")
  }
];
