import { amountSchema, toAmountString, type TenderMethod } from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { FormDecimalField, useFormSubmission, useSchemaForm } from "../../../components/form";
import {
  Button,
  Column,
  Gutter,
  IconTile,
  ListRow,
  Row,
  Section,
  Sheet,
  Text
} from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { PricedCart } from "../cart";
import { suggestCashAmounts } from "../cashSuggestions";
import type { Payment } from "../useCheckout";

function OtherCashForm({
  total,
  onSubmit
}: {
  total: string;
  onSubmit(cashReceived: string): Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const sufficientAmountSchema = z.string().refine(amount => new Big(amount).gte(total), {
    params: { message: t("pos.payment.tooLittle", { amount: formatMoney(total) }) }
  });
  const form = useSchemaForm(z.object({ amount: amountSchema.pipe(sufficientAmountSchema) }), {});
  const { submitForm, isSubmitting } = useFormSubmission(form, ({ amount }) => onSubmit(amount));
  return (
    <>
      <FormDecimalField
        control={form.control}
        name="amount"
        label={t("pos.payment.cashReceived")}
        suffix={business.currency}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button
        label={t("pos.payment.confirmCash")}
        icon="cash"
        onPress={submitForm}
        isLoading={isSubmitting}
      />
    </>
  );
}

interface PaymentSheetProps {
  cart: PricedCart;
  isBusy: boolean;
  onPay(payment: Payment): Promise<void>;
  onClose(): void;
}

export function PaymentSheet({
  cart: { total, itemCount },
  isBusy,
  onPay,
  onClose
}: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney, formatRoundMoney } = useWorkspace();
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);

  function payWith(method: TenderMethod, cashReceived: string | null): Promise<void> {
    return onPay({
      tenders: new Big(total).eq(0) ? [] : [{ method, amount: total }],
      cashReceived: cashReceived && toAmountString(cashReceived, business.currency)
    });
  }

  return (
    <Sheet title={t("pos.payment.title")} isTitleHidden onClose={onClose}>
      <Gutter gap="lg">
        <Column align="center">
          <Text variant="secondary">{t("pos.payment.totalFor", { count: itemCount })}</Text>
          <Text variant="amount">{formatMoney(total)}</Text>
        </Column>
        {isEnteringAmount ? (
          <OtherCashForm total={total} onSubmit={amount => payWith("cash", amount)} />
        ) : (
          <Section title={t("pos.payment.cashReceived")}>
            <Button
              label={t("pos.payment.exact", { amount: formatMoney(total) })}
              icon="cash"
              isLoading={isBusy}
              onPress={() => payWith("cash", total)}
            />
            <Row gap="sm" style={styles.suggestions}>
              {suggestCashAmounts(total).map(amount => (
                <Button
                  key={amount}
                  label={formatRoundMoney(amount)}
                  variant="tonal"
                  isDisabled={isBusy}
                  style={styles.suggestion}
                  onPress={() => payWith("cash", amount)}
                />
              ))}
              <Button
                label={t("pos.payment.other")}
                variant="tonal"
                isDisabled={isBusy}
                style={styles.suggestion}
                onPress={() => setIsEnteringAmount(true)}
              />
            </Row>
          </Section>
        )}
      </Gutter>
      <ListRow
        title={t("pos.methods.card")}
        subtitle={t("pos.payment.cardHint")}
        leading={<IconTile icon="credit-card-outline" tone="blue" />}
        disabled={isBusy}
        onPress={() => payWith("card", null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexWrap: "wrap" },
  suggestion: { flexGrow: 1, paddingHorizontal: spacing.md }
});
