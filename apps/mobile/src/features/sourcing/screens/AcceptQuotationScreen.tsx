import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Card, SelectField, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useMembershipsQuery, type Member } from "../../business/queries";
import { getOpenLocations, useWorkspaceQuery } from "../../business/workspace";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { checkoutFormSchema, getBuyerValues, type CheckoutValues } from "../../orders/checkoutForm";
import { FulfilmentSection } from "../../orders/components/CheckoutSections";
import { useTradeMutation, type OrderDetail } from "../../orders/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import {
  QuotationContent,
  QuotationLoader,
  type QuotationProps
} from "../components/QuotationContent";
import { useRefreshRequests } from "../queries";

function AcceptanceForm({
  request,
  quotation,
  member
}: QuotationProps & { member: Member | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const id = useGeneratedId();
  const { currency, collectionPoints } = quotation;
  const { formatMoney } = useTradeFormatters(currency);
  const { mutateAsync } = useTradeMutation<OrderDetail>();
  const refreshRequests = useRefreshRequests();
  const [firstQuotationId] = useState(quotation.id);
  const form = useSchemaForm(checkoutFormSchema, {
    ...getBuyerValues(member, useWorkspaceQuery().data?.location.id),
    fulfilmentMethod: "delivery",
    collectionPointId: collectionPoints[0]?.id ?? null,
    note: "",
    matches: {}
  });
  const locationId = useWatch({ control: form.control, name: "locationId" });
  const locations = member ? getOpenLocations(member) : [];
  const buyerCurrency = member?.business.currency ?? currency;

  function selectLocation(selectedId: string): void {
    form.reset(
      { ...form.getValues(), ...getBuyerValues(member, selectedId) },
      { keepDefaultValues: true }
    );
  }

  async function placeOrder(values: CheckoutValues): Promise<void> {
    const path = { requestId: request.id };
    const body = { ...values, id, quotationId: quotation.id };
    await mutateAsync(api =>
      api.post("/sourcing-requests/{requestId}/acceptance", { path, body })
    ).finally(refreshRequests);
    navigation.replace("MarketOrder", { orderId: id });
  }

  return (
    <FormScreen
      title={t("sourcing.accept.title")}
      subtitle={quotation.seller.name}
      form={form}
      submitLabel={t("orders.checkout.submit", { total: formatMoney(quotation.total) })}
      isSubmitDisabled={!request.canManage || quotation.status !== "sent"}
      onSubmit={placeOrder}
    >
      {quotation.id !== firstQuotationId && (
        <Banner tone="amber" message={t("sourcing.accept.revised")} />
      )}
      <QuotationContent request={request} quotation={quotation} />
      {buyerCurrency !== currency && (
        <Banner tone="amber" message={t("orders.unlinked.order", { currency, buyerCurrency })} />
      )}
      {locations.length > 1 && (
        <Card>
          <SelectField<string>
            label={t("documents.location")}
            options={locations.map(location => ({ value: location.id, label: location.name }))}
            value={locationId}
            onChange={selectLocation}
          />
        </Card>
      )}
      <FulfilmentSection form={form} preview={quotation} />
      <Text variant="secondary" align="center">
        {t("sourcing.accept.hint")}
      </Text>
    </FormScreen>
  );
}

export function AcceptQuotationScreen({ route }: ScreenProps<"AcceptQuotation">): ReactElement {
  const { t } = useTranslation();
  const title = t("sourcing.accept.title");
  return (
    <QueryScreen title={title} query={useMembershipsQuery()}>
      {members => (
        <QuotationLoader title={title} {...route.params}>
          {props => (
            <AcceptanceForm
              {...props}
              member={members.find(({ business }) => business.id === props.request.buyerBusinessId)}
            />
          )}
        </QuotationLoader>
      )}
    </QueryScreen>
  );
}
