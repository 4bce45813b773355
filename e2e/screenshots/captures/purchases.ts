import { pressButtons } from "../../support/buttons";

const purchases = { login: "Owner", path: "/purchases" };
const sales = { login: "Owner", path: "/sales" };
const ORDER = /^Chew Valley Creamery.*PO-/;
const INVOICE = /^Harbour Café.*INV-/;

export const captures = [
  { name: "purchases-list", route: "Purchases", ...purchases },
  { name: "purchases-order", route: "Document", ...purchases, prepare: pressButtons(ORDER) },
  {
    name: "purchases-receive",
    route: "ReceiveGoods",
    ...purchases,
    prepare: pressButtons(ORDER, "Receive goods")
  },
  { name: "purchases-reorder", route: "Reorder", login: "Owner", path: "/purchases/reorder" },
  { name: "sending-menu", route: "Document", ...sales, prepare: pressButtons(INVOICE, "Send") },
  {
    name: "sending-email",
    route: "EmailDocument",
    ...purchases,
    prepare: pressButtons(ORDER, "Send", /^Email/)
  },
  {
    name: "sending-reminder",
    route: "RemindCustomer",
    ...sales,
    prepare: pressButtons(INVOICE, "Remind")
  }
];
