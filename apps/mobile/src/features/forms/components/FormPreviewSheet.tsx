import { createAnswersSchema, type FormInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../../components/form";
import { Button, Gutter, Sheet, Text } from "../../../components/ui";
import { AnswerField, createBlankAnswers } from "./AnswerField";

interface FormPreviewProps {
  form: FormInput;
  onClose(): void;
}

function FormPreview({ form: { description, fields }, onClose }: FormPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useSchemaForm(createAnswersSchema(fields), createBlankAnswers(fields));
  return (
    <Gutter gap="lg">
      {description ? <Text color="textSecondary">{description}</Text> : null}
      {fields.map(field => (
        <AnswerField key={field.id} control={control} field={field} />
      ))}
      <Button label={t("forms.closePreview")} variant="tonal" onPress={onClose} />
    </Gutter>
  );
}

export function FormPreviewSheet(props: FormPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={props.form.title || t("forms.preview")} isTall onClose={props.onClose}>
      <FormPreview {...props} />
    </Sheet>
  );
}
