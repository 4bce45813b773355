import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SettingsRow } from "../../settings/components/SettingsRow";
import type { BusinessProfile } from "../../social/businessQueries";
import { useVacancySearchQuery } from "../queries";
import { describePay } from "../vacancyLabels";
import { useLocale } from "../../../i18n/language";

const COLLAPSED_COUNT = 3;

export function BusinessVacanciesSection({
  business
}: {
  business: BusinessProfile;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useVacancySearchQuery("", { employerId: business.id });
  const vacancies = query.data ?? [];
  if (vacancies.length === 0) return null;
  const hasMore = isExpanded ? query.hasNextPage : vacancies.length > COLLAPSED_COUNT;
  return (
    <Section title={t("jobs.hiringNow")}>
      <RowGroup isFullWidth>
        {(isExpanded ? vacancies : vacancies.slice(0, COLLAPSED_COUNT)).map(vacancy => (
          <SettingsRow
            key={vacancy.id}
            icon="briefcase-outline"
            tone="blue"
            title={vacancy.title}
            subtitle={describePay(locale, vacancy) ?? vacancy.location}
            onPress={() => navigation.navigate("Vacancy", { vacancyId: vacancy.id })}
          />
        ))}
      </RowGroup>
      {hasMore && (
        <Button
          variant="plain"
          label={t("jobs.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={() => (isExpanded ? query.fetchNextPage() : setIsExpanded(true))}
        />
      )}
    </Section>
  );
}
