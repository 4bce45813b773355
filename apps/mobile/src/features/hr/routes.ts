import type { RouteTable } from "../../navigation/types";
import type { LeaveScope } from "./leaveQueries";
import { AttendanceRecordScreen } from "./screens/AttendanceRecordScreen";
import { CorrectAttendanceScreen } from "./screens/CorrectAttendanceScreen";
import { LeaveDetailScreen } from "./screens/LeaveDetailScreen";
import { LeaveListScreen } from "./screens/LeaveListScreen";
import { MemberTimesheetScreen } from "./screens/MemberTimesheetScreen";
import { MyShiftsScreen } from "./screens/MyShiftsScreen";
import { NewAttendanceScreen } from "./screens/NewAttendanceScreen";
import { NewLeaveScreen } from "./screens/NewLeaveScreen";
import { RotaScreen } from "./screens/RotaScreen";
import { RotaShiftScreen } from "./screens/RotaShiftScreen";
import { TimeClockScreen } from "./screens/TimeClockScreen";
import { TimesheetsScreen } from "./screens/TimesheetsScreen";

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

export const hrRoutes = {
  TimeClock: { path: "time-clock", component: TimeClockScreen, access: "member" },
  Timesheets: { path: "timesheets", component: TimesheetsScreen, access: "hr.manage" },
  MemberTimesheet: {
    path: "timesheets/:membershipId/:date",
    component: MemberTimesheetScreen,
    access: "hr.manage"
  },
  NewAttendance: {
    path: "timesheets/:membershipId/:date/new",
    component: NewAttendanceScreen,
    access: "hr.manage"
  },
  AttendanceRecord: {
    path: "attendance/:recordId",
    component: AttendanceRecordScreen,
    access: "member"
  },
  CorrectAttendance: {
    path: "attendance/:recordId/correct",
    component: CorrectAttendanceScreen,
    access: "hr.manage"
  },
  LeaveList: { path: "leave", component: LeaveListScreen, access: "member" },
  NewLeave: { path: "leave/new", component: NewLeaveScreen, access: "member" },
  LeaveDetail: { path: "leave/:leaveId", component: LeaveDetailScreen, access: "member" },
  Rota: { path: "rota", component: RotaScreen, access: "hr.manage" },
  RotaShift: {
    path: "rota/:locationId/:date/shift",
    component: RotaShiftScreen,
    access: "hr.manage"
  },
  MyShifts: { path: "my-shifts", component: MyShiftsScreen, access: "member" }
} satisfies RouteTable;
