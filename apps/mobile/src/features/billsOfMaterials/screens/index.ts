export { BillListScreen } from "./BillListScreen";
export { BillScreen } from "./BillScreen";
export { CompleteWorkOrderScreen } from "./CompleteWorkOrderScreen";
export { EditBillScreen } from "./EditBillScreen";
export { NewWorkOrderScreen } from "./NewWorkOrderScreen";
export { WorkOrderListScreen } from "./WorkOrderListScreen";
export { WorkOrderScreen } from "./WorkOrderScreen";
