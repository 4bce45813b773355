import type { Permission } from "@tradehall/shared";
import i18next from "i18next";
import type { Member } from "../business/queries";
import { getRoleName } from "../business/roleName";
import type { Role, TeamMember } from "./queries";

export function getRoleLabel({ kind, name }: Role): string {
  return getRoleName({ roleKind: kind, roleName: name });
}

export function describePermission(permission: Permission): string {
  return i18next.t(`team.permissions.${permission}`);
}

export function describeRole(role: Role): string {
  return role.kind === "custom"
    ? role.permissions.map(describePermission).join(" · ")
    : i18next.t(`team.roleSummaries.${role.kind}`);
}

/** Names the locations that `viewer` can see, and counts the others. */
export function describeLocations({ locationIds }: TeamMember, viewer: Member): string {
  if (!locationIds) return i18next.t("team.allLocations");
  const names = viewer.locations
    .filter(({ id }) => locationIds.includes(id))
    .map(({ name }) => name);
  const count = locationIds.length - names.length;
  return (count > 0 ? [...names, i18next.t("team.otherLocations", { count })] : names).join(", ");
}
