import { enquiryInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, RowGroup } from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { ListingRow } from "../components/ListingRow";
import { useListingQuery, useSendEnquiry, type ListingDetail } from "../queries";

function EnquiryForm({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { mutateAsync } = useSendEnquiry(listing.id);
  const form = useSchemaForm(enquiryInputSchema, {
    id: useGeneratedId(),
    text: t("marketplace.enquiry.suggestion")
  });
  return (
    <FormScreen
      title={t("marketplace.enquiry.action")}
      subtitle={listing.sellerName}
      form={form}
      submitLabel={t("marketplace.enquiry.send")}
      onSubmit={async input => navigation.replace("Conversation", await mutateAsync(input))}
    >
      <RowGroup>
        <ListingRow listing={listing} onPress={goBack} />
      </RowGroup>
      <Card>
        <FormTextField
          control={form.control}
          name="text"
          label={t("marketplace.enquiry.message")}
          hint={t("marketplace.enquiry.hint", { name: listing.sellerName })}
          multiline
          selectTextOnFocus
        />
      </Card>
    </FormScreen>
  );
}

export function EnquiryScreen({ route }: ScreenProps<"Enquiry">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t("marketplace.enquiry.action")}
      query={useListingQuery(route.params.listingId)}
    >
      {listing => <EnquiryForm listing={listing} />}
    </QueryScreen>
  );
}
