import { canGrantAccess, hasPermission, type AccessGrant } from "@tradehall/shared";
import type { Database } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { findMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { selectIsUserActive } from "./api_key_repository";

/** A connector must not show its member, or anyone else, more than that member may see. */
export function assertWithinAccess(member: Member, grant: AccessGrant): void {
  if (canGrantAccess(member, grant)) return;
  throw new ApiError(
    "INTEGRATION_EXCEEDS_ACCESS",
    `userId ${member.userId} lacks a location or one of ${grant.permissions.join(", ")}`
  );
}

/** Returns the member behind a key or a feed, for as long as they may manage integrations. */
export async function findConnectorMember(
  database: Database,
  { businessId, userId }: { businessId: string; userId: string }
): Promise<Member | null> {
  const member = await findMember(database, businessId, userId);
  const isPermitted = member?.status === "active" && hasPermission(member, "integrations.manage");
  return isPermitted && (await selectIsUserActive(database, userId)) ? member : null;
}
