import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { getProblem } from "../../../services/api/requestError";
import type { CardProps } from "../../chat/cards";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useListingQuery } from "../queries";
import { ChatCardFrame } from "./ChatCardFrame";
import { ListingPrice } from "./ListingRow";

export function ListingChatCard({ cardId, message }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListingQuery(cardId);
  const isUnavailable = getProblem(query.error)?.status === 404;
  const listing = isUnavailable ? undefined : query.data;
  const openListing = (): void => navigation.push("Listing", { listingId: cardId });
  return (
    <ChatCardFrame
      picture={<ProductPicture product={listing ?? { icon: "box" }} size={52} />}
      title={listing?.title ?? message.card?.parameters.title ?? ""}
      subtitle={
        listing?.sellerName ??
        t(isUnavailable ? "marketplace.listing.unavailable" : "marketplace.listing.title")
      }
      figure={listing && <ListingPrice listing={listing} />}
      badge={
        listing?.isInStock === false && (
          <StatusBadge label={t("marketplace.listing.outOfStock")} tone="amber" />
        )
      }
      action={
        listing?.seller.isOwn === false && {
          label: t("marketplace.listing.viewAndOrder"),
          variant: "tonal",
          requiresConnection: false,
          onPress: openListing
        }
      }
      onOpen={openListing}
    />
  );
}
