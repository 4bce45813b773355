import {
  CORE_MODULES,
  CUSTOM_ROLE_PERMISSIONS,
  getPermissionModule,
  isModuleActive,
  OPTIONAL_MODULES,
  roleInputSchema,
  togglePermission,
  type Permission,
  type RoleInput
} from "@tradehall/shared";
import type { ReactElement, ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Banner, Card, RowGroup, Section } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { describePermission } from "../accessLabels";
import { CheckboxRow } from "./CheckboxRow";

type ModuleOf<Name> = Name extends `${infer Module}.${string}` ? Module : never;

// Most roles need the register first, so it leads and administration comes last.
const PERMISSION_MODULES = [
  ...new Set(["pos", "products", "contacts", ...OPTIONAL_MODULES, ...CORE_MODULES])
].filter(module =>
  CUSTOM_ROLE_PERMISSIONS.some(permission => getPermissionModule(permission) === module)
) as ModuleOf<Permission>[];

interface RoleFormProps {
  title: string;
  role: RoleInput;
  onSave(role: RoleInput): Promise<unknown>;
  children?: ReactNode;
}

export function RoleForm({ title, role, onSave, children }: RoleFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { member, business } = useWorkspace();
  const form = useSchemaForm(roleInputSchema, role);
  const { field, fieldState } = useController({ control: form.control, name: "permissions" });

  const activeModules = PERMISSION_MODULES.filter(module =>
    isModuleActive(business.activeModules, module)
  );
  const inactiveModules = PERMISSION_MODULES.filter(module => !activeModules.includes(module));

  function describeRestriction(permission: Permission): string | undefined {
    if (!member.permissions.includes(permission)) return t("team.roles.notHeld");
    return isModuleActive(business.activeModules, getPermissionModule(permission))
      ? undefined
      : t("team.roles.moduleInactive");
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => onSave(values).then(goBack)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t("team.roles.name")}
          placeholder={t("team.roles.namePlaceholder")}
        />
      </Card>
      {fieldState.error && <Banner message={t("team.roles.choosePermission")} />}
      {[...activeModules, ...inactiveModules].map(module => (
        <Section key={module} title={t(`business.modules.names.${module}`)}>
          <RowGroup>
            {CUSTOM_ROLE_PERMISSIONS.filter(
              permission => getPermissionModule(permission) === module
            ).map(permission => (
              <CheckboxRow
                key={permission}
                title={describePermission(permission)}
                subtitle={describeRestriction(permission)}
                isChecked={field.value.includes(permission)}
                isDisabled={!member.permissions.includes(permission)}
                onChange={isChecked =>
                  field.onChange(togglePermission(field.value, permission, isChecked))
                }
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {children}
    </FormScreen>
  );
}
