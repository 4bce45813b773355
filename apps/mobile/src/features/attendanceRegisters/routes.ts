import type { RouteTable } from "../../navigation/types";
import { ClassListScreen } from "./screens/ClassListScreen";
import { EditClassScreen, NewClassScreen } from "./screens/ClassFormScreens";
import { ClassScreen } from "./screens/ClassScreen";
import { EnrolPupilScreen } from "./screens/EnrolPupilScreen";
import { FeesScreen } from "./screens/FeesScreen";
import { OverdueSessionsScreen, ScheduleScreen } from "./screens/ScheduleScreen";
import { SessionScreen } from "./screens/SessionScreen";
import { MoveVisitScreen, NewVisitScreen } from "./screens/VisitFormScreens";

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

export const attendanceRegistersRoutes = {
  Schedule: { path: "schedule", component: ScheduleScreen, access: "member" },
  OverdueSessions: { path: "schedule/overdue", component: OverdueSessionsScreen, access: "member" },
  Session: { path: "sessions/:sessionId", component: SessionScreen, access: "member" },
  NewVisit: { path: "visits/new", component: NewVisitScreen, access },
  MoveVisit: { path: "sessions/:sessionId/move", component: MoveVisitScreen, access },
  ClassList: { path: "classes", component: ClassListScreen, access },
  NewClass: { path: "classes/new", component: NewClassScreen, access },
  Class: { path: "classes/:classId", component: ClassScreen, access },
  EditClass: { path: "classes/:classId/edit", component: EditClassScreen, access },
  EnrolPupil: { path: "classes/:classId/enrol", component: EnrolPupilScreen, access },
  Fees: { path: "fees", component: FeesScreen, access }
} satisfies RouteTable;
