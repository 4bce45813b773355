import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  Gutter,
  IconButton,
  NotFoundState,
  QueryContent,
  Row,
  Screen,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ApplicantList } from "../components/ApplicantList";
import { VacancyBadges, VacancyPay } from "../components/VacancyRow";
import { useVacancyQuery, type Vacancy } from "../queries";
import { useSetVacancyStatus } from "../recruitmentQueries";

function VacancyActions({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const setStatus = useSetVacancyStatus(vacancy.id);
  const isOpen = vacancy.status === "open";

  async function toggleStatus(): Promise<void> {
    const confirmation = {
      title: t("jobs.vacancy.closeTitle"),
      message: t("jobs.vacancy.closeMessage"),
      confirmLabel: t("jobs.vacancy.confirmClose")
    };
    if (isOpen && !(await requestConfirmation(confirmation))) return;
    setStatus.mutate(isOpen ? "closed" : "open", { onError: showErrorToast });
  }

  return (
    <Row gap="sm">
      <Button
        isFlexible
        variant="tonal"
        label={t("jobs.vacancy.edit")}
        requiresConnection
        onPress={() => navigation.navigate("EditVacancy", { vacancyId: vacancy.id })}
      />
      <Button
        isFlexible
        variant="tonal"
        label={t(isOpen ? "jobs.vacancy.close" : "jobs.vacancy.reopen")}
        isLoading={setStatus.isPending}
        requiresConnection
        onPress={toggleStatus}
      />
    </Row>
  );
}

export function PostedVacancyScreen({
  navigation,
  route
}: ScreenProps<"PostedVacancy">): ReactElement {
  const { t } = useTranslation();
  const { businessId } = useWorkspace();
  const { vacancyId } = route.params;
  const query = useVacancyQuery(vacancyId);
  return (
    <Screen
      title={query.data?.title ?? t("jobs.vacancy.title")}
      subtitle={query.data?.location}
      actions={
        <IconButton
          icon="eye-outline"
          label={t("jobs.vacancy.preview")}
          onPress={() => navigation.navigate("Vacancy", { vacancyId })}
        />
      }
    >
      <QueryContent query={query}>
        {vacancy =>
          vacancy.businessId === businessId ? (
            <>
              <Gutter>
                <Column gap="sm">
                  <VacancyPay vacancy={vacancy} />
                  <VacancyBadges vacancy={vacancy} />
                </Column>
                <VacancyActions vacancy={vacancy} />
              </Gutter>
              <ApplicantList vacancyId={vacancyId} />
            </>
          ) : (
            <NotFoundState />
          )
        }
      </QueryContent>
    </Screen>
  );
}
