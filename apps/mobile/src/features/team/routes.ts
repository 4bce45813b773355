import type { RouteTable } from "../../navigation/types";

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

const loadScreens = (): typeof import("./screens") => require("./screens");

export const teamRoutes = {
  Team: { path: "team", getComponent: () => loadScreens().TeamScreen, access: "team.view" },
  InviteeSearch: {
    path: "team/invite",
    getComponent: () => loadScreens().InviteeSearchScreen,
    access: "team.manage"
  },
  InviteMember: {
    path: "team/invite/:userId",
    getComponent: () => loadScreens().InviteMemberScreen,
    access: "team.manage"
  },
  TeamMember: {
    path: "team/members/:membershipId",
    getComponent: () => loadScreens().TeamMemberScreen,
    access: "team.view"
  },
  EditMemberAccess: {
    path: "team/members/:membershipId/edit",
    getComponent: () => loadScreens().EditMemberAccessScreen,
    access: "team.manage"
  },
  TransferOwnership: {
    path: "team/ownership",
    getComponent: () => loadScreens().TransferOwnershipScreen,
    access: "business.own"
  },
  RoleList: {
    path: "roles",
    getComponent: () => loadScreens().RoleListScreen,
    access: "team.view"
  },
  NewRole: {
    path: "roles/new",
    getComponent: () => loadScreens().NewRoleScreen,
    access: "team.manage"
  },
  RoleDetail: {
    path: "roles/:roleId",
    getComponent: () => loadScreens().RoleDetailScreen,
    access: "team.view"
  },
  Activity: {
    path: "activity",
    getComponent: () => loadScreens().ActivityScreen,
    access: "business.viewActivity"
  },
  Invitation: {
    path: "invitations/:invitationId",
    getComponent: () => loadScreens().InvitationScreen
  }
} satisfies RouteTable;
