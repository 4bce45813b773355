import { BUILT_IN_ROLE_KINDS, getRolePermissions, type RoleInput } from "@tradehall/shared";
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Role } from "./team_schemas";

/** Selects the row aliased `role` as a Role, to pass to `resolveRole`. */
export const ROLE_JSON = `json_build_object(
  'id', role.id, 'kind', role.kind, 'name', role.name, 'permissions', role.permissions)`;

/** Fills in a built-in role's permissions, which are defined in code. */
export function resolveRole(role: Role): Role {
  return { ...role, permissions: getRolePermissions(role.kind, role.permissions) };
}

export async function selectRoles(database: Database, businessId: string): Promise<Role[]> {
  const roles = await queryRows<Role>(
    database,
    `SELECT id, kind, name, permissions FROM roles WHERE business_id = $1
     ORDER BY array_position($2::text[], kind), lower(name)`,
    [businessId, BUILT_IN_ROLE_KINDS]
  );
  return roles.map(resolveRole);
}

export function insertCustomRole(
  transaction: Transaction,
  businessId: string,
  role: RoleInput
): Promise<Role> {
  return queryRow(
    transaction,
    `INSERT INTO roles (business_id, kind, name, permissions) VALUES ($1, 'custom', $2, $3)
     RETURNING id, kind, name, permissions`,
    [businessId, role.name, role.permissions]
  );
}

export function updateCustomRole(
  transaction: Transaction,
  roleId: string,
  role: RoleInput
): Promise<Role> {
  return queryRow(
    transaction,
    "UPDATE roles SET name = $2, permissions = $3 WHERE id = $1 RETURNING id, kind, name, permissions",
    [roleId, role.name, role.permissions]
  );
}

/** Removed memberships that still refer to the role move to Staff. */
export async function deleteCustomRole(
  transaction: Transaction,
  businessId: string,
  roleId: string
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE memberships SET role_id = (SELECT id FROM roles WHERE business_id = $1 AND kind = 'staff')
     WHERE business_id = $1 AND role_id = $2 AND status = 'removed'`,
    [businessId, roleId]
  );
  await executeStatement(transaction, "DELETE FROM roles WHERE id = $1", [roleId]);
}
