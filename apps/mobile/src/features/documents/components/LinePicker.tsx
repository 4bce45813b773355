import type { DocumentSide } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Gutter,
  IconTile,
  ListRow,
  ListSkeleton,
  QueryContent,
  SearchField,
  Text
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useProductListQuery, type Product } from "../../products/queries";
import { ScanButton } from "../../scanner/components/ScanButton";
import type { LineValues } from "../documentFormValues";

interface LinePickerProps {
  side: DocumentSide;
  onSelect(values: Partial<LineValues>): void;
}

function ProductRows({
  side,
  search,
  onSelect
}: LinePickerProps & { search: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const query = useProductListQuery("active", search);

  function renderProduct(product: Product): ReactElement {
    const unitPrice = side === "sales" ? product.price : product.cost;
    return (
      <ListRow
        key={product.id}
        title={product.name}
        subtitle={product.sku}
        leading={<ProductPicture product={product} />}
        trailing={unitPrice && <Text>{formatMoney(unitPrice)}</Text>}
        onPress={() =>
          onSelect({
            productId: product.id,
            description: product.name,
            unitPrice,
            taxRate: product.taxRate
          })
        }
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={<ListSkeleton />}>
      {products => (
        <>
          {products.map(renderProduct)}
          {query.hasNextPage && (
            <Gutter>
              <Text color="textSecondary" align="center">
                {t("contacts.searchForMore")}
              </Text>
            </Gutter>
          )}
        </>
      )}
    </QueryContent>
  );
}

/** Starts a line from a product, or from what the user has typed. */
export function LinePicker({ side, onSelect }: LinePickerProps): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
        accessory={<ScanButton onScan={setSearchText} />}
      />
      <ListRow
        title={t("documents.line.freeText")}
        subtitle={searchText.trim() || t("documents.line.freeTextHint")}
        leading={<IconTile icon="pencil-outline" tone="green" size={44} />}
        onPress={() => onSelect({ description: searchText.trim() })}
      />
      {hasPermission("products.view") && (
        <ProductRows side={side} search={search} onSelect={onSelect} />
      )}
    </>
  );
}
