import type { NewCampaignInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconTile,
  ListRow,
  NoResultsState,
  PagedList,
  PickerField,
  SearchField,
  Sheet
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { useOwnListingListQuery } from "../../marketplace/queries";
import { ProductPicture } from "../../products/components/ProductPicture";

type Choice = { id: string; title: string } | null;

function ListingChoices({ onSelect }: { onSelect(choice: Choice): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <>
      <SearchField
        placeholder={t("campaigns.listing.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ListRow
        title={t("campaigns.listing.none")}
        leading={<IconTile icon="close" tone="blue" size={44} />}
        trailing={null}
        onPress={() => onSelect(null)}
      />
      <PagedList
        query={useOwnListingListQuery(search)}
        renderItem={listing => (
          <ListRow
            title={listing.title}
            subtitle={
              listing.visibility === "public"
                ? formatMoney(listing.price)
                : t("campaigns.listing.notPublic")
            }
            leading={<ProductPicture product={listing} />}
            trailing={null}
            disabled={listing.visibility !== "public"}
            onPress={() => onSelect(listing)}
          />
        )}
        emptyState={
          search ? (
            <NoResultsState search={search} onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t("campaigns.listing.emptyTitle")}
              message={t("campaigns.listing.emptyMessage")}
            />
          )
        }
      />
    </>
  );
}

export function ListingField({
  control,
  initialTitle
}: {
  control: Control<NewCampaignInput>;
  initialTitle: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "listingId" });
  const [title, setTitle] = useState(initialTitle);
  const [isOpen, setIsOpen] = useState(false);
  const label = t("campaigns.listing.label");

  function selectListing(choice: Choice): void {
    field.onChange(choice?.id ?? null);
    setTitle(choice?.title ?? null);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        isOptional
        valueLabel={title ?? t("campaigns.listing.none")}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} isTall onClose={() => setIsOpen(false)}>
          <ListingChoices onSelect={selectListing} />
        </Sheet>
      )}
    </>
  );
}
