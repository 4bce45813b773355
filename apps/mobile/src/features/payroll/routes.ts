import type { RouteTable } from "../../navigation/types";
import { NewPayrollRunScreen } from "./screens/NewPayrollRunScreen";
import { PayRateScreen } from "./screens/PayRateScreen";
import { PayWagesScreen } from "./screens/PayWagesScreen";
import { PayrollRunScreen } from "./screens/PayrollRunScreen";
import { PayrollRunListScreen } from "./screens/PayrollRunListScreen";
import { PayslipsScreen } from "./screens/PayslipsScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    PayrollRunList: undefined;
    NewPayrollRun: undefined;
    PayrollRun: { runId: string };
    PayWages: { runId: string };
    PayRate: { membershipId: string; name?: string; date?: string };
    Payslips: undefined;
  }
}

export const payrollRoutes = {
  PayrollRunList: { path: "payroll", component: PayrollRunListScreen, access: "payroll.manage" },
  NewPayrollRun: { path: "payroll/new", component: NewPayrollRunScreen, access: "payroll.manage" },
  PayrollRun: { path: "payroll/:runId", component: PayrollRunScreen, access: "payroll.manage" },
  PayWages: { path: "payroll/:runId/pay", component: PayWagesScreen, access: "payroll.manage" },
  PayRate: { path: "pay-rates/:membershipId", component: PayRateScreen, access: "payroll.manage" },
  Payslips: { path: "payslips", component: PayslipsScreen, access: "member" }
} satisfies RouteTable;
