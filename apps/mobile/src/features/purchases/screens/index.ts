export { PurchasesScreen } from "./PurchasesScreen";
export { ReceiveGoodsScreen } from "./ReceiveGoodsScreen";
export { ReorderScreen } from "./ReorderScreen";
