import { MAX_GRID_PRODUCT_COUNT, type SitePageInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Gutter,
  IconButton,
  ListSkeleton,
  QueryContent,
  Row,
  SearchField,
  Sheet,
  Text
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useProductListQuery } from "../../products/queries";
import { CheckboxRow } from "../../team/components/CheckboxRow";
import type { SitePage } from "../queries";

type GridProduct = SitePage["products"][number];

interface ProductChooserProps {
  productIds: string[];
  onToggle(product: GridProduct, isChosen: boolean): void;
  onClose(): void;
}

function ProductChooser({ productIds, onToggle, onClose }: ProductChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const [search, setSearch] = useState("");
  const query = useProductListQuery("active", useDebouncedValue(search.trim()));
  const isFull = productIds.length >= MAX_GRID_PRODUCT_COUNT;
  return (
    <>
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={search}
        onChangeText={setSearch}
      />
      <Gutter>
        <Button
          label={t("website.doneChoosing", {
            chosenCount: productIds.length,
            maxCount: MAX_GRID_PRODUCT_COUNT
          })}
          variant="tonal"
          onPress={onClose}
        />
      </Gutter>
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {products => (
          <>
            {products.map(product => (
              <CheckboxRow
                key={product.id}
                title={product.name}
                subtitle={formatMoney(product.price)}
                isChecked={productIds.includes(product.id)}
                isDisabled={isFull && !productIds.includes(product.id)}
                onChange={isChosen => onToggle(product, isChosen)}
              />
            ))}
            {(products.length === 0 || query.hasNextPage) && (
              <Gutter>
                <Text color="textSecondary" align="center">
                  {t(products.length === 0 ? "website.noProducts" : "inventory.searchForMore")}
                </Text>
              </Gutter>
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}

interface ProductGridFieldProps {
  control: Control<SitePageInput>;
  index: number;
  savedProducts: GridProduct[];
}

export function ProductGridField({
  control,
  index,
  savedProducts
}: ProductGridFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `blocks.${index}.productIds` });
  const [knownProducts, setKnownProducts] = useState(savedProducts);
  const [isChoosing, setIsChoosing] = useState(false);
  const products = field.value.flatMap(
    productId => knownProducts.find(product => product.id === productId) ?? []
  );
  const productIds = products.map(product => product.id);

  function toggleProduct(product: GridProduct, isChosen: boolean): void {
    setKnownProducts([...knownProducts, product]);
    field.onChange(
      isChosen ? [...productIds, product.id] : productIds.filter(id => id !== product.id)
    );
  }

  return (
    <>
      {products.map(product => (
        <Row key={product.id} gap="md">
          <ProductPicture product={product} />
          <Text style={{ flex: 1 }}>{product.name}</Text>
          <IconButton
            icon="close"
            label={t("common.remove", { name: product.name })}
            onPress={() => toggleProduct(product, false)}
          />
        </Row>
      ))}
      {fieldState.error && (
        <Text variant="secondary" color="danger" role="alert">
          {t("website.needsProduct")}
        </Text>
      )}
      <Button
        label={t("website.chooseProducts")}
        variant="tonal"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t("website.chooseProducts")} isTall onClose={() => setIsChoosing(false)}>
          <ProductChooser
            productIds={productIds}
            onToggle={toggleProduct}
            onClose={() => setIsChoosing(false)}
          />
        </Sheet>
      )}
    </>
  );
}
