import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { joinDetails } from "../../documents/documentDisplay";
import { ProductPicture } from "../../products/components/ProductPicture";
import type { ListingSummary } from "../queries";
import { useTradeFormatters } from "../useTradeFormatters";
import { RatingLabel } from "./Stars";

const PICTURE_SIZE = 76;

export function ListingPrice({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice } = useTradeFormatters(listing.currency);
  const addsTax = !listing.pricesIncludeTax && Number(listing.taxRate) > 0;
  return (
    <Text variant="rowTitle">
      {formatUnitPrice(listing)}
      {addsTax && <Text variant="secondary"> {t("marketplace.listing.plusTax")}</Text>}
    </Text>
  );
}

interface ListingRowProps {
  listing: ListingSummary;
  isSellerHidden?: boolean;
  /** Replaces the rating. */
  badge?: ReactNode;
  /** Defaults to opening the listing. */
  onPress?(): void;
}

export function ListingRow({
  listing,
  isSellerHidden,
  badge,
  onPress
}: ListingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatQuantity } = useTradeFormatters(listing.currency);
  return (
    <Touchable
      style={styles.row}
      onPress={onPress ?? (() => navigation.push("Listing", { listingId: listing.id }))}
    >
      <ProductPicture product={listing} size={PICTURE_SIZE} />
      <Column isFlexible gap="xs">
        <Text numberOfLines={2}>{listing.title}</Text>
        <Row justify="space-between" gap="sm" style={styles.wrapping}>
          <ListingPrice listing={listing} />
          {badge ?? <RatingLabel rating={listing.rating} />}
        </Row>
        <Text variant="secondary" numberOfLines={1}>
          {joinDetails([
            isSellerHidden ? t(`marketplace.categories.${listing.category}`) : listing.sellerName,
            Number(listing.minQty) !== 1 &&
              t("marketplace.listing.minimum", {
                qty: formatQuantity(listing.minQty, listing.unit)
              })
          ])}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  wrapping: { flexWrap: "wrap" }
});
