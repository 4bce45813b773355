import { canGrantAccess, memberAccessInputSchema, type MemberAccessInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Icon, OptionRow, RowGroup, Section } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { getOpenLocations, useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { describeRole, getRoleLabel } from "../accessLabels";
import { useRolesQuery, type Role } from "../queries";
import { CheckboxRow } from "./CheckboxRow";
import { IdentityCard } from "./IdentityCard";

type LocationIds = MemberAccessInput["locationIds"];

interface MemberAccessFormProps {
  title: string;
  submitLabel: string;
  person: Omit<Schemas["UserSummary"], "id">;
  access: Partial<MemberAccessInput>;
  onSave(access: MemberAccessInput): Promise<unknown>;
}

function LocationChoices({
  value,
  onChange
}: {
  value: LocationIds;
  onChange(value: LocationIds): void;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  return (
    <RowGroup>
      {member.hasAllLocations && (
        <CheckboxRow
          title={t("team.allLocations")}
          subtitle={t("team.allLocationsHint")}
          isChecked={value === null}
          onChange={isChecked => onChange(isChecked ? null : [])}
        />
      )}
      {value &&
        getOpenLocations(member).map(({ id, name }) => (
          <CheckboxRow
            key={id}
            title={name}
            isChecked={value.includes(id)}
            onChange={isChecked =>
              onChange(isChecked ? [...value, id] : value.filter(otherId => otherId !== id))
            }
          />
        ))}
    </RowGroup>
  );
}

/** The role and location choices of the surrounding `FormProvider`'s form. */
export function MemberAccessFields({ roles }: { roles: Role[] }): ReactElement {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const role = useController<MemberAccessInput, "roleId">({ name: "roleId" });
  const locations = useController<MemberAccessInput, "locationIds">({ name: "locationIds" });
  const grantableRoles = roles.filter(({ permissions }) =>
    canGrantAccess(member, { permissions, locationIds: [] })
  );
  const isOwnerSelected = roles.some(({ id, kind }) => id === role.field.value && kind === "owner");

  function selectRole({ id, kind }: Role): void {
    role.field.onChange(id);
    if (kind === "owner") locations.field.onChange(null);
  }

  return (
    <>
      <Section title={t("team.role")}>
        {role.fieldState.error && <Banner message={t("team.chooseRole")} />}
        <RowGroup>
          {grantableRoles.map(option => (
            <OptionRow
              key={option.id}
              title={getRoleLabel(option)}
              subtitle={describeRole(option)}
              isSelected={option.id === role.field.value}
              trailing={
                option.id === role.field.value ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" color="textSecondary" />
                )
              }
              onPress={() => selectRole(option)}
            />
          ))}
        </RowGroup>
      </Section>
      {isOwnerSelected ? (
        <Banner tone="amber" icon="crown-outline" message={t("team.ownerWarning")} />
      ) : (
        <Section title={t("team.worksAt")}>
          <LocationChoices value={locations.field.value} onChange={locations.field.onChange} />
          {locations.fieldState.error && <Banner message={t("team.chooseLocation")} />}
        </Section>
      )}
    </>
  );
}

function LoadedForm({
  roles,
  person,
  access,
  onSave,
  ...screenProps
}: MemberAccessFormProps & { roles: Role[] }): ReactElement {
  const form = useSchemaForm(memberAccessInputSchema, access);
  return (
    <FormScreen {...screenProps} form={form} onSubmit={onSave}>
      <IdentityCard name={person.name} headline={person.headline} avatarUrl={person.avatarUrl} />
      <FormProvider {...form}>
        <MemberAccessFields roles={roles} />
      </FormProvider>
    </FormScreen>
  );
}

/** Offers only the roles and locations that the signed-in member may grant. */
export function MemberAccessForm(props: MemberAccessFormProps): ReactElement {
  return (
    <QueryScreen title={props.title} query={useRolesQuery()}>
      {roles => <LoadedForm {...props} roles={roles} />}
    </QueryScreen>
  );
}
