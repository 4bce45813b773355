import { pressButtons } from "../../support/buttons";
import { findButton } from "../../support/device";

function defineCapture(name, route, login, path, ...buttonNames) {
  return { name, route, login, path, prepare: pressButtons(...buttonNames) };
}

export const captures = [
  defineCapture("hr-time-clock", "TimeClock", "Cashier", "/time-clock"),
  defineCapture(
    "hr-time-clock-break",
    "TimeClock",
    "Supplier",
    "/time-clock",
    "Clock in",
    "Start break"
  ),
  defineCapture("hr-timesheets", "Timesheets", "Owner", "/timesheets"),
  defineCapture(
    "hr-member-timesheet",
    "MemberTimesheet",
    "Owner",
    "/timesheets",
    /Tomás Ortega/,
    "Previous week"
  ),
  defineCapture(
    "hr-attendance-new",
    "NewAttendance",
    "Owner",
    "/timesheets",
    /Tomás Ortega/,
    "Add hours"
  ),
  defineCapture("hr-attendance-record", "AttendanceRecord", "Owner", "/timesheets", /Noor Haddad/),
  defineCapture(
    "hr-attendance-correct",
    "CorrectAttendance",
    "Owner",
    "/timesheets",
    /Noor Haddad/,
    "Correct times"
  ),
  defineCapture("hr-leave-list", "LeaveList", "Owner", "/leave?scope=team"),
  defineCapture("hr-leave-empty", "LeaveList", "Owner", "/leave"),
  defineCapture("hr-leave-new", "NewLeave", "Cashier", "/leave/new"),
  defineCapture(
    "hr-leave-detail",
    "LeaveDetail",
    "Owner",
    "/leave?scope=requested",
    /Tomás Ortega/
  ),
  defineCapture("hr-rota", "Rota", "Owner", "/rota"),
  {
    ...defineCapture("hr-rota-drafts", "Rota", "Owner", "/rota"),
    async prepare(page) {
      await page.getByRole("radio", { name: "Market Hall" }).click();
      await findButton(page, "Next week").click();
      await findButton(page, /^Publish/).waitFor();
    }
  },
  defineCapture("hr-rota-shift", "RotaShift", "Owner", "/rota", /12:00 to 17:30$/),
  defineCapture("hr-my-shifts", "MyShifts", "Cashier", "/my-shifts"),
  defineCapture("payroll-list", "PayrollRunList", "Owner", "/payroll"),
  defineCapture("payroll-new", "NewPayrollRun", "Owner", "/payroll/new"),
  defineCapture("payroll-draft", "PayrollRun", "Owner", "/payroll", /Draft$/),
  defineCapture("payroll-paid", "PayrollRun", "Owner", "/payroll", /Paid$/),
  defineCapture("payroll-payment", "PayWages", "Owner", "/payroll", /Final$/, "Mark as paid"),
  defineCapture("payroll-rate", "PayRate", "Owner", "/team", /Tomás Ortega/, /^Hourly rate/),
  defineCapture("payroll-payslips", "Payslips", "Cashier", "/payslips")
];
