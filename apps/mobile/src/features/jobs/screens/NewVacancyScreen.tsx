import type { VacancyInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGeneratedId } from "../../../services/appRuntime";
import { VacancyForm } from "../components/VacancyForm";

const EMPTY_VACANCY: VacancyInput = {
  title: "",
  description: "",
  type: "job",
  location: "",
  isRemote: false,
  minPay: null,
  maxPay: null,
  payPeriod: "hour"
};

export function NewVacancyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VacancyForm
      vacancyId={useGeneratedId()}
      title={t("jobs.vacancy.new")}
      submitLabel={t("jobs.vacancy.post")}
      values={EMPTY_VACANCY}
    />
  );
}
