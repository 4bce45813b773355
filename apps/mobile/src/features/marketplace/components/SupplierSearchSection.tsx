import { LISTING_CATEGORIES, type ListingCategory } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, NoResultsState, PagedList } from "../../../components/ui";
import type { DiscoverSectionProps } from "../../discover/sectionProps";
import { useSupplierSearchQuery } from "../queries";
import { SupplierRow } from "./SupplierRow";

export function SupplierSearchSection({
  search,
  onClearSearch
}: DiscoverSectionProps): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<ListingCategory>();

  function clearSearch(): void {
    setCategory(undefined);
    onClearSearch();
  }

  return (
    <>
      <Chips<ListingCategory | undefined>
        options={[
          { value: undefined, label: t("marketplace.suppliers.allCategories") },
          ...LISTING_CATEGORIES.map(value => ({
            value,
            label: t(`marketplace.categories.${value}`)
          }))
        ]}
        value={category}
        onChange={setCategory}
      />
      <PagedList
        query={useSupplierSearchQuery(category, search)}
        renderItem={supplier => <SupplierRow supplier={supplier} />}
        emptyState={
          search || category ? (
            <NoResultsState search={search} onClear={clearSearch} />
          ) : (
            <EmptyState
              icon="truck-outline"
              title={t("marketplace.suppliers.emptyTitle")}
              message={t("marketplace.suppliers.emptyMessage")}
            />
          )
        }
      />
    </>
  );
}
