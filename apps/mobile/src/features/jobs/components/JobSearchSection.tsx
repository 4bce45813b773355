import { VACANCY_TYPES, type VacancyType } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Chips,
  Column,
  CountBadge,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Row
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import type { DiscoverSectionProps } from "../../discover/sectionProps";
import { useVacancySearchQuery } from "../queries";
import { EMPTY_FILTER, VacancyFilterSheet } from "./VacancyFilterSheet";
import { VacancyRow } from "./VacancyRow";

export function JobSearchSection({ search, onClearSearch }: DiscoverSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [type, setType] = useState<VacancyType>();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useVacancySearchQuery(search, { ...filter, type });
  const filterCount = [filter.location, filter.isRemote, filter.minPay].filter(Boolean).length;

  function clearFilters(): void {
    onClearSearch();
    setType(undefined);
    setFilter(EMPTY_FILTER);
  }

  return (
    <>
      <Row gap="sm" style={styles.toolbar}>
        <Column isFlexible>
          <Chips
            layout="inline"
            value={type}
            onChange={setType}
            options={[undefined, ...VACANCY_TYPES].map(value => ({
              value,
              label: t(value ? `jobs.types.${value}` : "jobs.filter.anyType")
            }))}
          />
        </Column>
        {filterCount > 0 && <CountBadge label={String(filterCount)} />}
        <IconButton
          icon="tune-variant"
          label={t("jobs.filter.title")}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <PagedList
        query={query}
        renderItem={vacancy => <VacancyRow vacancy={vacancy} />}
        emptyState={
          search || type || filterCount > 0 ? (
            <NoResultsState search={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="briefcase-search-outline"
              tone="blue"
              title={t("jobs.emptyTitle")}
              message={t("jobs.emptyMessage")}
              action={{
                label: t("jobs.profile.setUp"),
                onPress: () => navigation.navigate("CandidateProfile")
              }}
            />
          )
        }
      />
      {isSheetOpen && (
        <VacancyFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: spacing.lg, paddingRight: spacing.sm }
});
