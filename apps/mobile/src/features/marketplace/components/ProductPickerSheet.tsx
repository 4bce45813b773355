import { useState, type ReactElement, type ReactNode } from "react";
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
import { useApi } from "../../../services/account";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { usePagedQuery } from "../../../services/usePagedQuery";
import { ProductPicture } from "../../products/components/ProductPicture";
import type { Product } from "../../products/queries";

interface ProductPickerProps {
  /** Any of the user's businesses, selected as the workspace or not. */
  businessId: string;
  /** Rows that stand above the products. */
  children?: ReactNode;
  onSelect(product: Product): void;
}

function ProductPicker({ businessId, children, onSelect }: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery({
    queryKey: [businessId, "productChoices"],
    search,
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/products", {
        path: { businessId },
        query: { search, cursor },
        signal
      })
  });
  return (
    <>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      {children}
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {products => (
          <>
            {products.map(product => (
              <ListRow
                key={product.id}
                title={product.name}
                subtitle={product.sku}
                leading={<ProductPicture product={product} />}
                onPress={() => onSelect(product)}
              />
            ))}
            {(query.hasNextPage || products.length === 0) && (
              <Gutter>
                <Text color="textSecondary" align="center">
                  {t(query.hasNextPage ? "contacts.searchForMore" : "marketplace.noProducts")}
                </Text>
              </Gutter>
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}

export function ProductPickerSheet({
  title,
  onClose,
  ...props
}: ProductPickerProps & { title: string; onClose(): void }): ReactElement {
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <ProductPicker {...props} />
    </Sheet>
  );
}
