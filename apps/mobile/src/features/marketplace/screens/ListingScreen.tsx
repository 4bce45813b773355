import { MAX_CART_LINE_COUNT } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Banner,
  Button,
  Card,
  Column,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text,
  useFeedback,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { radius } from "../../../styles/theme";
import { MediaGrid } from "../../media/components/MediaGrid";
import { ProductPicture } from "../../products/components/ProductPicture";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { MenuButton } from "../../social/components/MenuButton";
import { useSafetyActions } from "../../social/useSafetyActions";
import { ResaleLink } from "../../sourcing/components/ResaleLink";
import { useCarts } from "../cartStore";
import { CartButton } from "../components/CartButton";
import { QuantitySheet } from "../components/QuantitySheet";
import { RatingRow } from "../components/RatingRow";
import { RatingLabel } from "../components/Stars";
import { SupplierRow } from "../components/SupplierRow";
import { useListingQuery, useRatingListQuery, type ListingDetail } from "../queries";
import { useTradeFormatters } from "../useTradeFormatters";

const SHOWN_RATING_COUNT = 2;
const ICON_PICTURE_HEIGHT = 160;

function PriceCard({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice, formatQuantity, formatPercent } = useTradeFormatters(listing.currency);
  const { taxRate, isInStock } = listing;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="screenTitle" role="heading">
          {listing.title}
        </Text>
        <Text variant="amount">{formatUnitPrice(listing)}</Text>
        {Number(taxRate) > 0 && (
          <Text variant="secondary">
            {t(`marketplace.listing.${listing.pricesIncludeTax ? "includesTax" : "excludesTax"}`, {
              rate: formatPercent(taxRate)
            })}
          </Text>
        )}
        <Row gap="sm" style={styles.badges}>
          {isInStock !== null && (
            <StatusBadge
              label={t(`marketplace.listing.${isInStock ? "inStock" : "outOfStock"}`)}
              tone={isInStock ? "green" : "amber"}
            />
          )}
          {listing.allowsReselling && (
            <StatusBadge label={t("marketplace.listing.resellable")} tone="blue" />
          )}
          <RatingLabel rating={listing.rating} />
        </Row>
      </Column>
      {listing.description ? <Text>{listing.description}</Text> : null}
      <Column gap="sm">
        <ValueRow
          label={t("marketplace.form.minQty")}
          value={formatQuantity(listing.minQty, listing.unit)}
        />
        <ValueRow
          label={t("marketplace.form.category")}
          value={t(`marketplace.categories.${listing.category}`)}
        />
      </Column>
    </Card>
  );
}

function RatingsSection({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const params = { supplierId: listing.sellerId, listingId: listing.id };
  const ratings = useRatingListQuery(params.supplierId, params.listingId).data ?? [];
  return (
    <Section title={t("marketplace.ratings.title")}>
      <RowGroup>
        {ratings.slice(0, SHOWN_RATING_COUNT).map(rating => (
          <RatingRow key={rating.id} rating={rating} />
        ))}
        <ListRow
          title={t("marketplace.ratings.all")}
          subtitle={t("marketplace.ratings.source")}
          onPress={() => navigation.navigate("Ratings", params)}
        />
      </RowGroup>
    </Section>
  );
}

function BuyerActions({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: listingId, sellerId } = listing;
  const cartLines = useCarts().getCartLines(sellerId);
  const isInCart = cartLines.some(line => line.listing.id === listingId);

  function openSheet(): void {
    if (cartLines.length < MAX_CART_LINE_COUNT) setIsSheetOpen(true);
    else showToast(t("marketplace.cart.full", { limit: MAX_CART_LINE_COUNT }));
  }

  return (
    <ScreenFooter>
      <Row gap="sm">
        <Button
          label={t("marketplace.enquiry.action")}
          icon="message-outline"
          variant="tonal"
          requiresConnection
          onPress={() => navigation.navigate("Enquiry", { listingId })}
        />
        <Button
          label={t(isInCart ? "marketplace.cart.view" : "marketplace.cart.add")}
          isFlexible
          onPress={isInCart ? () => navigation.navigate("MarketCart", { sellerId }) : openSheet}
        />
      </Row>
      {isSheetOpen && <QuantitySheet listing={listing} onClose={() => setIsSheetOpen(false)} />}
    </ScreenFooter>
  );
}

export function ListingScreen({ route }: ScreenProps<"Listing">): ReactElement {
  const { t } = useTranslation();
  const { createReportAction } = useSafetyActions();
  const query = useListingQuery(route.params.listingId);
  const title = t("marketplace.listing.title");
  return (
    <QueryScreen title={title} query={query}>
      {listing => (
        <Screen
          title={listing.sellerName}
          isGrouped
          actions={
            !listing.seller.isOwn && (
              <>
                <CartButton sellerId={listing.sellerId} />
                <MenuButton
                  label={t("documents.moreActions")}
                  title={listing.title}
                  actions={[createReportAction("listing", listing.id)]}
                />
              </>
            )
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            {listing.seller.isOwn && (
              <Banner tone="blue" icon="eye-outline" message={t("marketplace.listing.own")} />
            )}
            {listing.photos.length > 0 ? (
              <MediaGrid items={listing.photos} cornerRadius={radius.card} />
            ) : (
              <ProductPicture product={listing} size={ICON_PICTURE_HEIGHT} style={styles.picture} />
            )}
            <PriceCard listing={listing} />
            <ResaleLink listing={listing} />
            <Section title={t("marketplace.listing.soldBy")}>
              <RowGroup>
                <SupplierRow supplier={listing.seller} />
              </RowGroup>
            </Section>
            {listing.rating.count > 0 && <RatingsSection listing={listing} />}
          </ScrollContent>
          {!listing.seller.isOwn && <BuyerActions listing={listing} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", borderRadius: radius.card },
  badges: { flexWrap: "wrap" }
});
