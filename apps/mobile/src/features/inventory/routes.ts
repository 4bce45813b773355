import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Stock: undefined;
    AdjustStock: { productId?: string } | undefined;
    TransferStock: { productId?: string } | undefined;
    StockCount: undefined;
    StockCountReview: undefined;
    StockOperation: { operationId: string };
    StockMoveList: { productId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const inventoryRoutes = {
  Stock: {
    path: "stock",
    getComponent: () => loadScreens().StockScreen,
    access: "inventory.count"
  },
  AdjustStock: {
    path: "stock/adjust",
    getComponent: () => loadScreens().AdjustStockScreen,
    access: "inventory.adjust"
  },
  TransferStock: {
    path: "stock/transfer",
    getComponent: () => loadScreens().TransferStockScreen,
    access: "inventory.adjust"
  },
  StockCount: {
    path: "stock/count",
    getComponent: () => loadScreens().StockCountScreen,
    access: "inventory.count"
  },
  StockCountReview: {
    path: "stock/count/review",
    getComponent: () => loadScreens().StockCountReviewScreen,
    access: "inventory.count"
  },
  StockOperation: {
    path: "stock/history/:operationId",
    getComponent: () => loadScreens().StockOperationScreen,
    access: "inventory.count"
  },
  StockMoveList: {
    path: "products/:productId/moves",
    getComponent: () => loadScreens().StockMoveListScreen,
    access: "products.view"
  }
} satisfies RouteTable;
