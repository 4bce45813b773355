import type { MemberAccessInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { listMembershipsOfUser } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { addAvatarUrl } from "../users/user_service";
import {
  lockBusinesses,
  logChange,
  notifyOfChange,
  runAdministration,
  type Administration
} from "./administration";
import {
  endMemberships,
  selectTeamMembers,
  updateMembershipAccess,
  updateMembershipRoleKind
} from "./membership_repository";
import { selectRoles } from "./role_repository";
import {
  assertCanGrant,
  assertCanManage,
  assertNotLastOwner,
  hasOtherOwner,
  toRoleParameters
} from "./team_rules";
import type { Role, TeamMember, TeamMemberRecord } from "./team_schemas";

export async function listTeamMembers(
  context: ServerContext,
  member: Member
): Promise<TeamMember[]> {
  const team = await selectTeamMembers(context.pool, member.business.id);
  return team.map(record => addAvatarUrl(context, record));
}

async function loadTarget(
  { transaction, businessId }: Administration,
  membershipId: string
): Promise<{ team: TeamMemberRecord[]; target: TeamMemberRecord }> {
  const team = await selectTeamMembers(transaction, businessId);
  const target = team.find(member => member.id === membershipId);
  return { team, target: requireRecord(target, `membershipId ${membershipId}`) };
}

/** Checks that the actor may grant `input`. An owner always gets every location. */
export async function resolveGrant(
  { transaction, actor, businessId }: Administration,
  input: MemberAccessInput
): Promise<MemberAccessInput & { role: Role }> {
  const roles = await selectRoles(transaction, businessId);
  const role = requireRecord(
    roles.find(role => role.id === input.roleId),
    `roleId ${input.roleId}`
  );
  const locationIds =
    role.kind === "owner" || !input.locationIds ? null : [...new Set(input.locationIds)];
  assertCanGrant(actor, { permissions: role.permissions, locationIds });
  return { role, roleId: role.id, locationIds };
}

export function changeMemberAccess(
  context: ServerContext,
  member: Member,
  membershipId: string,
  input: MemberAccessInput
): Promise<void> {
  return runAdministration(context, member, "team.manage", async administration => {
    const { team, target } = await loadTarget(administration, membershipId);
    assertCanManage(administration.actor, target);
    const grant = await resolveGrant(administration, input);
    if (grant.role.kind !== "owner") assertNotLastOwner(team, target);
    await updateMembershipAccess(administration.transaction, target.id, grant);
    await logChange(
      administration,
      "memberAccessChanged",
      target.userId,
      toRoleParameters(grant.role)
    );
    if (target.status === "active")
      await notifyOfChange(administration, [target.userId], "accessChanged", target.id);
  });
}

/** Removes a member or cancels an invitation. */
export function removeMember(
  context: ServerContext,
  member: Member,
  membershipId: string
): Promise<void> {
  return runAdministration(context, member, "team.manage", async administration => {
    const { team, target } = await loadTarget(administration, membershipId);
    assertCanManage(administration.actor, target);
    assertNotLastOwner(team, target);
    await endMemberships(administration.transaction, [target.id]);
    if (target.status === "invited")
      return logChange(administration, "invitationCancelled", target.userId);
    await logChange(administration, "memberRemoved", target.userId);
    await notifyOfChange(administration, [target.userId], "membershipEnded", target.id);
  });
}

export function leaveBusiness(context: ServerContext, member: Member): Promise<void> {
  return runAdministration(context, member, "member", async administration => {
    const { team, target } = await loadTarget(administration, member.membershipId);
    assertNotLastOwner(team, target);
    await endMemberships(administration.transaction, [target.id]);
    await logChange(administration, "memberLeft", target.userId);
  });
}

/** Makes `membershipId` an owner, and the actor a manager. */
export function transferOwnership(
  context: ServerContext,
  member: Member,
  membershipId: string
): Promise<void> {
  return runAdministration(context, member, "business.own", async administration => {
    const { transaction, actor } = administration;
    const { target } = await loadTarget(administration, membershipId);
    if (target.status !== "active" || target.isDeletionPending || target.userId === actor.userId) {
      throw new ApiError(
        "NEW_OWNER_INELIGIBLE",
        `membershipId ${membershipId} is the caller's, is not active, or belongs to an account pending deletion`
      );
    }
    await updateMembershipRoleKind(transaction, target.id, "owner");
    await updateMembershipRoleKind(transaction, actor.membershipId, "manager");
    await logChange(administration, "ownershipTransferred", target.userId);
    await notifyOfChange(administration, [target.userId], "ownershipReceived", target.id);
  });
}

/** Locks the user's businesses, so that the answer holds until `transaction` ends. */
export async function listSoleOwnedBusinesses(
  transaction: Transaction,
  userId: string
): Promise<Business[]> {
  const businessIds = (await listMembershipsOfUser(transaction, userId)).map(
    member => member.business.id
  );
  await lockBusinesses(transaction, businessIds);
  const businesses: Business[] = [];
  for (const { roleKind, business } of await listMembershipsOfUser(transaction, userId)) {
    if (roleKind !== "owner") continue;
    if (!hasOtherOwner(await selectTeamMembers(transaction, business.id), userId))
      businesses.push(business);
  }
  return businesses;
}
