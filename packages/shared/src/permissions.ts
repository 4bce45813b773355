import { isModuleActive, type BusinessModule, type OptionalModule } from "./modules";

export const PERMISSIONS = [
  "business.own",
  "business.manage",
  "business.viewActivity",
  "business.post",
  "business.chat",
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
  "sales.view",
  "sales.manage",
  "purchases.view",
  "purchases.manage",
  "expenses.manage",
  "expenses.manageAccounts",
  "reports.view",
  "hr.manage",
  "payroll.manage",
  "recruitment.manage",
  "marketplace.sell",
  "crm.manage",
  "campaigns.manage",
  "projects.manage",
  "calendar.manage",
  "forms.manage",
  "website.manage",
  "integrations.manage",
  "openOrders.serve",
  "openOrders.prepare",
  "openOrders.manage",
  "bookings.manage",
  "billsOfMaterials.manage",
  "deliveryRuns.manage",
  "progressBilling.manage",
  "attendanceRegisters.manage",
  "attendanceRegisters.viewNotes"
] as const satisfies readonly `${BusinessModule}.${string}`[];
export type Permission = (typeof PERMISSIONS)[number];

export const BUILT_IN_ROLE_KINDS = ["owner", "manager", "cashier", "staff"] as const;
export type BuiltInRoleKind = (typeof BUILT_IN_ROLE_KINDS)[number];
export type RoleKind = BuiltInRoleKind | "custom";

/** The largest discount, in percent of a line, that needs no `pos.discount` permission. */
export const UNRESTRICTED_DISCOUNT_PCT = "10";

const OWNER_ONLY_PERMISSIONS: readonly Permission[] = ["business.own"];

/** The most that a custom role can hold. */
export const CUSTOM_ROLE_PERMISSIONS = PERMISSIONS.filter(
  permission => !OWNER_ONLY_PERMISSIONS.includes(permission)
);

/** The permission without which each key's screens cannot be reached. */
const PERMISSION_PREREQUISITES: Partial<Record<Permission, Permission>> = {
  "team.manage": "team.view",
  "products.viewCost": "products.view",
  "products.manage": "products.view",
  "contacts.create": "contacts.view",
  "contacts.manage": "contacts.view",
  "inventory.count": "products.view",
  "inventory.adjust": "products.view",
  "pos.discount": "pos.sell",
  "pos.refund": "pos.sell",
  "pos.manage": "pos.sell",
  "crm.manage": "contacts.view",
  "campaigns.manage": "contacts.view",
  "marketplace.sell": "products.view",
  "website.manage": "products.view",
  "sales.manage": "sales.view",
  "purchases.manage": "purchases.view",
  "openOrders.serve": "products.view",
  "openOrders.manage": "products.view",
  "bookings.manage": "contacts.view",
  "billsOfMaterials.manage": "products.view",
  "progressBilling.manage": "projects.manage",
  "deliveryRuns.manage": "contacts.view",
  "attendanceRegisters.manage": "contacts.view"
};

/** Returns `permissions` with their prerequisites, without duplicates, in declaration order. */
export function addPrerequisites(permissions: readonly Permission[]): Permission[] {
  return PERMISSIONS.filter(candidate =>
    permissions.some(
      permission => permission === candidate || PERMISSION_PREREQUISITES[permission] === candidate
    )
  );
}

/** Granting a permission adds its prerequisite, and withdrawing one removes those that need it. */
export function togglePermission(
  permissions: readonly Permission[],
  permission: Permission,
  isGranted: boolean
): Permission[] {
  return isGranted
    ? addPrerequisites([...permissions, permission])
    : permissions.filter(
        other => other !== permission && PERMISSION_PREREQUISITES[other] !== permission
      );
}

// Built-in roles are defined in code, so that a new permission needs no data migration.
const BUILT_IN_ROLE_PERMISSIONS: Record<BuiltInRoleKind, readonly Permission[]> = {
  owner: PERMISSIONS,
  manager: CUSTOM_ROLE_PERMISSIONS.filter(
    permission => permission !== "payroll.manage" && permission !== "integrations.manage"
  ),
  cashier: ["pos.sell", "products.view", "contacts.view", "contacts.create", "openOrders.serve"],
  staff: ["products.view", "inventory.count", "openOrders.prepare"]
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

export interface AccessGrant {
  permissions: readonly Permission[];
  /** Null means every location. */
  locationIds: readonly string[] | null;
}

interface Grantor {
  permissions: readonly Permission[];
  hasAllLocations: boolean;
  locations: readonly { id: string }[];
}

/** Returns whether `grantor` holds every permission and location of `grant`. */
export function canGrantAccess(grantor: Grantor, grant: AccessGrant): boolean {
  const hasLocations = grant.locationIds
    ? grant.locationIds.every(id => grantor.locations.some(location => location.id === id))
    : grantor.hasAllLocations;
  return (
    hasLocations && grant.permissions.every(permission => grantor.permissions.includes(permission))
  );
}
