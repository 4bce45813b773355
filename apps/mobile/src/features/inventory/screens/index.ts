export { AdjustStockScreen } from "./AdjustStockScreen";
export { StockCountReviewScreen } from "./StockCountReviewScreen";
export { StockCountScreen } from "./StockCountScreen";
export { StockMoveListScreen } from "./StockMoveListScreen";
export { StockOperationScreen } from "./StockOperationScreen";
export { StockScreen } from "./StockScreen";
export { TransferStockScreen } from "./TransferStockScreen";
