import { calculateResalePrice, resaleInputSchema, resaleTermsSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, Column, RowGroup, useFeedback, ValueRow } from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { ListingRow } from "../../marketplace/components/ListingRow";
import { useListingQuery, type ListingDetail } from "../../marketplace/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useResellListing } from "../queries";

const DEFAULT_MARKUP_PCT = "30";
const resaleFormSchema = resaleInputSchema.omit({ expectedListingPrice: true });

function ResaleForm({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business, formatMoney } = useWorkspace();
  const { mutateAsync } = useResellListing();
  const { isTaxRegistered, pricesIncludeTax } = business;
  const isGood = listing.type === "good";
  const form = useSchemaForm(resaleFormSchema, {
    id: useGeneratedId(),
    listingId: listing.id,
    name: listing.title,
    unitsPerPack: "1",
    markupPct: DEFAULT_MARKUP_PCT,
    taxRate: isTaxRegistered ? listing.taxRate : "0",
    reorderLevel: isGood ? "0" : null
  });
  const { control } = form;
  const terms = resaleTermsSchema.safeParse(useWatch({ control })).data;
  const pricing = terms && calculateResalePrice(listing, business, terms);
  const priceKind = pricesIncludeTax ? "grossPrice" : "netPrice";

  return (
    <FormScreen
      title={t("sourcing.resale.title")}
      subtitle={business.name}
      form={form}
      submitLabel={t("sourcing.resale.submit")}
      onSubmit={async values => {
        const { productId } = await mutateAsync({ ...values, expectedListingPrice: listing.price });
        showToast(t("sourcing.resale.done"));
        navigation.replace("ProductDetail", { productId });
      }}
    >
      <RowGroup>
        <ListingRow listing={listing} onPress={goBack} />
      </RowGroup>
      <Card>
        <FormTextField control={control} name="name" label={t("sourcing.resale.name")} />
        {isGood && (
          <FormDecimalField
            control={control}
            name="unitsPerPack"
            label={t("orders.match.unitsPerPack")}
            hint={t("sourcing.resale.unitsHint")}
          />
        )}
        <FormDecimalField
          control={control}
          name="markupPct"
          label={t("sourcing.resale.markup")}
          suffix="%"
        />
        {isTaxRegistered && (
          <FormDecimalField
            control={control}
            name="taxRate"
            label={t("sourcing.taxRate")}
            isPercentage
          />
        )}
        {pricing && (
          <Column gap="sm">
            <ValueRow label={t("sourcing.resale.cost")} value={formatMoney(pricing.cost)} />
            <ValueRow
              label={t(`sourcing.resale.${isTaxRegistered ? priceKind : "price"}`)}
              value={formatMoney(pricing.price)}
              isStrong
            />
          </Column>
        )}
      </Card>
      {isGood && (
        <Card>
          <FormDecimalField
            control={control}
            name="reorderLevel"
            label={t("sourcing.resale.reorderLevel")}
            hint={t("sourcing.resale.reorderHint", { name: listing.sellerName })}
            isOptional
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function ResellListingScreen({ route }: ScreenProps<"ResellListing">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("sourcing.resale.title")} query={useListingQuery(route.params.listingId)}>
      {listing => <ResaleForm listing={listing} />}
    </QueryScreen>
  );
}
