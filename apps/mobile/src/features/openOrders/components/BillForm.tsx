import {
  calculateItemTotals,
  getUnpaidQty,
  MAX_TENDER_COUNT,
  toAmountString
} from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, useFormSubmission, useSchemaForm } from "../../../components/form";
import {
  Button,
  Card,
  Chips,
  Divider,
  ListRow,
  RowGroup,
  ScreenFooter,
  ScrollContent,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { createPayableSchema, readTypedAmount } from "../../pos/amountInput";
import type { Cart } from "../../pos/cart";
import { PaymentSheet } from "../../pos/components/PaymentSheet";
import { ReceiptRows } from "../../pos/components/ReceiptRows";
import type { Payment } from "../../pos/payment";
import { buildTotalRows } from "../../pos/receipt";
import type { Shift } from "../../pos/registerStore";
import { formatItemTitle } from "../orderDisplay";
import type { OpenOrder, OrderItem } from "../queries";
import type { OrderPayment, PaymentDraft } from "../useOrderPayment";
import { CountField, CountStepper } from "./CountStepper";
import { EqualSharesSheet } from "./EqualSharesSheet";

const SPLIT_MODES = ["whole", "items", "equal"] as const;
const TIP_RATES = ["0.05", "0.1", "0.15"];
const MIN_SHARE_COUNT = 2;

/** What the payment sheet charges. It is fixed when the sheet opens, whatever other waiters do. */
type Charge = Pick<PaymentDraft, "items" | "tip"> & { total: string; itemCount: number };

interface BillFormProps {
  order: OpenOrder;
  shift: Shift;
  payment: OrderPayment;
}

export function BillForm({ order, shift, payment }: BillFormProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { business, formatMoney, formatPercent } = workspace;
  const [mode, setMode] = useState<(typeof SPLIT_MODES)[number]>("whole");
  const [chosenQuantities, setChosenQuantities] = useState<Record<string, number>>({});
  const [shareCount, setShareCount] = useState(
    Math.min(MAX_TENDER_COUNT, Math.max(MIN_SHARE_COUNT, order.coverCount))
  );
  // Null stands for a typed amount.
  const [tipRate, setTipRate] = useState<string | null>("0");
  const [customer, setCustomer] = useState<Cart["customer"]>(null);
  const [charge, setCharge] = useState<Charge | null>(null);
  const form = useSchemaForm(z.object({ tip: createPayableSchema(business.currency).nullable() }), {
    tip: null
  });
  const typedTip = readTypedAmount(useWatch({ control: form.control, name: "tip" }));

  const unpaidItems = order.items.filter(item => getUnpaidQty(item) > 0);
  const getQty = (item: OrderItem): number =>
    mode === "items"
      ? Math.min(chosenQuantities[item.id] ?? 0, getUnpaidQty(item))
      : getUnpaidQty(item);
  const items = unpaidItems
    .map(item => ({ id: item.id, qty: getQty(item) }))
    .filter(item => item.qty > 0);
  const totals = calculateItemTotals(business, unpaidItems, getQty);
  const tip = toAmountString(
    tipRate ? new Big(totals.total).times(tipRate) : typedTip,
    business.currency
  );
  const total = toAmountString(new Big(totals.total).plus(tip), business.currency);

  const { submitForm } = useFormSubmission(form, async () =>
    setCharge({ items, tip, total, itemCount: items.reduce((count, item) => count + item.qty, 0) })
  );

  function changeTipRate(rate: string | null): void {
    setTipRate(rate);
    form.reset();
  }

  async function payCharge(tenders: Payment): Promise<void> {
    if (!charge) return;
    await payment.takePayment({
      ...tenders,
      shift,
      items: charge.items,
      tip: charge.tip,
      contactId: customer?.id ?? null
    });
    setCharge(null);
  }

  const sheetProps = { isBusy: payment.isBusy, onPay: payCharge, onClose: () => setCharge(null) };
  return (
    <>
      <Chips
        isOnGroupedBackground
        value={mode}
        onChange={setMode}
        options={SPLIT_MODES.map(value => ({ value, label: t(`openOrders.bill.modes.${value}`) }))}
      />
      <ScrollContent>
        {mode === "equal" && (
          <Card>
            <CountField
              label={t("openOrders.bill.shareCount")}
              value={shareCount}
              min={MIN_SHARE_COUNT}
              max={MAX_TENDER_COUNT}
              onChange={setShareCount}
            />
          </Card>
        )}
        <RowGroup>
          {unpaidItems.map(item => (
            <ListRow
              key={item.id}
              title={formatItemTitle(getUnpaidQty(item), item.name)}
              subtitle={[formatMoney(item.unitPrice), ...item.optionNames].join(" · ")}
              trailing={
                mode === "items" ? (
                  <CountStepper
                    label={item.name}
                    value={getQty(item)}
                    min={0}
                    max={getUnpaidQty(item)}
                    onChange={qty => setChosenQuantities({ ...chosenQuantities, [item.id]: qty })}
                  />
                ) : (
                  <Text variant="rowTitle">
                    {formatMoney(calculateItemTotals(business, [item], getQty).total)}
                  </Text>
                )
              }
            />
          ))}
        </RowGroup>
        <Section title={t("pos.receipt.tip")}>
          <Card>
            <Chips
              layout="inline"
              value={tipRate}
              onChange={changeTipRate}
              options={[
                { value: "0", label: t("openOrders.bill.noTip") },
                ...TIP_RATES.map(value => ({ value, label: formatPercent(value) })),
                { value: null, label: t("pos.payment.other") }
              ]}
            />
            {!tipRate && (
              <FormDecimalField
                control={form.control}
                name="tip"
                label={t("openOrders.bill.tipAmount")}
                suffix={business.currency}
                autoFocus
              />
            )}
            <Divider />
            <ReceiptRows rows={buildTotalRows(totals, business.pricesIncludeTax, workspace)} />
            {new Big(tip).gt(0) && (
              <ValueRow label={t("pos.receipt.tip")} value={formatMoney(tip)} isStrong />
            )}
          </Card>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t("pos.charge")}
          trailingLabel={formatMoney(total)}
          requiresConnection
          isDisabled={items.length === 0}
          onPress={submitForm}
        />
      </ScreenFooter>
      {charge && mode === "equal" && (
        <EqualSharesSheet {...sheetProps} total={charge.total} shareCount={shareCount} />
      )}
      {charge && mode !== "equal" && (
        <PaymentSheet
          {...sheetProps}
          cart={charge}
          customer={customer}
          onSelectCustomer={setCustomer}
        />
      )}
    </>
  );
}
