import type { RouteTable } from "../../navigation/types";
import { ActivityScreen } from "./screens/ActivityScreen";
import { EditMemberAccessScreen } from "./screens/EditMemberAccessScreen";
import { InvitationScreen } from "./screens/InvitationScreen";
import { InviteeSearchScreen } from "./screens/InviteeSearchScreen";
import { InviteMemberScreen } from "./screens/InviteMemberScreen";
import { NewRoleScreen } from "./screens/NewRoleScreen";
import { RoleDetailScreen } from "./screens/RoleDetailScreen";
import { RoleListScreen } from "./screens/RoleListScreen";
import { TeamMemberScreen } from "./screens/TeamMemberScreen";
import { TeamScreen } from "./screens/TeamScreen";
import { TransferOwnershipScreen } from "./screens/TransferOwnershipScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Team: undefined;
    InviteeSearch: undefined;
    InviteMember: { userId: string };
    TeamMember: { membershipId: string };
    EditMemberAccess: { membershipId: string };
    TransferOwnership: undefined;
    RoleList: undefined;
    NewRole: undefined;
    RoleDetail: { roleId: string };
    Activity: undefined;
    Invitation: { invitationId: string };
  }
}

export const teamRoutes = {
  Team: { path: "team", component: TeamScreen, access: "team.view" },
  InviteeSearch: { path: "team/invite", component: InviteeSearchScreen, access: "team.manage" },
  InviteMember: {
    path: "team/invite/:userId",
    component: InviteMemberScreen,
    access: "team.manage"
  },
  TeamMember: {
    path: "team/members/:membershipId",
    component: TeamMemberScreen,
    access: "team.view"
  },
  EditMemberAccess: {
    path: "team/members/:membershipId/edit",
    component: EditMemberAccessScreen,
    access: "team.manage"
  },
  TransferOwnership: {
    path: "team/ownership",
    component: TransferOwnershipScreen,
    access: "business.own"
  },
  RoleList: { path: "roles", component: RoleListScreen, access: "team.view" },
  NewRole: { path: "roles/new", component: NewRoleScreen, access: "team.manage" },
  RoleDetail: { path: "roles/:roleId", component: RoleDetailScreen, access: "team.view" },
  Activity: { path: "activity", component: ActivityScreen, access: "business.viewActivity" },
  Invitation: { path: "invitations/:invitationId", component: InvitationScreen }
} satisfies RouteTable;
