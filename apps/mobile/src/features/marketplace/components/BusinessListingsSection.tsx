import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup, Section, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspaceQuery } from "../../business/workspace";
import { useAddSupplierContact } from "../../orders/queries";
import { SettingsRow } from "../../settings/components/SettingsRow";
import type { BusinessProfile } from "../../social/businessQueries";
import { useListingSearchQuery, useSupplierQuery, type Supplier } from "../queries";
import { ListingRow } from "./ListingRow";
import { RatingLabel } from "./Stars";

const SHOWN_LISTING_COUNT = 3;

function PurchaseOrderRow(props: { businessId: string; supplier: Supplier }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showErrorToast } = useFeedback();
  const { mutate, isPending } = useAddSupplierContact(props.businessId);
  return (
    <SettingsRow
      icon="cart-outline"
      tone="orange"
      title={t("marketplace.suppliers.writeOrder")}
      subtitle={t("marketplace.suppliers.writeOrderHint")}
      disabled={isPending}
      onPress={() =>
        mutate(props.supplier.id, {
          onError: showErrorToast,
          onSuccess: ({ contactId }) =>
            navigation.navigate("NewDocument", {
              side: "purchases",
              kind: "purchaseOrder",
              contactId
            })
        })
      }
    />
  );
}

export function BusinessListingsSection({
  business
}: {
  business: BusinessProfile;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const supplierId = business.id;
  const listings = useListingSearchQuery({ sellerId: supplierId }, "").data ?? [];
  const supplier = useSupplierQuery(supplierId).data;
  const workspace = useWorkspaceQuery().data;
  if (!supplier || (listings.length === 0 && supplier.rating.count === 0)) return null;
  const canWriteOrder =
    !supplier.isOwn &&
    workspace?.hasPermission("purchases.manage") &&
    workspace.business.currency === supplier.currency;

  return (
    <Section title={t("marketplace.suppliers.listings")}>
      <RowGroup isFullWidth>
        {listings.slice(0, SHOWN_LISTING_COUNT).map(listing => (
          <ListingRow key={listing.id} listing={listing} isSellerHidden />
        ))}
        {listings.length > SHOWN_LISTING_COUNT && (
          <SettingsRow
            icon="tag-multiple-outline"
            tone="green"
            title={t("marketplace.suppliers.allListings")}
            onPress={() => navigation.navigate("SupplierListings", { supplierId })}
          />
        )}
        {supplier.rating.count > 0 && (
          <SettingsRow
            icon="star-outline"
            tone="amber"
            title={t("marketplace.ratings.title")}
            subtitle={t("marketplace.ratings.source")}
            trailing={<RatingLabel rating={supplier.rating} />}
            onPress={() => navigation.navigate("Ratings", { supplierId })}
          />
        )}
        {workspace && canWriteOrder && (
          <PurchaseOrderRow businessId={workspace.businessId} supplier={supplier} />
        )}
      </RowGroup>
    </Section>
  );
}
