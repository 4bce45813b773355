import type { ReportSubjectKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import type { ConnectionList } from "./queries";

declare module "../../navigation/types" {
  interface RouteParams {
    PersonProfile: { userId: string };
    BusinessProfile: { businessId: string };
    EditBusinessProfile: { businessId: string };
    Connections: { list?: ConnectionList } | undefined;
    Following: undefined;
    BlockedPeople: undefined;
    ReportContent: { subjectKind: ReportSubjectKind; subjectId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const socialRoutes = {
  PersonProfile: { path: "people/:userId", getComponent: () => loadScreens().PersonProfileScreen },
  BusinessProfile: {
    path: "pages/:businessId",
    getComponent: () => loadScreens().BusinessProfileScreen
  },
  EditBusinessProfile: {
    path: "pages/:businessId/edit",
    getComponent: () => loadScreens().EditBusinessProfileScreen
  },
  Connections: { path: "connections", getComponent: () => loadScreens().ConnectionsScreen },
  Following: { path: "following", getComponent: () => loadScreens().FollowingScreen },
  BlockedPeople: {
    path: "settings/blocked",
    getComponent: () => loadScreens().BlockedPeopleScreen
  },
  ReportContent: {
    path: "report/:subjectKind/:subjectId",
    getComponent: () => loadScreens().ReportContentScreen
  }
} satisfies RouteTable;
