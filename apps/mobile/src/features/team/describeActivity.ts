import type { OptionalModule, RoleKind } from "@tradehall/shared";
import i18next from "i18next";
import { getRoleName } from "../business/roleName";
import type { Workspace } from "../business/workspace";
import type { ActivityEntry } from "./queries";

/** Returns what the entry's actor did, in the user's words. */
export function describeActivity(
  { kind, parameters, subjectUserName }: ActivityEntry,
  { formatMoney, formatNumber }: Workspace
): string {
  const { roleKind, roleName = null, module, count, delta } = parameters;
  const values = Object.entries(parameters).map(([name, value]) => [
    name,
    name.endsWith("Amount") ? formatMoney(value) : value
  ]);
  const replace = {
    ...Object.fromEntries(values),
    person: subjectUserName,
    role: roleKind && getRoleName({ roleKind: roleKind as RoleKind, roleName }),
    module:
      module &&
      i18next.t(`business.modules.names.${module as OptionalModule}`, { defaultValue: module }),
    delta: delta && `${Number(delta) > 0 ? "+" : ""}${formatNumber(delta)}`
  };
  // A newer server can send a kind that this release does not know.
  return i18next.t(`team.activity.kinds.${kind}`, {
    replace,
    count: Number(count ?? 1),
    defaultValue: i18next.t("team.activity.unknown")
  });
}
