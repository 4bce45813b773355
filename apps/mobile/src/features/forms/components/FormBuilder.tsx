import {
  FORM_FIELD_TYPES,
  formInputSchema,
  isChoiceType,
  MAX_FORM_FIELD_COUNT,
  type FormFieldType,
  type FormInput
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormSwitch, FormTextField, useSchemaForm } from "../../../components/form";
import {
  ActionSheet,
  Banner,
  Button,
  Card,
  IconButton,
  ReorderableCard,
  TextField
} from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { FIELD_ICONS } from "../fieldDisplay";
import { useSaveForm } from "../queries";
import { FormPreviewSheet } from "./FormPreviewSheet";

function OptionsField({
  control,
  index
}: {
  control: Control<FormInput>;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `fields.${index}.options` });
  const error = fieldState.error && (fieldState.error.message ?? t("forms.optionTooLong"));
  return (
    <TextField
      label={t("forms.options")}
      hint={t("forms.optionsHint")}
      multiline
      value={field.value.join("\n")}
      onChangeText={text => field.onChange(text.split("\n"))}
      error={error}
    />
  );
}

interface FormBuilderProps {
  title: string;
  initialForm: FormInput & { id: string };
  onSaved(): void;
}

export function FormBuilder({ title, initialForm, onSaved }: FormBuilderProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { business } = useWorkspace();
  const saveForm = useSaveForm(initialForm.id);
  const form = useSchemaForm(formInputSchema, initialForm);
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "fields",
    keyName: "key"
  });
  const [openSheet, setOpenSheet] = useState<"types" | "preview" | null>(null);

  function addField(type: FormFieldType): void {
    append({ id: device.generateId(), type, label: "", isRequired: false, options: [] });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("common.save")}
      actions={
        <IconButton
          icon="eye-outline"
          label={t("forms.preview")}
          onPress={() => setOpenSheet("preview")}
        />
      }
      onSubmit={values => saveForm.mutateAsync(values).then(onSaved)}
    >
      <Card>
        <FormTextField control={control} name="title" label={t("forms.formTitle")} />
        <FormTextField
          control={control}
          name="description"
          label={t("forms.description")}
          multiline
          isOptional
        />
      </Card>
      {fields.map(({ key, type }, index) => (
        <ReorderableCard
          key={key}
          title={t(`forms.types.${type}`)}
          icon={FIELD_ICONS[type]}
          index={index}
          itemCount={fields.length}
          onMove={move}
          onRemove={remove}
        >
          <FormTextField
            control={control}
            name={`fields.${index}.label`}
            label={t("forms.question")}
          />
          {isChoiceType(type) && <OptionsField control={control} index={index} />}
          <FormSwitch
            control={control}
            name={`fields.${index}.isRequired`}
            label={t("forms.required")}
          />
        </ReorderableCard>
      ))}
      {fields.length === 0 && <Banner tone="amber" message={t("forms.needsQuestion")} />}
      {fields.length < MAX_FORM_FIELD_COUNT && (
        <Button
          label={t("forms.addQuestion")}
          icon="plus"
          variant="tonal"
          onPress={() => setOpenSheet("types")}
        />
      )}
      <Card>
        <FormSwitch control={control} name="isOpen" label={t("forms.isOpen")} />
        {business.activeModules.includes("crm") && (
          <FormSwitch
            control={control}
            name="createsLead"
            label={t("forms.createsLead")}
            hint={t("forms.createsLeadHint")}
          />
        )}
      </Card>
      {openSheet === "types" && (
        <ActionSheet
          title={t("forms.addQuestion")}
          onClose={() => setOpenSheet(null)}
          actions={FORM_FIELD_TYPES.map(type => ({
            label: t(`forms.types.${type}`),
            icon: FIELD_ICONS[type],
            tone: "violet",
            onPress: () => addField(type)
          }))}
        />
      )}
      {openSheet === "preview" && (
        <FormPreviewSheet form={form.getValues()} onClose={() => setOpenSheet(null)} />
      )}
    </FormScreen>
  );
}
