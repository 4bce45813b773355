import type { RouteTable } from "../../navigation/types";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const payrollRoutes = {
  PayrollRunList: {
    path: "payroll",
    getComponent: () => loadScreens().PayrollRunListScreen,
    access: "payroll.manage"
  },
  NewPayrollRun: {
    path: "payroll/new",
    getComponent: () => loadScreens().NewPayrollRunScreen,
    access: "payroll.manage"
  },
  PayrollRun: {
    path: "payroll/:runId",
    getComponent: () => loadScreens().PayrollRunScreen,
    access: "payroll.manage"
  },
  PayWages: {
    path: "payroll/:runId/pay",
    getComponent: () => loadScreens().PayWagesScreen,
    access: "payroll.manage"
  },
  PayRate: {
    path: "pay-rates/:membershipId",
    getComponent: () => loadScreens().PayRateScreen,
    access: "payroll.manage"
  },
  Payslips: { path: "payslips", getComponent: () => loadScreens().PayslipsScreen, access: "member" }
} satisfies RouteTable;
