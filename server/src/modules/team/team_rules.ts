import { canGrantAccess, type AccessGrant } from "@tradehall/shared";
import { ApiError } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import type { Role, TeamMemberRecord } from "./team_schemas";

export function assertCanGrant(actor: Member, grant: AccessGrant): void {
  if (canGrantAccess(actor, grant)) return;
  throw new ApiError(
    "GRANT_EXCEEDS_ACCESS",
    `userId ${actor.userId} lacks a permission or location of the requested access`
  );
}

export function assertCanManage(actor: Member, target: TeamMemberRecord): void {
  if (canGrantAccess(actor, { ...target.role, locationIds: target.locationIds })) return;
  throw new ApiError(
    "MEMBER_EXCEEDS_ACCESS",
    `membershipId ${target.id} has a permission or location that userId ${actor.userId} lacks`
  );
}

/** An invited owner, or one whose account is about to be deleted, cannot keep a business running. */
export function hasOtherOwner(team: TeamMemberRecord[], userId: string): boolean {
  return team.some(
    member =>
      member.userId !== userId &&
      member.role.kind === "owner" &&
      member.status === "active" &&
      !member.isDeletionPending
  );
}

export function assertNotLastOwner(team: TeamMemberRecord[], target: TeamMemberRecord): void {
  if (target.role.kind !== "owner" || target.status !== "active") return;
  if (hasOtherOwner(team, target.userId)) return;
  throw new ApiError("LAST_OWNER", `membershipId ${target.id} is the last owner`);
}

/** Returns the activity parameters that name `role`. */
export function toRoleParameters(role: Role): Record<string, string> {
  return role.name ? { roleKind: role.kind, roleName: role.name } : { roleKind: role.kind };
}
