import { isModuleActive, type BusinessModule, type OptionalModule } from "./modules";

export const PERMISSIONS = [
  "business.own",
  "business.manage",
  "business.viewActivity",
  "team.view",
  "team.manage",
  "products.view",
  "products.viewCost",
  "products.manage",
  "contacts.view",
  "contacts.create",
  "contacts.manage",
  "inventory.count",
  "inventory.adjust",
  "pos.sell",
  "pos.discount",
  "pos.refund",
  "pos.manage",
  "reports.view"
] as const satisfies readonly `${BusinessModule}.${string}`[];
export type Permission = (typeof PERMISSIONS)[number];

export const BUILT_IN_ROLE_KINDS = ["owner", "manager", "cashier", "staff"] as const;
export type BuiltInRoleKind = (typeof BUILT_IN_ROLE_KINDS)[number];
export type RoleKind = BuiltInRoleKind | "custom";

/** The largest discount, in percent of a line, that needs no `pos.discount` permission. */
export const UNRESTRICTED_DISCOUNT_PCT = "10";

const OWNER_ONLY_PERMISSIONS: readonly Permission[] = ["business.own"];

// Built-in roles are defined in code, so that a new permission needs no data migration.
const BUILT_IN_ROLE_PERMISSIONS: Record<BuiltInRoleKind, readonly Permission[]> = {
  owner: PERMISSIONS,
  manager: PERMISSIONS.filter(permission => !OWNER_ONLY_PERMISSIONS.includes(permission)),
  cashier: ["pos.sell", "products.view", "contacts.view", "contacts.create"],
  staff: ["products.view", "inventory.count"]
};

export function getRolePermissions(
  kind: RoleKind,
  customPermissions: readonly Permission[]
): Permission[] {
  return [...(kind === "custom" ? customPermissions : BUILT_IN_ROLE_PERMISSIONS[kind])];
}

export function getPermissionModule(permission: Permission): BusinessModule {
  return permission.split(".")[0] as BusinessModule;
}

export interface PermissionHolder {
  permissions: readonly Permission[];
  business: { activeModules: readonly OptionalModule[] };
}

/** Returns whether the role grants `permission` and its module is active. */
export function hasPermission(holder: PermissionHolder, permission: Permission): boolean {
  return (
    holder.permissions.includes(permission) &&
    isModuleActive(holder.business.activeModules, getPermissionModule(permission))
  );
}
