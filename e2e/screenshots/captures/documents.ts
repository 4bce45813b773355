import { pressButtons } from "../../support/buttons";
import { findText } from "../../support/device";

const sales = { login: "Owner", path: "/sales" };
const newInvoice = { login: "Owner", path: "/documents/sales/new/invoice" };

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
  { name: "sales-invoice", route: "Document", ...sales, prepare: pressButtons(INVOICE) },
  {
    name: "sales-invoice-menu",
    route: "Document",
    ...sales,
    prepare: pressButtons(INVOICE, "More actions")
  },
  {
    name: "sales-order",
    route: "Document",
    ...sales,
    async prepare(page) {
      await pressButtons(ORDER)(page);
      await findText(page, "History").waitFor();
    }
  },
  {
    name: "sales-deliver",
    route: "DeliverOrder",
    ...sales,
    prepare: pressButtons(ORDER, "Deliver")
  },
  { name: "sales-new", route: "NewDocument", ...newInvoice },
  {
    name: "sales-new-line",
    route: "NewDocument",
    ...newInvoice,
    prepare: pressButtons("Add item", /^Cheddar/)
  },
  {
    name: "sales-edit",
    route: "EditDocument",
    ...sales,
    prepare: pressButtons(/Draft invoice/, "Edit")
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
    prepare: pressButtons(INVOICE, "Record payment")
  },
  {
    name: "sales-payment",
    route: "Payment",
    ...sales,
    prepare: pressButtons(INVOICE, /^£50.00 received/)
  },
  {
    name: "sales-statement",
    route: "Statement",
    ...sales,
    prepare: pressButtons(INVOICE, "More actions", "Statement")
  }
];
