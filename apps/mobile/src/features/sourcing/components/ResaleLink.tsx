import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, RowGroup } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspaceQuery } from "../../business/workspace";
import type { ListingDetail } from "../../marketplace/queries";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useListingProductQuery } from "../queries";

function ResaleRow({
  businessId,
  listingId
}: {
  businessId: string;
  listingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const product = useListingProductQuery(businessId, listingId).data?.product;
  return (
    <RowGroup>
      <SettingsRow
        icon={product ? "check" : "tag-plus-outline"}
        tone="green"
        title={t(product ? "sourcing.resale.added" : "sourcing.resale.title")}
        subtitle={product?.name ?? t("sourcing.resale.summary")}
        onPress={() =>
          product
            ? navigation.navigate("ProductDetail", { productId: product.id })
            : navigation.navigate("ResellListing", { listingId })
        }
      />
    </RowGroup>
  );
}

/** Shows only where the supplier allows reselling and the member may add a product and its supplier. */
export function ResaleLink({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const workspace = useWorkspaceQuery().data;
  if (!listing.allowsReselling || listing.seller.isOwn) return null;
  if (!workspace?.hasPermission("products.manage") || !workspace.hasPermission("purchases.manage"))
    return null;
  const currencies = { currency: listing.currency, buyerCurrency: workspace.business.currency };
  if (currencies.currency !== currencies.buyerCurrency)
    return (
      <Banner
        tone="blue"
        icon="information-outline"
        message={t("sourcing.resale.otherCurrency", currencies)}
      />
    );
  return <ResaleRow businessId={workspace.businessId} listingId={listing.id} />;
}
