export { DiningTableListScreen } from "./DiningTableListScreen";
export { FloorScreen } from "./FloorScreen";
export { KitchenScreen } from "./KitchenScreen";
export { OpenOrderScreen } from "./OpenOrderScreen";
export { OptionGroupListScreen } from "./OptionGroupListScreen";
export { EditOptionGroupScreen, NewOptionGroupScreen } from "./OptionGroupScreens";
export { OrderBillScreen } from "./OrderBillScreen";
export { OrderMenuScreen } from "./OrderMenuScreen";
