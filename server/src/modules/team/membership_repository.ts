import type { BuiltInRoleKind, InvitationInput, MemberAccessInput } from "@tradehall/shared";
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import { resolveRole, ROLE_JSON } from "./role_repository";
import type { InvitationRecord, TeamMemberRecord } from "./team_schemas";

/** Returns the active and invited members. The plan's limit bounds their number. */
export async function selectTeamMembers(
  database: Database,
  businessId: string
): Promise<TeamMemberRecord[]> {
  const rows = await queryRows<TeamMemberRecord>(
    database,
    `SELECT membership.id, membership.user_id, membership.status, membership.location_ids,
       users.name, users.headline, users.avatar_media_id,
       users.deletion_requested_at IS NOT NULL AS is_deletion_pending, ${ROLE_JSON} AS role
     FROM memberships membership
     JOIN users ON users.id = membership.user_id
     JOIN roles role ON role.id = membership.role_id
     WHERE membership.business_id = $1 AND membership.status <> 'removed'
     ORDER BY role.kind <> 'owner', lower(users.name), membership.id`,
    [businessId]
  );
  return rows.map(row => ({ ...row, role: resolveRole(row.role) }));
}

export async function selectInvitations(
  database: Database,
  userId: string
): Promise<InvitationRecord[]> {
  const rows = await queryRows<InvitationRecord>(
    database,
    `SELECT membership.id, membership.business_id, membership.inviter_user_id,
       business.name AS business_name, business.logo_media_id, inviter.name AS inviter_name,
       business.active_modules, ${ROLE_JSON} AS role,
       (SELECT array_agg(name ORDER BY created_at) FROM locations
        WHERE id = ANY(membership.location_ids)) AS location_names
     FROM memberships membership
     JOIN businesses business ON business.id = membership.business_id
     JOIN users inviter ON inviter.id = membership.inviter_user_id
     JOIN roles role ON role.id = membership.role_id
     WHERE membership.user_id = $1 AND membership.status = 'invited'
     ORDER BY business.name, membership.id`,
    [userId]
  );
  return rows.map(row => ({ ...row, role: resolveRole(row.role) }));
}

/** Reuses the membership of a user who was removed earlier. Returns the membership's id. */
export async function upsertInvitation(
  transaction: Transaction,
  businessId: string,
  inviterUserId: string,
  invitation: InvitationInput
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO memberships (business_id, user_id, role_id, location_ids, inviter_user_id, status)
     VALUES ($1, $2, $3, $4, $5, 'invited')
     ON CONFLICT (business_id, user_id) DO UPDATE
       SET role_id = $3, location_ids = $4, inviter_user_id = $5, status = 'invited'
     RETURNING id`,
    [businessId, invitation.userId, invitation.roleId, invitation.locationIds, inviterUserId]
  );
  return id;
}

export async function activateMembership(
  transaction: Transaction,
  membershipId: string,
  joinedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE memberships SET status = 'active', joined_at = $2 WHERE id = $1",
    [membershipId, joinedAt]
  );
}

export async function endMemberships(
  transaction: Transaction,
  membershipIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE memberships SET status = 'removed' WHERE id = ANY($1)",
    [membershipIds]
  );
}

export async function updateMembershipAccess(
  transaction: Transaction,
  membershipId: string,
  access: MemberAccessInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE memberships SET role_id = $2, location_ids = $3 WHERE id = $1",
    [membershipId, access.roleId, access.locationIds]
  );
}

/** Assigns a built-in role at every location. */
export async function updateMembershipRoleKind(
  transaction: Transaction,
  membershipId: string,
  roleKind: BuiltInRoleKind
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE memberships SET role_id = role.id, location_ids = NULL
     FROM roles role
     WHERE memberships.id = $1 AND role.business_id = memberships.business_id AND role.kind = $2`,
    [membershipId, roleKind]
  );
}
