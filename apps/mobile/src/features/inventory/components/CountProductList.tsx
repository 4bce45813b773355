import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider, ListRow, StatusBadge, Text } from "../../../components/ui";
import type { RegisterProduct } from "../../pos/catalogStore";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { useCountDraft } from "../countDraft";

export function InsetDivider(): ReactElement {
  return <Divider isInset />;
}

/** The expected quantity is left out until the review, so that it cannot bias the count. */
export function CountProductList({
  products,
  onSelect
}: {
  products: RegisterProduct[];
  onSelect(product: RegisterProduct): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormatters();
  const { lines } = useCountDraft();
  return (
    <FlashList
      data={products}
      extraData={lines}
      keyExtractor={product => product.id}
      ItemSeparatorComponent={InsetDivider}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: product }) => {
        const line = lines[product.id];
        return (
          <ListRow
            title={product.name}
            subtitle={product.sku}
            leading={<ProductPicture product={product} />}
            trailing={
              line ? (
                <StatusBadge
                  tone="green"
                  icon="check"
                  label={formatQuantity(line.qty, product.unit)}
                />
              ) : (
                <Text variant="secondary">{t("inventory.count.notCounted")}</Text>
              )
            }
            onPress={() => onSelect(product)}
          />
        );
      }}
    />
  );
}
