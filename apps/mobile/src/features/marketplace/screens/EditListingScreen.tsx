import {
  LISTING_CATEGORIES,
  LISTING_VISIBILITIES,
  listingInputSchema,
  type ListingInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormDecimalField,
  FormScreen,
  FormSelect,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import {
  Banner,
  Card,
  Column,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  Text,
  useFeedback
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useProductQuery, type Product } from "../../products/queries";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useProductListingQuery, useSaveListing, type OwnListing } from "../queries";

interface ListingFormProps {
  product: Product;
  listing: OwnListing | null;
}

function ListingForm({ product, listing }: ListingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business, formatMoney } = useWorkspace();
  const { formatUnit } = useQuantityFormatters();
  const { mutateAsync } = useSaveListing(product.id);
  const form = useSchemaForm(
    listingInputSchema,
    listing ?? {
      title: product.name,
      description: "",
      price: product.price,
      minQty: "1",
      visibility: "public",
      allowsReselling: false
    }
  );
  const { control } = form;
  const visibility = useWatch({ control, name: "visibility" });
  const isShown =
    listing && listing.visibility !== "hidden" && !listing.isRemoved && !listing.isArchived;

  async function saveListing(input: ListingInput): Promise<void> {
    await mutateAsync(input);
    showToast(t("marketplace.form.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t(listing ? "marketplace.form.editTitle" : "marketplace.form.newTitle")}
      actions={
        isShown && (
          <IconButton
            icon="eye-outline"
            label={t("marketplace.form.view")}
            onPress={() => navigation.navigate("Listing", { listingId: listing.id })}
          />
        )
      }
      form={form}
      submitLabel={t(listing ? "common.save" : "marketplace.form.publish")}
      isSubmitDisabled={listing?.isRemoved}
      onSubmit={saveListing}
    >
      {listing?.isRemoved && <Banner message={t("errors.LISTING_REMOVED")} />}
      {product.isArchived && <Banner tone="amber" message={t("marketplace.form.archived")} />}
      <RowGroup>
        <ListRow
          title={product.name}
          subtitle={t("marketplace.form.photos", { count: product.photos.length })}
          leading={<ProductPicture product={product} />}
          onPress={() => navigation.navigate("ProductDetail", { productId: product.id })}
        />
      </RowGroup>
      <Card>
        <FormTextField control={control} name="title" label={t("marketplace.form.title")} />
        <FormTextField
          control={control}
          name="description"
          label={t("marketplace.form.description")}
          isOptional
          multiline
        />
        <FormSelect
          control={control}
          name="category"
          label={t("marketplace.form.category")}
          options={LISTING_CATEGORIES.map(value => ({
            value,
            label: t(`marketplace.categories.${value}`)
          }))}
        />
      </Card>
      <Card>
        <FormDecimalField
          control={control}
          name="price"
          label={t("marketplace.form.price")}
          suffix={business.currency}
          hint={t(
            `marketplace.form.${business.pricesIncludeTax || !business.isTaxRegistered ? "priceHint" : "netPriceHint"}`,
            {
              price: formatMoney(product.price)
            }
          )}
        />
        <FormDecimalField
          control={control}
          name="minQty"
          label={t("marketplace.form.minQty")}
          suffix={formatUnit(product.unit)}
        />
      </Card>
      <Section title={t("marketplace.form.visibility")}>
        <Card>
          <Column gap="xs">
            <FormChips
              control={control}
              name="visibility"
              options={LISTING_VISIBILITIES.map(value => ({
                value,
                label: t(`marketplace.states.${value}`)
              }))}
            />
            <Text variant="secondary">{t(`marketplace.visibilityHints.${visibility}`)}</Text>
          </Column>
          <FormSwitch
            control={control}
            name="allowsReselling"
            label={t("marketplace.form.allowsReselling")}
            hint={t("marketplace.form.allowsResellingHint")}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function EditListingScreen({ route }: ScreenProps<"EditListing">): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const listingQuery = useProductListingQuery(productId);
  const title = t("marketplace.listing.title");
  return (
    <QueryScreen title={title} query={useProductQuery(productId)}>
      {product => (
        <QueryScreen title={title} query={listingQuery}>
          {({ listing }) => <ListingForm product={product} listing={listing} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
