import type { InvitationInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { findMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { getListedUser } from "../users/user_service";
import {
  lockBusinesses,
  logChange,
  notifyOfChange,
  runAdministration,
  type Administration
} from "./administration";
import { resolveGrant } from "./member_service";
import {
  activateMembership,
  endMemberships,
  selectInvitations,
  upsertInvitation
} from "./membership_repository";
import { assertPlanHasRoom } from "./plan_service";
import { toRoleParameters } from "./team_rules";
import type { Invitation, InvitationRecord } from "./team_schemas";

/** Returns the membership's id. The caller checks for the permission `team.manage`. */
export async function createInvitation(
  administration: Administration,
  input: InvitationInput
): Promise<string> {
  const { transaction, actor, businessId } = administration;
  await getListedUser(transaction, actor.userId, input.userId);
  const grant = await resolveGrant(administration, input);
  const existingMember = await findMember(transaction, businessId, input.userId);
  if (existingMember && existingMember.status !== "removed") {
    throw new ApiError(
      "ALREADY_A_MEMBER",
      `userId ${input.userId} is already ${existingMember.status} in businessId ${businessId}`
    );
  }
  await assertPlanHasRoom(administration, "members");
  const id = await upsertInvitation(transaction, businessId, actor.userId, {
    ...grant,
    userId: input.userId
  });
  await logChange(administration, "memberInvited", input.userId, toRoleParameters(grant.role));
  await notifyOfChange(administration, [input.userId], "invitationReceived", id);
  return id;
}

export function inviteMember(
  context: ServerContext,
  member: Member,
  input: InvitationInput
): Promise<{ id: string }> {
  return runAdministration(context, member, "team.manage", async administration => ({
    id: await createInvitation(administration, input)
  }));
}

export async function listInvitations(
  context: ServerContext,
  userId: string
): Promise<Invitation[]> {
  const invitations = await selectInvitations(context.pool, userId);
  return invitations.map(record => ({
    ...record,
    logoUrl: createThumbnailUrl(context, record.logoMediaId)
  }));
}

async function getInvitation(
  database: Database,
  userId: string,
  invitationId: string
): Promise<InvitationRecord> {
  const invitations = await selectInvitations(database, userId);
  return requireRecord(
    invitations.find(invitation => invitation.id === invitationId),
    `open invitationId ${invitationId}`
  );
}

export function answerInvitation(
  context: ServerContext,
  userId: string,
  invitationId: string,
  isAccepted: boolean
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const { businessId } = await getInvitation(transaction, userId, invitationId);
    await lockBusinesses(transaction, [businessId]);
    // The invitation may have been cancelled while this transaction waited for the lock.
    const { inviterUserId, role } = await getInvitation(transaction, userId, invitationId);
    const actor = requireRecord(
      await findMember(transaction, businessId, userId),
      `membershipId ${invitationId}`
    );
    const administration = { transaction, actor, businessId, now: context.clock.getNow() };
    if (isAccepted) {
      await activateMembership(transaction, invitationId, administration.now);
      await logChange(administration, "memberJoined", userId, toRoleParameters(role));
    } else {
      await endMemberships(transaction, [invitationId]);
    }
    const inviter = await findMember(transaction, businessId, inviterUserId);
    if (inviter?.status !== "active") return;
    await notifyOfChange(
      administration,
      [inviterUserId],
      isAccepted ? "invitationAccepted" : "invitationDeclined",
      invitationId
    );
  });
}
