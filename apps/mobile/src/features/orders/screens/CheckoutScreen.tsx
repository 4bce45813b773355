import { hasPermission } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Card, Chips, Column, Section, SelectField, Text } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useMembershipsQuery, type Member } from "../../business/queries";
import { getOpenLocations, useWorkspaceQuery } from "../../business/workspace";
import { useCarts } from "../../marketplace/cartStore";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import {
  checkoutFormSchema,
  getBuyerValues,
  toMatchInput,
  type BuyerValues,
  type CheckoutValues
} from "../checkoutForm";
import { CartLines, CartNotices } from "../components/CartLines";
import { FulfilmentSection, MatchSection } from "../components/CheckoutSections";
import { useTradeMutation, type CartPreview, type OrderDetail } from "../queries";
import { useCartReview } from "../useCartReview";
import { EmptyCartScreen } from "./CartScreens";

interface CheckoutFormProps {
  sellerId: string;
  /** The memberships that the user may buy for. */
  members: Member[];
  firstPreview: CartPreview;
}

function CheckoutForm({ sellerId, members, firstPreview }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const id = useGeneratedId();
  const workspace = useWorkspaceQuery().data;
  const { clearCart } = useCarts();
  const { mutateAsync } = useTradeMutation<OrderDetail>();
  const findMember = (businessId: string | null | undefined): Member | undefined =>
    members.find(({ business }) => business.id === businessId);
  const form = useSchemaForm(checkoutFormSchema, {
    ...getBuyerValues(findMember(workspace?.businessId), workspace?.location.id),
    fulfilmentMethod: "delivery",
    collectionPointId: firstPreview.collectionPoints[0]?.id ?? null,
    note: "",
    matches: {}
  });
  const [buyerBusinessId, locationId] = useWatch({
    control: form.control,
    name: ["buyerBusinessId", "locationId"]
  });
  const member = findMember(buyerBusinessId);
  const locations = member ? getOpenLocations(member) : [];
  const { query, lines, isOrderable } = useCartReview(sellerId, buyerBusinessId);
  const preview = query.data ?? firstPreview;
  const { currency, total } = preview;
  const { formatMoney } = useTradeFormatters(currency);
  const isLinked = member?.business.currency === currency;

  function selectBuyer(buyer: BuyerValues): void {
    const { matches, ...values } = form.getValues();
    const isSameBusiness = buyer.buyerBusinessId === buyerBusinessId;
    form.reset(
      { ...values, ...buyer, matches: isSameBusiness ? matches : {} },
      { keepDefaultValues: true }
    );
  }

  async function placeOrder({ matches, ...values }: CheckoutValues): Promise<void> {
    const body = {
      ...values,
      id,
      sellerId,
      buyerBusiness: buyerBusinessId && locationId ? { id: buyerBusinessId, locationId } : null,
      lines: lines.map(({ listing: { id: listingId }, qty }) => {
        const match = matches[listingId];
        return { listingId, qty, match: match && toMatchInput(match) };
      }),
      expectedTotal: total
    };
    await mutateAsync(api => api.post("/market-orders", { body }));
    navigation.popToTop();
    navigation.navigate("MarketOrder", { orderId: id });
    clearCart(sellerId);
  }

  return (
    <FormScreen
      title={t("orders.checkout.title")}
      subtitle={lines[0]?.listing.sellerName}
      form={form}
      submitLabel={t("orders.checkout.submit", { total: formatMoney(total) })}
      isSubmitDisabled={!isOrderable}
      onSubmit={placeOrder}
    >
      <CartNotices lines={lines} />
      {members.length > 0 && (
        <Section title={t("orders.checkout.buyer")}>
          <Card>
            <Column gap="xs">
              <Chips<string | null>
                layout="inline"
                options={[
                  ...members.map(({ business }) => ({ value: business.id, label: business.name })),
                  { value: null, label: t("orders.checkout.myself") }
                ]}
                value={buyerBusinessId}
                onChange={businessId => selectBuyer(getBuyerValues(findMember(businessId)))}
              />
              {isLinked && <Text variant="secondary">{t("orders.checkout.businessHint")}</Text>}
            </Column>
            {member && !isLinked && (
              <Banner
                tone="amber"
                message={t("orders.unlinked.order", {
                  currency,
                  buyerCurrency: member.business.currency
                })}
              />
            )}
            {locations.length > 1 && (
              <SelectField<string>
                label={t("documents.location")}
                options={locations.map(location => ({ value: location.id, label: location.name }))}
                value={locationId}
                onChange={value => selectBuyer(getBuyerValues(member, value))}
              />
            )}
          </Card>
        </Section>
      )}
      {member && isLinked && query.data && !query.isPlaceholderData && (
        <MatchSection form={form} preview={preview} member={member} />
      )}
      <FulfilmentSection form={form} preview={preview} />
      <Section title={t("orders.items")}>
        <CartLines lines={lines} preview={preview} />
      </Section>
      {query.error && <Banner message={describeError(query.error)} />}
      <Text variant="secondary" align="center">
        {t("orders.checkout.paymentHint")}
      </Text>
    </FormScreen>
  );
}

export function CheckoutScreen({ route }: ScreenProps<"MarketCheckout">): ReactElement {
  const { t } = useTranslation();
  const { sellerId } = route.params;
  const { query, lines } = useCartReview(sellerId, null);
  const membershipsQuery = useMembershipsQuery();
  const title = t("orders.checkout.title");
  if (lines.length === 0) return <EmptyCartScreen />;
  return (
    <QueryScreen title={title} query={membershipsQuery}>
      {members => (
        <QueryScreen title={title} query={query}>
          {preview => (
            <CheckoutForm
              sellerId={sellerId}
              members={members.filter(member => hasPermission(member, "purchases.manage"))}
              firstPreview={preview}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
