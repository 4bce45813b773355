import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { getProblem } from "../../../services/api/requestError";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useListingQuery, type ListingSummary } from "../../marketplace/queries";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { ProductPicture } from "../../products/components/ProductPicture";

const PICTURE_SIZE = 56;

function ListingPrice({ listing }: { listing: ListingSummary }): ReactElement {
  const { formatUnitPrice } = useTradeFormatters(listing.currency);
  return <Text color="textSecondary">{formatUnitPrice(listing)}</Text>;
}

/** A campaign's listing at its current price, in a message, a post or the campaign's own screen. */
export function OfferedListing({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const backgroundColor = useTheme().colors.inputBackground;
  const { data: listing, error } = useListingQuery(listingId);
  if (getProblem(error)?.code === "NOT_FOUND")
    return <Text variant="secondary">{t("campaigns.listing.unavailable")}</Text>;
  return (
    <Touchable
      style={[styles.row, { backgroundColor }]}
      onPress={() => navigation.push("Listing", { listingId })}
    >
      {listing && <ProductPicture product={listing} size={PICTURE_SIZE} />}
      <Column isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {listing?.title ?? t("campaigns.listing.label")}
        </Text>
        {listing && <ListingPrice listing={listing} />}
      </Column>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: PICTURE_SIZE + 2 * spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field
  }
});
