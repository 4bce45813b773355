import { getStockStatus } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Gutter,
  ListRow,
  ListSkeleton,
  QueryContent,
  SearchField,
  Sheet,
  Text
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery, type RegisterProduct } from "../../pos/catalogStore";
import { ProductPicture } from "../../products/components/ProductPicture";
import { StockLabel } from "../../products/components/StockLabel";
import { ScanButton } from "../../scanner/components/ScanButton";
import { searchAllProducts, searchTrackedProducts } from "../trackedProducts";

const MAX_ROW_COUNT = 40;

interface PickerProps {
  /** The location whose stock is shown. */
  locationId: string;
  /** Also offers services and products that are made to order. */
  includesUntracked?: boolean;
  onSelect(product: RegisterProduct): void;
}

export function LevelLabel({ product }: { product: RegisterProduct }): ReactElement | null {
  const { business } = useWorkspace();
  if (!product.tracksInventory) return null;
  return (
    <StockLabel
      product={product}
      stock={getStockStatus(product.stockLevel, business.allowsNegativeStock)}
    />
  );
}

function ProductPicker({ locationId, includesUntracked, onSelect }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useCatalogQuery(useWorkspace().businessId, locationId);
  const [search, setSearch] = useState("");
  const searchProducts = includesUntracked ? searchAllProducts : searchTrackedProducts;
  const products = query.data && searchProducts(query.data, search);
  return (
    <>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={search}
        onChangeText={setSearch}
        accessory={<ScanButton onScan={setSearch} />}
      />
      <QueryContent query={{ ...query, data: products }} skeleton={<ListSkeleton />}>
        {rows => (
          <>
            {rows.slice(0, MAX_ROW_COUNT).map(product => (
              <ListRow
                key={product.id}
                title={product.name}
                subtitle={product.sku}
                leading={<ProductPicture product={product} />}
                trailing={<LevelLabel product={product} />}
                onPress={() => onSelect(product)}
              />
            ))}
            <Gutter>
              <Text color="textSecondary" align="center">
                {rows.length === 0 &&
                  (search
                    ? t("common.states.noResultsTitle", { search })
                    : t(
                        includesUntracked
                          ? "products.empty.active.title"
                          : "inventory.noTrackedProducts"
                      ))}
                {rows.length > MAX_ROW_COUNT && t("inventory.searchForMore")}
              </Text>
            </Gutter>
          </>
        )}
      </QueryContent>
    </>
  );
}

/** Finds a product. Choosing one calls `onClose`, then `onSelect`. */
export function ProductPickerSheet({
  onSelect,
  onClose,
  ...pickerProps
}: PickerProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  function selectProduct(product: RegisterProduct): void {
    onClose();
    onSelect(product);
  }
  return (
    <Sheet title={t("inventory.chooseProduct")} isTall onClose={onClose}>
      <ProductPicker {...pickerProps} onSelect={selectProduct} />
    </Sheet>
  );
}
