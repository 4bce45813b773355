import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/ui";
import { ApplicantList } from "../components/ApplicantList";

export function ApplicantsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("jobs.applicants.title")}>
      <ApplicantList />
    </Screen>
  );
}
