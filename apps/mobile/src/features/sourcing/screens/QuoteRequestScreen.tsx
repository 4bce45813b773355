import { calculateDocumentTotals } from "@tradehall/shared";
import { addDays } from "date-fns/addDays";
import type { ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Banner, Card, Column, Row, Text, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { MatchField } from "../../orders/components/MatchField";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useRequestMutation, useRequestQuery, type RequestDetail } from "../queries";
import {
  quotationFormSchema,
  quotationLineFormSchema,
  toQuotationInput,
  type QuotationValues
} from "../quotationForm";

const DEFAULT_VALID_DAY_COUNT = 14;

function QuotationForm({ request }: { request: RequestDetail }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business, businessId, formatMoney, toCalendarDay } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const { mutateAsync } = useRequestMutation();
  const { isTaxRegistered, pricesIncludeTax } = business;
  const sent = request.quotations.find(({ seller }) => seller.id === businessId);
  const now = new Date();
  const form = useSchemaForm(quotationFormSchema, {
    lines: request.lines.map(({ lineNumber, qty }) => ({
      lineNumber,
      qty,
      unitPrice: null,
      taxRate: isTaxRegistered ? business.defaultTaxRate : "0",
      product: null,
      ...sent?.lines.find(line => line.lineNumber === lineNumber)
    })),
    leadDayCount: sent?.leadDayCount.toString(),
    validUntil:
      sent?.status === "sent"
        ? sent.validUntil
        : toCalendarDay(addDays(now, DEFAULT_VALID_DAY_COUNT)),
    note: sent?.note ?? ""
  });
  const { control } = form;
  const pricedLines = useWatch({ control, name: "lines" }).flatMap(({ unitPrice, ...line }) =>
    unitPrice && quotationLineFormSchema.safeParse({ ...line, unitPrice }).success
      ? { ...line, unitPrice, discountPct: "0" }
      : []
  );
  const { total } = calculateDocumentTotals({ ...business, lines: pricedLines });
  const priceKind = pricesIncludeTax ? "grossPrice" : "netPrice";

  async function sendQuotation(values: QuotationValues): Promise<void> {
    await mutateAsync(api =>
      api.put("/businesses/{businessId}/sourcing-requests/{requestId}/quotation", {
        path: { businessId, requestId: request.id },
        body: toQuotationInput(values)
      })
    );
    showToast(t("sourcing.quote.done", { name: request.buyerName }));
    goBack();
  }

  return (
    <FormScreen
      title={t(sent ? "sourcing.quote.edit" : "sourcing.quote.title")}
      subtitle={t("sourcing.quote.from", { name: business.name })}
      form={form}
      submitLabel={t("sourcing.quote.submit", { total: formatMoney(total) })}
      onSubmit={sendQuotation}
    >
      <Banner tone="blue" icon="information-outline" message={t("sourcing.quote.hint")} />
      {request.lines.map(({ lineNumber, description, qty, unit }, index) => (
        <Card key={lineNumber}>
          <Row gap="md">
            <Column isFlexible>
              <Text variant="rowTitle">{description}</Text>
            </Column>
            <Text color="textSecondary">{formatQuantity(qty, unit)}</Text>
          </Row>
          <Row gap="md" align="flex-start">
            <Column isFlexible>
              <FormDecimalField
                control={control}
                name={`lines.${index}.unitPrice`}
                label={t(`sourcing.quote.${isTaxRegistered ? priceKind : "price"}`)}
                aria-label={t("sourcing.quote.priceNamed", { description })}
                suffix={business.currency}
              />
            </Column>
            {isTaxRegistered && (
              <Column isFlexible>
                <FormDecimalField
                  control={control}
                  name={`lines.${index}.taxRate`}
                  label={t("sourcing.taxRate")}
                  isPercentage
                />
              </Column>
            )}
          </Row>
          <Controller
            control={control}
            name={`lines.${index}.product`}
            render={({ field }) => (
              <MatchField
                businessId={businessId}
                label={t("sourcing.quote.product")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      ))}
      <Card>
        <FormDecimalField
          control={control}
          name="leadDayCount"
          label={t("sourcing.quote.leadDayCount")}
          inputMode="numeric"
        />
        <FormDateField
          control={control}
          name="validUntil"
          label={t("sourcing.quotation.validUntil")}
          minDate={toCalendarDay(now)}
        />
        <FormTextField
          control={control}
          name="note"
          label={t("sourcing.quote.note")}
          isOptional
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export function QuoteRequestScreen({ route }: ScreenProps<"QuoteRequest">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("sourcing.quote.title")} query={useRequestQuery(route.params.requestId)}>
      {request => <QuotationForm request={request} />}
    </QueryScreen>
  );
}
