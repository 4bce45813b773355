import { pressButtons } from "../../support/buttons";

const bills = { login: "Supplier", path: "/bills-of-materials" };
const orders = { login: "Supplier", path: "/work-orders" };
const CHEDDAR = /^Farmhouse cheddar/;
const BUTTER = /^Salted butter/;

export const captures = [
  { name: "production-today", route: "Workspace", login: "Supplier", path: "/workspace" },
  { name: "production-bills", route: "BillsOfMaterials", ...bills },
  { name: "production-bill", route: "BillOfMaterials", ...bills, prepare: pressButtons(CHEDDAR) },
  {
    name: "production-bill-edit",
    route: "EditBillOfMaterials",
    ...bills,
    prepare: pressButtons(CHEDDAR, "Edit bill of materials")
  },
  { name: "production-orders", route: "WorkOrders", ...orders },
  {
    name: "production-orders-empty",
    route: "WorkOrders",
    ...orders,
    path: "/work-orders?status=cancelled"
  },
  {
    name: "production-order-new",
    route: "NewWorkOrder",
    ...bills,
    prepare: pressButtons(CHEDDAR, "New work order")
  },
  { name: "production-order-short", route: "WorkOrder", ...orders, prepare: pressButtons(BUTTER) },
  {
    name: "production-order-completed",
    route: "WorkOrder",
    ...orders,
    path: "/work-orders?status=completed",
    prepare: pressButtons(CHEDDAR)
  },
  {
    name: "production-order-complete",
    route: "CompleteWorkOrder",
    ...orders,
    prepare: pressButtons(CHEDDAR, "Complete work order")
  }
];
