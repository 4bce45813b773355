import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { VacancyForm } from "../components/VacancyForm";
import { useVacancyQuery } from "../queries";

export function EditVacancyScreen({ route }: ScreenProps<"EditVacancy">): ReactElement {
  const { t } = useTranslation();
  const title = t("jobs.vacancy.edit");
  return (
    <QueryScreen title={title} query={useVacancyQuery(route.params.vacancyId)}>
      {vacancy => (
        <VacancyForm
          vacancyId={vacancy.id}
          title={title}
          submitLabel={t("common.save")}
          values={vacancy}
        />
      )}
    </QueryScreen>
  );
}
