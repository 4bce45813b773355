import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Card, Column, RemoteImage, Row, Text } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { Product } from "../queries";
import { ProductPicture } from "./ProductPicture";

const PHOTO_SIZE = 148;

export function ProductHeaderCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const hasGallery = product.photos.length > 1;
  return (
    <Card>
      <Row gap="lg">
        {!hasGallery && <ProductPicture product={product} size={88} />}
        <Column isFlexible>
          <Text variant="rowTitle">{product.name}</Text>
          <Text variant="amount">{formatMoney(product.price)}</Text>
        </Column>
      </Row>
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
