import {
  DEFAULT_NUMBER_PREFIXES,
  getRolePermissions,
  type BuiltInRoleKind
} from "@tradehall/shared";
import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Business, Member } from "./business_schemas";

type MemberRow = Omit<Member, "business"> & Business;

const MEMBER_SELECT = `
  SELECT membership.id AS membership_id, membership.user_id, membership.status,
    membership.joined_at IS NOT NULL AS has_joined,
    membership.location_ids IS NULL AS has_all_locations,
    role.kind AS role_kind, role.name AS role_name, role.permissions,
    business.id, business.name, business.industry, business.currency, business.time_zone,
    business.plan, business.active_modules, business.is_tax_registered, business.prices_include_tax,
    business.default_tax_rate, business.allows_negative_stock, business.number_prefixes,
    business.logo_media_id, business.description, business.address, business.tax_number,
    business.receipt_footer, business.invoice_footer, business.locale,
    (SELECT coalesce(json_agg(
        json_build_object('id', id, 'name', name, 'address', address, 'isArchived', is_archived)
        ORDER BY created_at, id), '[]')
     FROM locations
     WHERE business_id = business.id
       AND (membership.location_ids IS NULL OR id = ANY(membership.location_ids))) AS locations
  FROM memberships membership
  JOIN businesses business ON business.id = membership.business_id
  JOIN roles role ON role.id = membership.role_id`;

function toMember(row: MemberRow): Member {
  const {
    membershipId,
    userId,
    status,
    hasJoined,
    hasAllLocations,
    locations,
    roleKind,
    roleName,
    permissions,
    ...business
  } = row;
  return {
    membershipId,
    userId,
    status,
    hasJoined,
    hasAllLocations,
    locations,
    roleKind,
    roleName,
    permissions: getRolePermissions(roleKind, permissions),
    business: {
      ...business,
      numberPrefixes: { ...DEFAULT_NUMBER_PREFIXES, ...business.numberPrefixes }
    }
  };
}

const SELECT_MEMBER = prepareStatement(
  `${MEMBER_SELECT} WHERE membership.business_id = $1 AND membership.user_id = $2`
);

export async function selectMember(
  database: Database,
  businessId: string,
  userId: string
): Promise<Member | null> {
  const row = await queryOptionalRow<MemberRow>(database, SELECT_MEMBER, [businessId, userId]);
  return row && toMember(row);
}

export async function selectActiveMembersOfUser(
  database: Database,
  userId: string
): Promise<Member[]> {
  const rows = await queryRows<MemberRow>(
    database,
    `${MEMBER_SELECT} WHERE membership.user_id = $1 AND membership.status = 'active'
     ORDER BY membership.joined_at, membership.id`,
    [userId]
  );
  return rows.map(toMember);
}

export async function selectActiveMembersOfBusiness(
  database: Database,
  businessId: string
): Promise<Member[]> {
  const rows = await queryRows<MemberRow>(
    database,
    `${MEMBER_SELECT} WHERE membership.business_id = $1 AND membership.status = 'active'`,
    [businessId]
  );
  return rows.map(toMember);
}

export interface NewMembership {
  businessId: string;
  userId: string;
  roleKind: BuiltInRoleKind;
  locationIds: string[] | null;
  joinedAt: Date;
}

export async function insertActiveMembership(
  transaction: Transaction,
  membership: NewMembership
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO memberships (business_id, user_id, role_id, location_ids, status, joined_at)
     SELECT $1, $2, id, $4, 'active', $5 FROM roles WHERE business_id = $1 AND kind = $3`,
    [
      membership.businessId,
      membership.userId,
      membership.roleKind,
      membership.locationIds,
      membership.joinedAt
    ]
  );
}
