import { idSchema, invitationInputSchema, memberAccessInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { answerInvitation, inviteMember, listInvitations } from "./invitation_service";
import {
  changeMemberAccess,
  leaveBusiness,
  listTeamMembers,
  removeMember,
  transferOwnership
} from "./member_service";
import { invitationSchema, teamMemberSchema } from "./team_schemas";

export const memberRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/members",
    operationId: "listTeamMembers",
    summary: "List active and invited members",
    access: "team.view",
    response: z.array(teamMemberSchema),
    handle: ({ context, member }) => listTeamMembers(context, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/members",
    operationId: "inviteMember",
    summary: "Invite a user",
    access: "team.manage",
    body: invitationInputSchema,
    response: z.object({ id: z.uuid() }),
    handle: ({ context, member, body }) => inviteMember(context, member, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/members/{membershipId}",
    operationId: "changeMemberAccess",
    summary: "Set a member's role and locations",
    access: "team.manage",
    body: memberAccessInputSchema,
    handle: ({ context, member, params, body }) =>
      changeMemberAccess(context, member, params.membershipId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/members/{membershipId}",
    operationId: "removeMember",
    summary: "Remove a member or cancel an invitation",
    access: "team.manage",
    handle: ({ context, member, params }) => removeMember(context, member, params.membershipId)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/membership",
    operationId: "leaveBusiness",
    summary: "End the caller's own membership",
    access: "member",
    handle: ({ context, member }) => leaveBusiness(context, member)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/ownership-transfer",
    operationId: "transferOwnership",
    summary: "Make a member an owner, and the caller a manager",
    access: "business.own",
    body: z.object({ membershipId: idSchema }),
    handle: ({ context, member, body }) => transferOwnership(context, member, body.membershipId)
  }),
  defineRoute({
    method: "get",
    path: "/me/invitations",
    operationId: "listInvitations",
    summary: "List the signed-in user's open invitations",
    access: "signedIn",
    response: z.array(invitationSchema),
    handle: ({ context, caller }) => listInvitations(context, caller.userId)
  }),
  defineRoute({
    method: "post",
    path: "/me/invitations/{invitationId}/answer",
    operationId: "answerInvitation",
    summary: "Accept or decline an invitation",
    access: "signedIn",
    body: z.object({ isAccepted: z.boolean() }),
    handle: ({ context, caller, params, body }) =>
      answerInvitation(context, caller.userId, params.invitationId, body.isAccepted)
  })
];
