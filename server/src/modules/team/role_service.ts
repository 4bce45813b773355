import { addPrerequisites, MAX_CUSTOM_ROLE_COUNT, type RoleInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { isConstraintViolation } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import type { Member } from "../businesses/business_schemas";
import {
  logChange,
  notifyOfChange,
  runAdministration,
  type Administration
} from "./administration";
import { selectTeamMembers } from "./membership_repository";
import {
  deleteCustomRole,
  insertCustomRole,
  selectRoles,
  updateCustomRole
} from "./role_repository";
import { assertCanGrant, assertCanManage, toRoleParameters } from "./team_rules";
import type { Role, TeamMemberRecord } from "./team_schemas";

export function listRoles(context: ServerContext, member: Member): Promise<Role[]> {
  return selectRoles(context.pool, member.business.id);
}

/** Adds the prerequisites of `input.permissions`, and checks that the actor holds them all. */
function resolveRoleInput(actor: Member, input: RoleInput): RoleInput {
  const permissions = addPrerequisites(input.permissions);
  assertCanGrant(actor, { permissions, locationIds: [] });
  return { name: input.name, permissions };
}

function rethrowNameConflict(error: unknown): never {
  if (!isConstraintViolation(error, "roles_name_key")) throw error;
  throw new ApiError("ROLE_NAME_TAKEN", "name belongs to another role of this business", {
    field: "name"
  });
}

async function loadEditableRole(
  { transaction, actor, businessId }: Administration,
  roleId: string
): Promise<{ role: Role; holders: TeamMemberRecord[] }> {
  const roles = await selectRoles(transaction, businessId);
  const role = requireRecord(
    roles.find(role => role.id === roleId && role.kind === "custom"),
    `custom roleId ${roleId}`
  );
  assertCanGrant(actor, { permissions: role.permissions, locationIds: [] });
  const team = await selectTeamMembers(transaction, businessId);
  return { role, holders: team.filter(member => member.role.id === roleId) };
}

export function createRole(
  context: ServerContext,
  member: Member,
  input: RoleInput
): Promise<Role> {
  return runAdministration(context, member, "team.manage", async administration => {
    const { transaction, actor, businessId } = administration;
    const roles = await selectRoles(transaction, businessId);
    if (roles.filter(role => role.kind === "custom").length >= MAX_CUSTOM_ROLE_COUNT) {
      throw new ApiError("ROLE_LIMIT_REACHED", `limit is ${MAX_CUSTOM_ROLE_COUNT} custom roles`, {
        parameters: { limit: String(MAX_CUSTOM_ROLE_COUNT) }
      });
    }
    const role = await insertCustomRole(
      transaction,
      businessId,
      resolveRoleInput(actor, input)
    ).catch(rethrowNameConflict);
    await logChange(administration, "roleCreated", role.id, toRoleParameters(role));
    return role;
  });
}

export function changeRole(
  context: ServerContext,
  member: Member,
  roleId: string,
  input: RoleInput
): Promise<Role> {
  return runAdministration(context, member, "team.manage", async administration => {
    const { transaction, actor } = administration;
    const { holders } = await loadEditableRole(administration, roleId);
    // Editing a role changes its holders' access, also at locations that the actor lacks.
    for (const holder of holders) assertCanManage(actor, holder);
    const role = await updateCustomRole(transaction, roleId, resolveRoleInput(actor, input)).catch(
      rethrowNameConflict
    );
    await logChange(administration, "roleChanged", roleId, toRoleParameters(role));
    const userIds = holders
      .filter(holder => holder.status === "active")
      .map(holder => holder.userId);
    await notifyOfChange(administration, userIds, "accessChanged", roleId);
    return role;
  });
}

export function deleteRole(context: ServerContext, member: Member, roleId: string): Promise<void> {
  return runAdministration(context, member, "team.manage", async administration => {
    const { role, holders } = await loadEditableRole(administration, roleId);
    if (holders.length > 0)
      throw new ApiError("ROLE_IN_USE", `roleId ${roleId} has ${holders.length} holders`);
    await deleteCustomRole(administration.transaction, administration.businessId, roleId);
    await logChange(administration, "roleDeleted", roleId, toRoleParameters(role));
  });
}
