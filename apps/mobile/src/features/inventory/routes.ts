import type { RouteTable } from "../../navigation/types";
import { AdjustStockScreen } from "./screens/AdjustStockScreen";
import { StockCountReviewScreen } from "./screens/StockCountReviewScreen";
import { StockCountScreen } from "./screens/StockCountScreen";
import { StockMoveListScreen } from "./screens/StockMoveListScreen";
import { StockOperationScreen } from "./screens/StockOperationScreen";
import { StockScreen } from "./screens/StockScreen";
import { TransferStockScreen } from "./screens/TransferStockScreen";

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

export const inventoryRoutes = {
  Stock: { path: "stock", component: StockScreen, access: "inventory.count" },
  AdjustStock: { path: "stock/adjust", component: AdjustStockScreen, access: "inventory.adjust" },
  TransferStock: {
    path: "stock/transfer",
    component: TransferStockScreen,
    access: "inventory.adjust"
  },
  StockCount: { path: "stock/count", component: StockCountScreen, access: "inventory.count" },
  StockCountReview: {
    path: "stock/count/review",
    component: StockCountReviewScreen,
    access: "inventory.count"
  },
  StockOperation: {
    path: "stock/history/:operationId",
    component: StockOperationScreen,
    access: "inventory.count"
  },
  StockMoveList: {
    path: "products/:productId/moves",
    component: StockMoveListScreen,
    access: "products.view"
  }
} satisfies RouteTable;
