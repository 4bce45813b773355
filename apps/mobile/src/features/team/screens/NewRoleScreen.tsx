import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RoleForm } from "../components/RoleForm";
import { useCreateRole } from "../queries";

export function NewRoleScreen(): ReactElement {
  const { t } = useTranslation();
  const createRole = useCreateRole();
  return (
    <RoleForm
      title={t("team.roles.create")}
      role={{ name: "", permissions: [] }}
      onSave={createRole.mutateAsync}
    />
  );
}
