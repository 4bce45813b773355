import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Column,
  EmptyState,
  Icon,
  NoResultsState,
  PagedList,
  Row,
  Text,
  Touchable
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { size, spacing } from "../../../styles/theme";
import type { DiscoverSectionProps } from "../../discover/sectionProps";
import { joinDetails } from "../../documents/documentDisplay";
import { useListingSearchQuery, type ListingFilter, type ListingSummary } from "../queries";
import { ListingFilterSheet } from "./ListingFilterSheet";
import { ListingRow } from "./ListingRow";

interface ListingSearchSectionProps extends DiscoverSectionProps {
  /** Limits the search to one seller. */
  sellerId?: string;
  /** Replaces opening the listing. */
  onSelect?(listing: ListingSummary): void;
}

export function ListingSearchSection({
  search,
  onClearSearch,
  sellerId,
  onSelect
}: ListingSearchSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [filter, setFilter] = useState<ListingFilter>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { category, type, minPrice, maxPrice } = filter;
  const filterSummary = joinDetails([
    type && t(`marketplace.types.${type}`),
    category && t(`marketplace.categories.${category}`),
    minPrice && t("marketplace.filters.from", { price: formatNumber(minPrice) }),
    maxPrice && t("marketplace.filters.upTo", { price: formatNumber(maxPrice) })
  ]);

  function clearSearch(): void {
    setFilter({});
    onClearSearch();
  }

  return (
    <>
      <Row gap="md" style={styles.bar}>
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {filterSummary || t(search ? "marketplace.search.best" : "marketplace.search.newest")}
          </Text>
        </Column>
        <Touchable style={styles.filterButton} onPress={() => setIsSheetOpen(true)}>
          <Icon name="tune-variant" size={18} tone="green" />
          <Text variant="label" tone="green">
            {t("marketplace.filters.title")}
          </Text>
        </Touchable>
      </Row>
      <PagedList
        query={useListingSearchQuery({ ...filter, sellerId }, search)}
        renderItem={listing => (
          <ListingRow
            listing={listing}
            isSellerHidden={sellerId !== undefined}
            onPress={onSelect && (() => onSelect(listing))}
          />
        )}
        emptyState={
          search || filterSummary ? (
            <NoResultsState search={search} onClear={clearSearch} />
          ) : (
            <EmptyState
              icon="tag-outline"
              title={t("marketplace.search.emptyTitle")}
              message={t("marketplace.search.emptyMessage")}
            />
          )
        }
      />
      {isSheetOpen && (
        <ListingFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  filterButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: size.touchTarget
  }
});
