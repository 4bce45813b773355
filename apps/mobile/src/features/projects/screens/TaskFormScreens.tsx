import { taskInputSchema, type TaskInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Avatar, Button, Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useProjectPeopleQuery } from "../queries";
import { useTaskQuery, useSaveTask } from "../taskQueries";

function TaskForm({
  title,
  task
}: {
  title: string;
  task: TaskInput & { id: string };
}): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveTask = useSaveTask(task.id);
  const people = useProjectPeopleQuery().data ?? [];
  const form = useSchemaForm(taskInputSchema, task);
  const { control } = form;
  const dueDate = useWatch({ control, name: "dueDate" });
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveTask.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormTextField control={control} name="title" label={t("projects.fields.title")} />
        <FormTextField
          control={control}
          name="description"
          label={t("projects.fields.description")}
          multiline
          isOptional
        />
      </Card>
      <Card>
        <FormSelect
          control={control}
          name="assigneeMembershipId"
          label={t("projects.fields.assignee")}
          options={[
            { value: null, label: t("projects.tasks.unassigned") },
            ...people.map(({ membershipId, name, avatarUrl }) => ({
              value: membershipId,
              label: name,
              leading: <Avatar name={name} url={avatarUrl} size={32} />
            }))
          ]}
        />
        <FormDateField
          control={control}
          name="dueDate"
          label={t("projects.fields.dueDate")}
          hint={t("projects.hints.dueDate")}
          isOptional
        />
        {dueDate && (
          <Button
            label={t("projects.tasks.clearDueDate")}
            variant="plain"
            onPress={() => form.setValue("dueDate", null, { shouldDirty: true })}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function NewTaskScreen({ route }: ScreenProps<"NewTask">): ReactElement {
  const { t } = useTranslation();
  const task = {
    id: useGeneratedId(),
    projectId: route.params.projectId,
    title: "",
    description: "",
    assigneeMembershipId: null,
    dueDate: null
  };
  return <TaskForm title={t("projects.tasks.add")} task={task} />;
}

export function EditTaskScreen({ route }: ScreenProps<"EditTask">): ReactElement {
  const title = useTranslation().t("projects.tasks.edit");
  return (
    <QueryScreen title={title} query={useTaskQuery(route.params.taskId)}>
      {task => <TaskForm title={title} task={task} />}
    </QueryScreen>
  );
}
