import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  QueryContent,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { EmployerRow } from "../components/EmployerRow";
import { SaveVacancyButton, VacancyBadges, VacancyPay } from "../components/VacancyRow";
import { useVacancyQuery, type Vacancy } from "../queries";

function VacancyAction({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: vacancyId, applicationId } = vacancy;
  if (applicationId)
    return (
      <Button
        variant="tonal"
        label={t("jobs.apply.view")}
        onPress={() => navigation.navigate("OwnApplication", { applicationId })}
      />
    );
  if (vacancy.status === "closed")
    return <Banner tone="amber" message={t("jobs.errors.VACANCY_CLOSED")} />;
  return (
    <Button
      label={t("jobs.apply.title")}
      requiresConnection
      onPress={() => navigation.navigate("Apply", { vacancyId })}
    />
  );
}

export function VacancyScreen({ navigation, route }: ScreenProps<"Vacancy">): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useVacancyQuery(route.params.vacancyId);
  return (
    <Screen
      title={t("jobs.vacancy.title")}
      isGrouped
      actions={query.data && <SaveVacancyButton vacancy={query.data} />}
    >
      <QueryContent query={query}>
        {vacancy => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Card>
                <Column gap="sm">
                  <Text variant="screenTitle" role="heading">
                    {vacancy.title}
                  </Text>
                  <VacancyBadges vacancy={vacancy} />
                </Column>
                <Row gap="md">
                  <IconTile icon="cash" tone="green" />
                  <Column isFlexible>
                    <VacancyPay vacancy={vacancy} />
                  </Column>
                </Row>
                <Row gap="md">
                  <IconTile icon="map-marker-outline" tone="amber" />
                  <Column isFlexible>
                    <Text variant="label" color="textPrimary">
                      {vacancy.location}
                    </Text>
                  </Column>
                </Row>
              </Card>
              <EmployerRow
                businessName={vacancy.businessName}
                logoUrl={vacancy.logoUrl}
                title={vacancy.businessName}
                subtitle={t(
                  vacancy.isOwnBusiness ? "jobs.vacancy.postedByOwnTeam" : "jobs.vacancy.posted",
                  { date: formatDate(vacancy.createdAt) }
                )}
                onPress={() =>
                  navigation.navigate("BusinessProfile", { businessId: vacancy.businessId })
                }
              />
              <Section title={t("jobs.vacancy.about")}>
                <Card>
                  <Text selectable>{vacancy.description}</Text>
                </Card>
              </Section>
            </ScrollContent>
            <ScreenFooter>
              <VacancyAction vacancy={vacancy} />
            </ScreenFooter>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
