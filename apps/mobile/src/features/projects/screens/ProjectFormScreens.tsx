import { projectInputSchema, type ProjectInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import {
  Banner,
  Button,
  Card,
  QueryContent,
  RowGroup,
  Section,
  Text
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { FormContactField } from "../../documents/components/FormContactField";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { CheckboxRow } from "../../team/components/CheckboxRow";
import { useProjectQuery, useProjectPeopleQuery, useSaveProject, type Project } from "../queries";

function MembersField({ control }: { control: Control<ProjectInput> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "membershipIds" });

  function toggleMember(membershipId: string, isChecked: boolean): void {
    const otherIds = field.value.filter(id => id !== membershipId);
    field.onChange(isChecked ? [...otherIds, membershipId] : otherIds);
  }

  return (
    <Section title={t("projects.fields.members")}>
      {fieldState.error?.message && <Banner message={fieldState.error.message} />}
      <QueryContent query={useProjectPeopleQuery()}>
        {people => (
          <RowGroup>
            {people.map(({ membershipId, name }) => (
              <CheckboxRow
                key={membershipId}
                title={name}
                isChecked={field.value.includes(membershipId)}
                onChange={isChecked => toggleMember(membershipId, isChecked)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

interface ProjectFormProps {
  projectId: string;
  project?: Project;
  onSaved(): void;
}

function ProjectForm({ projectId, project, onSaved }: ProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const { business, member, hasPermission } = useWorkspace();
  const saveProject = useSaveProject(projectId);
  const [contactName, setContactName] = useState(project?.contactName ?? undefined);
  const form = useSchemaForm(projectInputSchema, {
    name: project?.name ?? "",
    description: project?.description ?? "",
    contactId: project?.contactId ?? null,
    budget: project?.finances?.budget ?? null,
    billingRate: project?.finances?.billingRate ?? null,
    costRate: project?.finances?.costRate ?? null,
    membershipIds: project?.people.map(person => person.membershipId) ?? [member.membershipId]
  });
  const { control } = form;

  function clearContact(): void {
    setContactName(undefined);
    form.setValue("contactId", null, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(project ? "projects.edit" : "projects.add")}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveProject.mutateAsync(values).then(onSaved)}
    >
      <Card>
        <FormTextField control={control} name="name" label={t("projects.fields.name")} />
        {hasPermission("contacts.view") && (
          <FormContactField
            control={control}
            name="contactId"
            side="sales"
            contactName={contactName}
            onSelect={contact => setContactName(contact.name)}
          />
        )}
        {contactName ? (
          <Button label={t("projects.clearClient")} variant="plain" onPress={clearContact} />
        ) : (
          <Text variant="secondary">{t("projects.hints.client")}</Text>
        )}
        <FormTextField
          control={control}
          name="description"
          label={t("projects.fields.description")}
          multiline
          isOptional
        />
      </Card>
      <Card>
        {(["budget", "billingRate", "costRate"] as const).map(name => (
          <FormDecimalField
            key={name}
            control={control}
            name={name}
            label={t(`projects.fields.${name}`)}
            hint={t(`projects.hints.${name}`)}
            suffix={business.currency}
            isOptional
          />
        ))}
      </Card>
      <MembersField control={control} />
    </FormScreen>
  );
}

export function NewProjectScreen({ navigation }: ScreenProps<"NewProject">): ReactElement {
  const projectId = useGeneratedId();
  return (
    <ProjectForm
      projectId={projectId}
      onSaved={() => navigation.replace("Project", { projectId })}
    />
  );
}

export function EditProjectScreen({ route }: ScreenProps<"EditProject">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <QueryScreen title={t("projects.edit")} query={useProjectQuery(route.params.projectId)}>
      {project => <ProjectForm projectId={project.id} project={project} onSaved={goBack} />}
    </QueryScreen>
  );
}
