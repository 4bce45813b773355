import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, NoResultsState, PagedList } from "../../../components/ui";
import type { DiscoverSectionProps } from "../../discover/sectionProps";
import { useBusinessListQuery } from "../businessQueries";
import { BusinessRow } from "./BusinessRow";

export function BusinessSearchSection({
  search,
  onClearSearch
}: DiscoverSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBusinessListQuery("/business-profiles", search)}
      renderItem={business => <BusinessRow key={business.id} business={business} />}
      emptyState={
        search ? (
          <NoResultsState search={search} onClear={onClearSearch} />
        ) : (
          <EmptyState
            icon="storefront-outline"
            title={t("social.business.emptyTitle")}
            message={t("social.business.emptyMessage")}
          />
        )
      }
    />
  );
}
