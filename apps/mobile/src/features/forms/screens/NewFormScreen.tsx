import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { FormBuilder } from "../components/FormBuilder";

export function NewFormScreen({ navigation }: ScreenProps<"NewForm">): ReactElement {
  const { t } = useTranslation();
  const formId = useGeneratedId();
  return (
    <FormBuilder
      title={t("forms.add")}
      onSaved={() => navigation.replace("FormDetail", { formId })}
      initialForm={{
        id: formId,
        title: "",
        description: "",
        isOpen: true,
        createsLead: false,
        fields: [
          {
            id: useGeneratedId(),
            type: "shortText",
            label: t("forms.defaultName"),
            isRequired: true,
            options: []
          },
          {
            id: useGeneratedId(),
            type: "email",
            label: t("forms.defaultEmail"),
            isRequired: true,
            options: []
          }
        ]
      }}
    />
  );
}
