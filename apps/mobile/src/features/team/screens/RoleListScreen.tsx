import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  type IconName
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { describeRole, getRoleLabel } from "../accessLabels";
import { useRolesQuery, type Role } from "../queries";

const ROLE_ICONS: Record<Role["kind"], { icon: IconName; tone: Tone }> = {
  owner: { icon: "crown-outline", tone: "amber" },
  manager: { icon: "account-tie-outline", tone: "blue" },
  cashier: { icon: "cash-register", tone: "green" },
  staff: { icon: "account-outline", tone: "orange" },
  custom: { icon: "shield-account-outline", tone: "violet" }
};

export function RoleListScreen({ navigation }: ScreenProps<"RoleList">): ReactElement {
  const { t } = useTranslation();
  const { business, hasPermission } = useWorkspace();
  const query = useRolesQuery();
  return (
    <Screen title={t("team.roles.title")} subtitle={business.name} isGrouped>
      <QueryContent query={query}>
        {roles => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <RowGroup>
                {roles.map(role => (
                  <SettingsRow
                    key={role.id}
                    {...ROLE_ICONS[role.kind]}
                    title={getRoleLabel(role)}
                    subtitle={describeRole(role)}
                    onPress={() => navigation.navigate("RoleDetail", { roleId: role.id })}
                  />
                ))}
              </RowGroup>
            </ScrollContent>
            {hasPermission("team.manage") && (
              <ScreenFooter>
                <Button
                  label={t("team.roles.create")}
                  icon="plus"
                  requiresConnection
                  onPress={() => navigation.navigate("NewRole")}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
