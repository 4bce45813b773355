import type { RouteTable } from "../../navigation/types";
import { DiningTableListScreen } from "./screens/DiningTableListScreen";
import { FloorScreen } from "./screens/FloorScreen";
import { KitchenScreen } from "./screens/KitchenScreen";
import { OpenOrderScreen } from "./screens/OpenOrderScreen";
import { OptionGroupListScreen } from "./screens/OptionGroupListScreen";
import { EditOptionGroupScreen, NewOptionGroupScreen } from "./screens/OptionGroupScreens";
import { OrderBillScreen } from "./screens/OrderBillScreen";
import { OrderMenuScreen } from "./screens/OrderMenuScreen";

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

export const openOrdersRoutes = {
  Floor: { path: "floor", component: FloorScreen, access: "openOrders.serve" },
  OpenOrder: {
    path: "open-orders/:orderId",
    component: OpenOrderScreen,
    access: "openOrders.serve"
  },
  OpenOrderMenu: {
    path: "open-orders/:orderId/menu",
    component: OrderMenuScreen,
    access: "openOrders.serve"
  },
  OpenOrderBill: {
    path: "open-orders/:orderId/bill",
    component: OrderBillScreen,
    access: "pos.sell"
  },
  Kitchen: { path: "kitchen", component: KitchenScreen, access: "openOrders.prepare" },
  DiningTableList: {
    path: "tables",
    component: DiningTableListScreen,
    access: "openOrders.manage"
  },
  OptionGroupList: {
    path: "item-options",
    component: OptionGroupListScreen,
    access: "openOrders.manage"
  },
  NewOptionGroup: {
    path: "item-options/new",
    component: NewOptionGroupScreen,
    access: "openOrders.manage"
  },
  EditOptionGroup: {
    path: "item-options/:groupId",
    component: EditOptionGroupScreen,
    access: "openOrders.manage"
  }
} satisfies RouteTable;
