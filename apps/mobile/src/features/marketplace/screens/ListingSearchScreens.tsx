import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SearchField, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { CartButton } from "../components/CartButton";
import { ListingSearchSection } from "../components/ListingSearchSection";
import { useShareListing, useSupplierQuery, type ListingSummary } from "../queries";

function ListingSearch(props: {
  sellerId?: string;
  onSelect?(listing: ListingSummary): void;
}): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <SearchField
        placeholder={t("marketplace.search.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ListingSearchSection {...props} search={search} onClearSearch={() => setSearchText("")} />
    </>
  );
}

export function SupplierListingsScreen({ route }: ScreenProps<"SupplierListings">): ReactElement {
  const { t } = useTranslation();
  const { supplierId } = route.params;
  const supplier = useSupplierQuery(supplierId).data;
  return (
    <Screen
      title={supplier?.name ?? t("marketplace.suppliers.listings")}
      actions={supplier?.isOwn === false && <CartButton sellerId={supplierId} />}
    >
      <ListingSearch sellerId={supplierId} />
    </Screen>
  );
}

export function ShareListingScreen({ route }: ScreenProps<"ShareListing">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showErrorToast } = useFeedback();
  const { conversationId, sellerId } = route.params;
  const { mutate } = useShareListing({ id: useGeneratedId(), conversationId });
  return (
    <Screen title={t("marketplace.share")}>
      <ListingSearch
        sellerId={sellerId}
        onSelect={({ id }) => mutate(id, { onSuccess: goBack, onError: showErrorToast })}
      />
    </Screen>
  );
}
