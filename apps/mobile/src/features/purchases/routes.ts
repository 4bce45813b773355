import type { RouteTable } from "../../navigation/types";
import { PurchasesScreen } from "./screens/PurchasesScreen";
import { ReceiveGoodsScreen } from "./screens/ReceiveGoodsScreen";
import { ReorderScreen } from "./screens/ReorderScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Purchases: { state?: "awaited" } | undefined;
    Reorder: undefined;
    ReceiveGoods: { documentId: string };
  }
}

export const purchaseRoutes = {
  Purchases: { path: "purchases", component: PurchasesScreen, access: "purchases.view" },
  Reorder: { path: "purchases/reorder", component: ReorderScreen, access: "purchases.manage" },
  ReceiveGoods: {
    path: "purchases/:documentId/receive",
    component: ReceiveGoodsScreen,
    access: "purchases.manage"
  }
} satisfies RouteTable;
