import { findButton } from "../../support/device";

function pressButtons(...names) {
  return async page => {
    for (const name of names) await findButton(page, name).first().click();
  };
}

function capture(name, route, login, path, ...buttonNames) {
  return { name, route, login, path, prepare: pressButtons(...buttonNames) };
}

export const captures = [
  capture("hr-time-clock", "TimeClock", "Cashier", "/time-clock"),
  capture("hr-time-clock-break", "TimeClock", "Supplier", "/time-clock", "Clock in", "Start break"),
  capture("hr-timesheets", "Timesheets", "Owner", "/timesheets"),
  capture(
    "hr-member-timesheet",
    "MemberTimesheet",
    "Owner",
    "/timesheets",
    /Tomás Ortega/,
    "Previous week"
  ),
  capture(
    "hr-attendance-new",
    "NewAttendance",
    "Owner",
    "/timesheets",
    /Tomás Ortega/,
    "Add hours"
  ),
  capture("hr-attendance-record", "AttendanceRecord", "Owner", "/timesheets", /Noor Haddad/),
  capture(
    "hr-attendance-correct",
    "CorrectAttendance",
    "Owner",
    "/timesheets",
    /Noor Haddad/,
    "Correct times"
  ),
  capture("hr-leave-list", "LeaveList", "Owner", "/leave?scope=team"),
  capture("hr-leave-empty", "LeaveList", "Owner", "/leave"),
  capture("hr-leave-new", "NewLeave", "Cashier", "/leave/new"),
  capture("hr-leave-detail", "LeaveDetail", "Owner", "/leave?scope=pending", /Tomás Ortega/),
  capture("hr-rota", "Rota", "Owner", "/rota"),
  {
    ...capture("hr-rota-drafts", "Rota", "Owner", "/rota"),
    async prepare(page) {
      await page.getByRole("radio", { name: "Market Hall" }).click();
      await findButton(page, "Next week").click();
      await findButton(page, /^Publish/).waitFor();
    }
  },
  capture("hr-rota-shift", "RotaShift", "Owner", "/rota", /12:00 to 17:30$/),
  capture("hr-my-shifts", "MyShifts", "Cashier", "/my-shifts"),
  capture("payroll-list", "PayrollRunList", "Owner", "/payroll"),
  capture("payroll-new", "NewPayrollRun", "Owner", "/payroll/new"),
  capture("payroll-draft", "PayrollRun", "Owner", "/payroll", /Draft$/),
  capture("payroll-paid", "PayrollRun", "Owner", "/payroll", /Paid$/),
  capture("payroll-payment", "PayWages", "Owner", "/payroll", /Final$/, "Mark as paid"),
  capture("payroll-rate", "PayRate", "Owner", "/team", /Tomás Ortega/, /^Hourly rate/),
  capture("payroll-payslips", "Payslips", "Cashier", "/payslips")
];
