import {
  calculateAccountCredit,
  calculateRefundShare,
  quantitySchema,
  refundFieldsSchema,
  sumTotals
} from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useWatch, useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormChips,
  FormDecimalField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import {
  Banner,
  Button,
  Card,
  Gutter,
  ListRow,
  RowGroup,
  Section,
  useFeedback
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { readTypedAmount } from "../amountInput";
import { useCatalogQuery } from "../catalogStore";
import { METHOD_STYLES } from "../payment";
import { useRefundSale } from "../queries";
import type { Receipt } from "../receipt";
import type { Shift } from "../registerStore";
import { QuantityStepper } from "./QuantityStepper";

type SoldLine = Receipt["lines"][number];
type FormValues = z.infer<typeof refundFieldsSchema> & { quantities: (string | null)[] };

// A larger, fractional or measured quantity is typed instead.
const MAX_STEPPED_QUANTITY = 12;

function getRemainingQuantity(line: SoldLine): Big {
  return new Big(line.qty).minus(line.refundedQty);
}

interface RefundLineRowProps {
  line: SoldLine;
  index: number;
  isMeasured: boolean;
  control: Control<FormValues>;
}

function RefundLineRow({ line, index, isMeasured, control }: RefundLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const name = `quantities.${index}` as const;
  const { field } = useController({ control, name });
  const remaining = getRemainingQuantity(line);
  const hint = t("pos.refund.remaining", {
    quantity: formatNumber(remaining),
    total: formatNumber(line.qty)
  });

  function stepQuantity(delta: number): void {
    const quantity = new Big(readTypedAmount(field.value)).plus(delta);
    if (quantity.gte(0) && quantity.lte(remaining)) field.onChange(quantity.toFixed());
  }

  const isTyped = isMeasured || !remaining.mod(1).eq(0) || remaining.gt(MAX_STEPPED_QUANTITY);
  if (isTyped && remaining.gt(0)) {
    return (
      <Gutter>
        <FormDecimalField
          control={control}
          name={name}
          label={t("pos.refund.quantity", { name: line.description })}
          hint={hint}
        />
      </Gutter>
    );
  }
  return (
    <ListRow
      title={line.description}
      subtitle={remaining.gt(0) ? hint : t("pos.receipt.refunded")}
      trailing={
        remaining.gt(0) && (
          <QuantityStepper
            productName={line.description}
            quantity={readTypedAmount(field.value)}
            onStep={stepQuantity}
          />
        )
      }
    />
  );
}

function listChosenLines(
  receipt: Receipt,
  quantities: FormValues["quantities"]
): { line: SoldLine; lineNumber: number; qty: string }[] {
  return receipt.lines
    .map((line, index) => ({
      line,
      lineNumber: index + 1,
      qty: readTypedAmount(quantities[index])
    }))
    .filter(({ qty }) => new Big(qty).gt(0));
}

export function RefundForm({ receipt, shift }: { receipt: Receipt; shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney, formatNumber } = useWorkspace();
  const { device, haptics } = useServices();
  const { showToast } = useFeedback();
  const goBack = useGoBack();
  const productsById = useCatalogQuery(business.id, shift.locationId).data;
  const refundSale = useRefundSale(receipt.id);
  const [id] = useState(() => device.generateId());
  const form = useSchemaForm<FormValues>(
    refundFieldsSchema.extend({ quantities: z.array(quantitySchema.nullable()) }),
    {
      quantities: receipt.lines.map(() => "0"),
      method: receipt.tenders.some(tender => tender.method === "card") ? "card" : "cash",
      restocksItems: true,
      note: ""
    }
  );
  const { control } = form;
  const chosenLines = listChosenLines(receipt, useWatch({ control, name: "quantities" }));
  const shares = chosenLines.map(({ line, qty }) =>
    calculateRefundShare(line, qty, business.currency)
  );
  const { total } = sumTotals(shares, business.currency);
  const accountCredit = new Big(calculateAccountCredit(receipt, total, business.currency));

  function selectEverything(): void {
    receipt.lines.forEach((line, index) =>
      form.setValue(`quantities.${index}`, getRemainingQuantity(line).toFixed(), {
        shouldDirty: true
      })
    );
  }

  async function submitRefund({ method, restocksItems, note }: FormValues): Promise<void> {
    const excess = chosenLines.find(({ line, qty }) => getRemainingQuantity(line).lt(qty));
    if (excess) {
      const message = t("pos.refund.tooMany", {
        quantity: formatNumber(getRemainingQuantity(excess.line))
      });
      return form.setError(`quantities.${excess.lineNumber - 1}`, { message });
    }
    const lines = chosenLines.map(({ lineNumber, qty }) => ({ lineNumber, qty }));
    await refundSale.mutateAsync({ id, shift, lines, method, restocksItems, note });
    haptics.playFeedback("success");
    showToast(t("pos.refund.done", { amount: formatMoney(total) }));
    goBack();
  }

  return (
    <FormScreen
      title={t("pos.refund.title")}
      subtitle={receipt.number}
      form={form}
      submitLabel={t("pos.refund.submit", { amount: formatMoney(total) })}
      isSubmitDisabled={chosenLines.length === 0}
      onSubmit={submitRefund}
    >
      <Section title={t("pos.refund.items")}>
        <RowGroup>
          {receipt.lines.map((line, index) => (
            <RefundLineRow
              key={index}
              line={line}
              index={index}
              isMeasured={(productsById?.get(line.productId)?.unit ?? "each") !== "each"}
              control={control}
            />
          ))}
        </RowGroup>
        <Button label={t("pos.refund.all")} variant="tonal" onPress={selectEverything} />
      </Section>
      {accountCredit.gt(0) && (
        <Banner
          {...METHOD_STYLES.account}
          message={t("pos.refund.accountCredit", {
            amount: formatMoney(accountCredit),
            name: receipt.contactName
          })}
        />
      )}
      <Card>
        {(accountCredit.eq(0) || accountCredit.lt(total)) && (
          <Section title={t("pos.refund.method")}>
            <FormChips
              control={control}
              name="method"
              options={refundFieldsSchema.shape.method.options.map(value => ({
                value,
                label: t(`pos.methods.${value}`)
              }))}
            />
          </Section>
        )}
        <FormSwitch
          control={control}
          name="restocksItems"
          label={t("pos.refund.restock")}
          hint={t("pos.refund.restockHint")}
        />
        <FormTextField control={control} name="note" label={t("pos.refund.note")} isOptional />
      </Card>
    </FormScreen>
  );
}
