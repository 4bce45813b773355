import { createAnswersSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Text, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { ListItemScreen } from "../../team/components/ListItemScreen";
import { AnswerField, createBlankAnswers } from "../components/AnswerField";
import { useForms, useSubmitResponse, type Form } from "../queries";

function AnswersForm({ initialForm }: { initialForm: Form }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  // The questions stay as they were opened, even if someone edits the form meanwhile.
  const [{ id: formId, title, description, fields, version }] = useState(initialForm);
  const id = useGeneratedId();
  const submitResponse = useSubmitResponse(formId);
  const form = useSchemaForm(createAnswersSchema(fields), createBlankAnswers(fields));
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("forms.send")}
      onSubmit={async answers => {
        await submitResponse.mutateAsync({ id, version, answers });
        showToast(t("forms.sent"));
        goBack();
      }}
    >
      {description ? <Text color="textSecondary">{description}</Text> : null}
      <Card>
        {fields.map(field => (
          <AnswerField key={field.id} control={form.control} field={field} />
        ))}
      </Card>
    </FormScreen>
  );
}

export function FillFormScreen({ route }: ScreenProps<"FillForm">): ReactElement {
  const { t } = useTranslation();
  return (
    <ListItemScreen title={t("forms.title")} query={useForms()} id={route.params.formId}>
      {form => <AnswersForm initialForm={form} />}
    </ListItemScreen>
  );
}
