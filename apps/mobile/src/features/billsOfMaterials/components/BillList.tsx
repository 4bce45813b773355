import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, NoResultsState, PagedList, SearchField, Text } from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { joinDetails } from "../../documents/documentDisplay";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useCostFormatter } from "../../products/useCostFormatter";
import { useBillWording } from "../billDisplay";
import { useBillListQuery } from "../queries";

interface BillListProps {
  kind: "all" | "stocked";
  emptyState: ReactElement;
  onSelect(productId: string): void;
}

export function BillList({ kind, emptyState, onSelect }: BillListProps): ReactElement {
  const { t } = useTranslation();
  const wording = useBillWording();
  const formatCost = useCostFormatter();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={useBillListQuery(kind, search)}
        emptyState={
          search ? <NoResultsState search={search} onClear={() => setSearchText("")} /> : emptyState
        }
        renderItem={bill => (
          <ListRow
            title={bill.name}
            subtitle={joinDetails([
              t(`${wording}.componentCount`, { count: bill.componentCount }),
              t(bill.tracksInventory ? "billsOfMaterials.stocked" : "billsOfMaterials.madeToOrder")
            ])}
            leading={<ProductPicture product={bill} />}
            trailing={
              bill.unitCost && (
                <>
                  <Text variant="rowTitle">{formatCost(bill.unitCost)}</Text>
                  <Text variant="secondary">{t("billsOfMaterials.toMake")}</Text>
                </>
              )
            }
            onPress={() => onSelect(bill.productId)}
          />
        )}
      />
    </>
  );
}
