import {
  getPermissionModule,
  hasPermission,
  isModuleActive,
  type OptionalModule,
  type Permission
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { createThumbnailUrl } from "../uploads/media_link_service";
import type { Member, MemberResponse } from "./business_schemas";
import {
  selectActiveMembersOfBusiness,
  selectActiveMembersOfUser,
  selectMember
} from "./member_repository";

/** Returns the membership in any status. */
export function findMember(
  database: Database,
  businessId: string,
  userId: string
): Promise<Member | null> {
  return selectMember(database, businessId, userId);
}

export function createNotAMemberError(businessId: string, userId: string): ApiError {
  return new ApiError(
    "NOT_A_MEMBER",
    `userId ${userId} is not an active member of businessId ${businessId}`
  );
}

export async function getActiveMember(
  database: Database,
  businessId: string,
  userId: string
): Promise<Member> {
  const member = await selectMember(database, businessId, userId);
  if (member?.status !== "active") throw createNotAMemberError(businessId, userId);
  return member;
}

export function listMembershipsOfUser(database: Database, userId: string): Promise<Member[]> {
  return selectActiveMembersOfUser(database, userId);
}

export function toMemberResponse(context: ServerContext, member: Member): MemberResponse {
  const logoUrl = createThumbnailUrl(context, member.business.logoMediaId);
  return { ...member, business: { ...member.business, logoUrl } };
}

export function hasLocationAccess(member: Member, locationId: string): boolean {
  return member.locations.some(location => location.id === locationId);
}

export function getLocationIds(member: Member): string[] {
  return member.locations.map(location => location.id);
}

/** Returns the ids of the users who hold `permission` at `locationId`, or anywhere if it is null. */
export async function listPermittedUserIds(
  database: Database,
  businessId: string,
  permission: Permission,
  locationId: string | null
): Promise<string[]> {
  const members = await selectActiveMembersOfBusiness(database, businessId);
  return members
    .filter(
      member =>
        member.permissions.includes(permission) &&
        (!locationId || hasLocationAccess(member, locationId))
    )
    .map(member => member.userId);
}

export function findPermissionError(member: Member, permission: Permission): ApiError | null {
  if (hasPermission(member, permission)) return null;
  const module = getPermissionModule(permission);
  return isModuleActive(member.business.activeModules, module)
    ? new ApiError("PERMISSION_DENIED", `userId ${member.userId} lacks permission ${permission}`)
    : new ApiError(
        "MODULE_INACTIVE",
        `module ${module} is inactive in businessId ${member.business.id}`
      );
}

export function findLocationError(member: Member, locationId: string): ApiError | null {
  if (hasLocationAccess(member, locationId)) return null;
  return new ApiError(
    "LOCATION_DENIED",
    `userId ${member.userId} has no access to locationId ${locationId}`
  );
}

export function assertPermission(member: Member, permission: Permission): void {
  const error = findPermissionError(member, permission);
  if (error) throw error;
}

/** The router checks a request's own location inputs; call this for a record loaded by id. */
export function assertLocationAccess(member: Member, locationId: string): void {
  const error = findLocationError(member, locationId);
  if (error) throw error;
}

/** For the routes that every member may call, which have no permission to carry this check. */
export function assertModuleActive({ business }: Member, module: OptionalModule): void {
  if (isModuleActive(business.activeModules, module)) return;
  throw new ApiError(
    "MODULE_INACTIVE",
    `module ${module} is inactive in businessId ${business.id}`
  );
}
