import { idSchema, quantitySchema } from "@tradehall/shared";
import i18next from "i18next";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Banner, Card, Column, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { FormLocationField } from "../../documents/components/FormLocationField";
import { joinDetails } from "../../documents/documentDisplay";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { MatchField } from "../components/MatchField";
import { getBuyerName, getOrderTitle } from "../orderDisplay";
import { useOrderQuery, useTradeMutation, type OrderDetail } from "../queries";

const confirmationFormSchema = z.object({
  locationId: idSchema,
  lines: z.array(
    z
      .object({
        lineNumber: z.int(),
        orderedQty: z.string(),
        qty: quantitySchema,
        sellerProduct: z.object({ id: z.string(), name: z.string() }).nullable()
      })
      .superRefine(({ orderedQty, qty }, context) => {
        if (!(Number(qty) > Number(orderedQty))) return;
        const message = i18next.t("errors.CONFIRMATION_EXCEEDS_ORDER", { orderedQty });
        context.addIssue({ code: "custom", path: ["qty"], input: qty, params: { message } });
      })
  )
});

function ConfirmationForm({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { location, formatMoney, formatNumber } = useWorkspace();
  const { mutateAsync } = useTradeMutation<OrderDetail>();
  const form = useSchemaForm(confirmationFormSchema, {
    locationId: order.sellerLocationId ?? location.id,
    lines: order.lines
  });

  async function confirmOrder(values: z.infer<typeof confirmationFormSchema>): Promise<void> {
    const lines = values.lines.map(({ lineNumber, qty, sellerProduct }) => ({
      lineNumber,
      qty,
      productId: sellerProduct?.id ?? null
    }));
    await mutateAsync(api =>
      api.post("/businesses/{businessId}/market-orders/{orderId}/confirmation", {
        path: { businessId: order.sellerId, orderId: order.id },
        body: { locationId: values.locationId, lines }
      })
    );
    showToast(t("orders.confirm.done"));
    goBack();
  }

  return (
    <FormScreen
      title={t("orders.confirm.action")}
      subtitle={joinDetails([getOrderTitle(order), getBuyerName(order)])}
      form={form}
      submitLabel={t("orders.confirm.submit")}
      onSubmit={confirmOrder}
    >
      <Banner tone="blue" icon="information-outline" message={t("orders.confirm.message")} />
      {order.hasBuyerPrices && <Banner tone="amber" message={t("orders.confirm.buyerPrices")} />}
      <Card>
        {order.lines.map((line, index) => (
          <Column key={line.lineNumber} gap="sm">
            <FormDecimalField
              control={form.control}
              name={`lines.${index}.qty`}
              label={line.description}
              hint={joinDetails([
                t("orders.confirm.ordered", {
                  qty: formatNumber(line.orderedQty),
                  price: formatMoney(line.unitPrice)
                }),
                Number(line.discountPct) > 0 &&
                  t("documents.line.off", { percent: formatNumber(line.discountPct) })
              ])}
            />
            {!line.listingId && (
              <Controller
                control={form.control}
                name={`lines.${index}.sellerProduct`}
                render={({ field }) => (
                  <MatchField
                    businessId={order.sellerId}
                    label={t("orders.match.yourProduct", { title: line.description })}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            )}
          </Column>
        ))}
        <FormLocationField control={form.control} name="locationId" />
      </Card>
    </FormScreen>
  );
}

export function ConfirmOrderScreen({ route }: ScreenProps<"ConfirmOrder">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("orders.confirm.action")} query={useOrderQuery(route.params.orderId)}>
      {order => <ConfirmationForm order={order} />}
    </QueryScreen>
  );
}
