import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Card, Column, RemoteImage, Row, Text } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { Product } from "../queries";
import { ProductPicture } from "./ProductPicture";

const PHOTO_SIZE = 148;
const MAX_PRICE_LENGTH_BESIDE_PICTURE = 8;

export function ProductHeaderCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const hasGallery = product.photos.length > 1;
  const priceText = formatMoney(product.price);
  const price = <Text variant="amount">{priceText}</Text>;
  const isPriceLong = priceText.length > MAX_PRICE_LENGTH_BESIDE_PICTURE;
  return (
    <Card>
      <Row gap="lg">
        {!hasGallery && <ProductPicture product={product} size={88} />}
        <Column isFlexible>
          <Text variant="rowTitle">{product.name}</Text>
          {!isPriceLong && price}
        </Column>
      </Row>
      {isPriceLong && price}
      {hasGallery && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.gallery}
        >
          {product.photos.map((photo, index) => (
            <RemoteImage
              key={photo.id}
              url={photo.thumbnailUrl}
              accessibilityLabel={t("products.numberedPhoto", { number: index + 1 })}
              style={styles.photo}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.sm },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.field }
});
