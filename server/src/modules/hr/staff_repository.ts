import { queryOptionalRow, queryRows, type Database } from "../../db/query";
import type { StaffMember } from "./hr_schemas";

const STAFF_SELECT = `
  SELECT membership.id AS membership_id, user_id, status, location_ids, name, avatar_media_id
  FROM memberships membership JOIN users ON users.id = membership.user_id
  WHERE business_id = $1`;

/** Returns the memberships in every status, by name. */
export function selectStaff(database: Database, businessId: string): Promise<StaffMember[]> {
  return queryRows(database, `${STAFF_SELECT} ORDER BY lower(name), membership.id`, [businessId]);
}

export function selectStaffMember(
  database: Database,
  businessId: string,
  membershipId: string
): Promise<StaffMember | null> {
  return queryOptionalRow(database, `${STAFF_SELECT} AND membership.id = $2`, [
    businessId,
    membershipId
  ]);
}
