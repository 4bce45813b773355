import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  StatusBadge
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { ListingRow } from "../components/ListingRow";
import { ProductPickerSheet } from "../components/ProductPickerSheet";
import { useOwnListingListQuery, type OwnListing } from "../queries";

const STATE_TONES = {
  public: "green",
  connections: "blue",
  hidden: "violet",
  archived: "amber",
  removed: "red"
} as const;

function getListingState(listing: OwnListing): keyof typeof STATE_TONES {
  if (listing.isRemoved) return "removed";
  return listing.isArchived ? "archived" : listing.visibility;
}

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { businessId } = useWorkspace();
  const [searchText, setSearchText] = useState("");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const publishAction = {
    label: t("marketplace.own.publish"),
    requiresConnection: true,
    onPress: () => setIsPickerOpen(true)
  };

  function editListing(productId: string): void {
    setIsPickerOpen(false);
    navigation.navigate("EditListing", { productId });
  }

  function renderListing(listing: OwnListing): ReactElement {
    const state = getListingState(listing);
    return (
      <ListingRow
        listing={listing}
        isSellerHidden
        badge={<StatusBadge label={t(`marketplace.states.${state}`)} tone={STATE_TONES[state]} />}
        onPress={() => editListing(listing.productId)}
      />
    );
  }

  return (
    <Screen
      title={t("marketplace.own.title")}
      actions={<IconButton icon="plus" {...publishAction} />}
    >
      <SearchField
        placeholder={t("marketplace.search.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={useOwnListingListQuery(search)}
        renderItem={renderListing}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="tag-outline"
              title={t("marketplace.own.emptyTitle")}
              message={t("marketplace.own.emptyMessage")}
              action={{ ...publishAction, label: t("marketplace.own.chooseProduct") }}
            />
          )
        }
      />
      {isPickerOpen && (
        <ProductPickerSheet
          title={t("marketplace.own.chooseProduct")}
          businessId={businessId}
          onSelect={product => editListing(product.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
