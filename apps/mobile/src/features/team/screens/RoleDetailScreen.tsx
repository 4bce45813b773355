import { canGrantAccess } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen, ScrollContent, Text } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { getRoleLabel } from "../accessLabels";
import { ListItemScreen } from "../components/ListItemScreen";
import { PermissionList } from "../components/PermissionList";
import { RoleForm } from "../components/RoleForm";
import { useChangeRole, useDeleteRole, useRolesQuery, type Role } from "../queries";

function RoleEditor({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const runConfirmedAction = useConfirmedAction();
  const changeRole = useChangeRole(role.id);
  const deleteRole = useDeleteRole(role.id);
  const name = getRoleLabel(role);

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t("team.roles.deleteTitle", { name }),
      message: t("team.roles.deleteMessage"),
      confirmLabel: t("team.roles.deleteConfirm"),
      run: () => deleteRole.mutateAsync().then(goBack)
    });
  }

  return (
    <RoleForm
      title={t("team.roles.edit")}
      role={{ name, permissions: role.permissions }}
      onSave={changeRole.mutateAsync}
    >
      <Button
        label={t("team.roles.delete")}
        variant="danger"
        isLoading={deleteRole.isPending}
        requiresConnection
        onPress={confirmDeletion}
      />
    </RoleForm>
  );
}

export function RoleDetailScreen({ route }: ScreenProps<"RoleDetail">): ReactElement {
  const { t } = useTranslation();
  const { member, hasPermission } = useWorkspace();

  function isEditable({ kind, permissions }: Role): boolean {
    return (
      kind === "custom" &&
      hasPermission("team.manage") &&
      canGrantAccess(member, { permissions, locationIds: [] })
    );
  }

  return (
    <ListItemScreen title={t("team.role")} query={useRolesQuery()} id={route.params.roleId}>
      {role =>
        isEditable(role) ? (
          <RoleEditor role={role} />
        ) : (
          <Screen title={getRoleLabel(role)} isGrouped>
            <ScrollContent>
              <PermissionList permissions={role.permissions} business={member.business} />
              {role.kind !== "custom" && (
                <Text variant="secondary" align="center">
                  {t("team.roles.builtIn")}
                </Text>
              )}
            </ScrollContent>
          </Screen>
        )
      }
    </ListItemScreen>
  );
}
