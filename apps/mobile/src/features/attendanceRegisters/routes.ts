import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Schedule: undefined;
    OverdueSessions: undefined;
    Session: { sessionId: string };
    NewVisit: { date?: string } | undefined;
    MoveVisit: { sessionId: string };
    ClassList: undefined;
    NewClass: undefined;
    Class: { classId: string };
    EditClass: { classId: string };
    EnrolPupil: { classId: string };
    Fees: undefined;
  }
}

const access = "attendanceRegisters.manage";

const loadScreens = (): typeof import("./screens") => require("./screens");

export const attendanceRegistersRoutes = {
  Schedule: {
    path: "schedule",
    getComponent: () => loadScreens().ScheduleScreen,
    access: "member"
  },
  OverdueSessions: {
    path: "schedule/overdue",
    getComponent: () => loadScreens().OverdueSessionsScreen,
    access: "member"
  },
  Session: {
    path: "sessions/:sessionId",
    getComponent: () => loadScreens().SessionScreen,
    access: "member"
  },
  NewVisit: { path: "visits/new", getComponent: () => loadScreens().NewVisitScreen, access },
  MoveVisit: {
    path: "sessions/:sessionId/move",
    getComponent: () => loadScreens().MoveVisitScreen,
    access
  },
  ClassList: { path: "classes", getComponent: () => loadScreens().ClassListScreen, access },
  NewClass: { path: "classes/new", getComponent: () => loadScreens().NewClassScreen, access },
  Class: { path: "classes/:classId", getComponent: () => loadScreens().ClassScreen, access },
  EditClass: {
    path: "classes/:classId/edit",
    getComponent: () => loadScreens().EditClassScreen,
    access
  },
  EnrolPupil: {
    path: "classes/:classId/enrol",
    getComponent: () => loadScreens().EnrolPupilScreen,
    access
  },
  Fees: { path: "fees", getComponent: () => loadScreens().FeesScreen, access }
} satisfies RouteTable;
