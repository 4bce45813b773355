import { sumDecimals, type TenderMethod } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Button, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { createPayableSchema, readTypedAmount } from "../amountInput";
import { calculateCashDue, type HandedAmounts } from "../payment";

interface PaymentFormProps {
  total: string;
  /** Cash alone asks for the amount handed over; several methods split the payment. */
  methods: TenderMethod[];
  onPay(handed: HandedAmounts): Promise<void>;
}

export function PaymentForm({ total, methods, onPay }: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const fieldSchema = createPayableSchema(business.currency).nullable();
  const form = useSchemaForm(
    z.object({ cash: fieldSchema, card: fieldSchema, account: fieldSchema }),
    { cash: null, card: null, account: null }
  );
  const typedAmounts = Object.values(useWatch({ control: form.control })).map(readTypedAmount);
  const remainder = new Big(total).minus(sumDecimals(typedAmounts));
  const isSplit = methods.length > 1;

  const { submitForm, isSubmitting } = useFormSubmission(form, async handed => {
    const cashDue = calculateCashDue(total, handed);
    if (cashDue.lt(0))
      return form.setError(handed.card ? "card" : "account", {
        message: t("pos.payment.tooMuch", { amount: formatMoney(total) })
      });
    if (cashDue.gt(handed.cash ?? 0))
      return form.setError("cash", {
        message: t("pos.payment.tooLittle", { amount: formatMoney(cashDue) })
      });
    await onPay(handed);
  });

  return (
    <>
      {methods.map((method, index) => (
        <FormDecimalField
          key={method}
          control={form.control}
          name={method}
          label={t(method === "cash" ? "pos.payment.cashReceived" : `pos.methods.${method}`)}
          suffix={business.currency}
          autoFocus={index === 0}
          onSubmitEditing={isSplit ? undefined : submitForm}
        />
      ))}
      <ValueRow
        label={t(remainder.lt(0) ? "pos.receipt.change" : "pos.payment.leftToPay")}
        value={formatMoney(remainder.abs())}
        isStrong
      />
      <Button
        label={t(isSplit ? "pos.payment.confirmSplit" : "pos.payment.confirmCash")}
        onPress={submitForm}
        isLoading={isSubmitting}
      />
    </>
  );
}
