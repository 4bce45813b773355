export { NewPayrollRunScreen } from "./NewPayrollRunScreen";
export { PayRateScreen } from "./PayRateScreen";
export { PayWagesScreen } from "./PayWagesScreen";
export { PayrollRunScreen } from "./PayrollRunScreen";
export { PayrollRunListScreen } from "./PayrollRunListScreen";
export { PayslipsScreen } from "./PayslipsScreen";
