import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ListItemScreen } from "../../team/components/ListItemScreen";
import { FormBuilder } from "../components/FormBuilder";
import { useForms } from "../queries";

export function EditFormScreen({ route }: ScreenProps<"EditForm">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ListItemScreen title={t("forms.edit")} query={useForms()} id={route.params.formId}>
      {form => <FormBuilder title={t("forms.edit")} initialForm={form} onSaved={goBack} />}
    </ListItemScreen>
  );
}
