import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Purchases: { state?: "awaited" } | undefined;
    Reorder: undefined;
    ReceiveGoods: { documentId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const purchaseRoutes = {
  Purchases: {
    path: "purchases",
    getComponent: () => loadScreens().PurchasesScreen,
    access: "purchases.view"
  },
  Reorder: {
    path: "purchases/reorder",
    getComponent: () => loadScreens().ReorderScreen,
    access: "purchases.manage"
  },
  ReceiveGoods: {
    path: "purchases/:documentId/receive",
    getComponent: () => loadScreens().ReceiveGoodsScreen,
    access: "purchases.manage"
  }
} satisfies RouteTable;
