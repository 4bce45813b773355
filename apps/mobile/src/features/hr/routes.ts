import type { RouteTable } from "../../navigation/types";
import type { LeaveScope } from "./leaveQueries";

declare module "../../navigation/types" {
  interface RouteParams {
    TimeClock: undefined;
    Timesheets: undefined;
    MemberTimesheet: { membershipId: string; date: string };
    NewAttendance: { membershipId: string; date: string };
    AttendanceRecord: { recordId: string };
    CorrectAttendance: { recordId: string };
    LeaveList: { scope?: LeaveScope } | undefined;
    NewLeave: undefined;
    LeaveDetail: { leaveId: string };
    Rota: undefined;
    RotaShift: { locationId: string; date: string; membershipId?: string; shiftId?: string };
    MyShifts: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const hrRoutes = {
  TimeClock: {
    path: "time-clock",
    getComponent: () => loadScreens().TimeClockScreen,
    access: "member"
  },
  Timesheets: {
    path: "timesheets",
    getComponent: () => loadScreens().TimesheetsScreen,
    access: "hr.manage"
  },
  MemberTimesheet: {
    path: "timesheets/:membershipId/:date",
    getComponent: () => loadScreens().MemberTimesheetScreen,
    access: "hr.manage"
  },
  NewAttendance: {
    path: "timesheets/:membershipId/:date/new",
    getComponent: () => loadScreens().NewAttendanceScreen,
    access: "hr.manage"
  },
  AttendanceRecord: {
    path: "attendance/:recordId",
    getComponent: () => loadScreens().AttendanceRecordScreen,
    access: "member"
  },
  CorrectAttendance: {
    path: "attendance/:recordId/correct",
    getComponent: () => loadScreens().CorrectAttendanceScreen,
    access: "hr.manage"
  },
  LeaveList: { path: "leave", getComponent: () => loadScreens().LeaveListScreen, access: "member" },
  NewLeave: {
    path: "leave/new",
    getComponent: () => loadScreens().NewLeaveScreen,
    access: "member"
  },
  LeaveDetail: {
    path: "leave/:leaveId",
    getComponent: () => loadScreens().LeaveDetailScreen,
    access: "member"
  },
  Rota: { path: "rota", getComponent: () => loadScreens().RotaScreen, access: "hr.manage" },
  RotaShift: {
    path: "rota/:locationId/:date/shift",
    getComponent: () => loadScreens().RotaShiftScreen,
    access: "hr.manage"
  },
  MyShifts: {
    path: "my-shifts",
    getComponent: () => loadScreens().MyShiftsScreen,
    access: "member"
  }
} satisfies RouteTable;
