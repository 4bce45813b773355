import i18next from "i18next";
import type { Member } from "./queries";

export function getRoleName({ roleKind, roleName }: Pick<Member, "roleKind" | "roleName">): string {
  return roleName ?? i18next.t(`business.roles.${roleKind}`);
}
