import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import { useOpenDiscover } from "../../discover/sectionStore";
import { VacancyRow } from "../components/VacancyRow";
import { useSavedVacanciesQuery } from "../queries";

export function SavedJobsScreen(): ReactElement {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();
  return (
    <Screen title={t("jobs.saved.title")}>
      <PagedList
        query={useSavedVacanciesQuery()}
        renderItem={vacancy => <VacancyRow vacancy={vacancy} />}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            tone="blue"
            title={t("jobs.saved.emptyTitle")}
            message={t("jobs.saved.emptyMessage")}
            action={{ label: t("jobs.browse"), onPress: () => openDiscover("jobs") }}
          />
        }
      />
    </Screen>
  );
}
