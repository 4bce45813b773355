import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Floor: undefined;
    OpenOrder: { orderId: string };
    OpenOrderMenu: { orderId: string };
    OpenOrderBill: { orderId: string };
    Kitchen: undefined;
    DiningTableList: undefined;
    OptionGroupList: undefined;
    NewOptionGroup: undefined;
    EditOptionGroup: { groupId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const openOrdersRoutes = {
  Floor: {
    path: "floor",
    getComponent: () => loadScreens().FloorScreen,
    access: "openOrders.serve"
  },
  OpenOrder: {
    path: "open-orders/:orderId",
    getComponent: () => loadScreens().OpenOrderScreen,
    access: "openOrders.serve"
  },
  OpenOrderMenu: {
    path: "open-orders/:orderId/menu",
    getComponent: () => loadScreens().OrderMenuScreen,
    access: "openOrders.serve"
  },
  OpenOrderBill: {
    path: "open-orders/:orderId/bill",
    getComponent: () => loadScreens().OrderBillScreen,
    access: "pos.sell"
  },
  Kitchen: {
    path: "kitchen",
    getComponent: () => loadScreens().KitchenScreen,
    access: "openOrders.prepare"
  },
  DiningTableList: {
    path: "tables",
    getComponent: () => loadScreens().DiningTableListScreen,
    access: "openOrders.manage"
  },
  OptionGroupList: {
    path: "item-options",
    getComponent: () => loadScreens().OptionGroupListScreen,
    access: "openOrders.manage"
  },
  NewOptionGroup: {
    path: "item-options/new",
    getComponent: () => loadScreens().NewOptionGroupScreen,
    access: "openOrders.manage"
  },
  EditOptionGroup: {
    path: "item-options/:groupId",
    getComponent: () => loadScreens().EditOptionGroupScreen,
    access: "openOrders.manage"
  }
} satisfies RouteTable;
