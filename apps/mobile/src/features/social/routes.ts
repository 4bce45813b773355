import type { ReportSubjectKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import type { ConnectionList } from "./queries";
import { BlockedPeopleScreen } from "./screens/BlockedPeopleScreen";
import { BusinessProfileScreen } from "./screens/BusinessProfileScreen";
import { ConnectionsScreen } from "./screens/ConnectionsScreen";
import { EditBusinessProfileScreen } from "./screens/EditBusinessProfileScreen";
import { FollowingScreen } from "./screens/FollowingScreen";
import { PersonProfileScreen } from "./screens/PersonProfileScreen";
import { ReportContentScreen } from "./screens/ReportContentScreen";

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

export const socialRoutes = {
  PersonProfile: { path: "people/:userId", component: PersonProfileScreen },
  BusinessProfile: { path: "pages/:businessId", component: BusinessProfileScreen },
  EditBusinessProfile: { path: "pages/:businessId/edit", component: EditBusinessProfileScreen },
  Connections: { path: "connections", component: ConnectionsScreen },
  Following: { path: "following", component: FollowingScreen },
  BlockedPeople: { path: "settings/blocked", component: BlockedPeopleScreen },
  ReportContent: { path: "report/:subjectKind/:subjectId", component: ReportContentScreen }
} satisfies RouteTable;
