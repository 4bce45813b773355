import type { TenderMethod } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Column,
  Divider,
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
import type { Cart, PricedCart } from "../cart";
import { suggestCashAmounts } from "../cashSuggestions";
import { METHOD_STYLES, buildPayment, type Payment, type HandedAmounts } from "../payment";
import { CustomerPicker } from "./CustomerPicker";
import { PaymentForm } from "./PaymentForm";

interface CashOptionsProps {
  total: string;
  isBusy: boolean;
  onPay(cashReceived: string): void;
  onEnterAmount(): void;
}

function CashOptions({ total, isBusy, onPay, onEnterAmount }: CashOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRoundMoney } = useWorkspace();
  const buttonProps = { variant: "tonal", isDisabled: isBusy, style: styles.suggestion } as const;
  return (
    <Section title={t("pos.payment.cashReceived")}>
      <Button
        label={t("pos.payment.exact", { amount: formatMoney(total) })}
        icon="cash"
        isLoading={isBusy}
        onPress={() => onPay(total)}
      />
      <Row gap="sm" style={styles.suggestions}>
        {suggestCashAmounts(total).map(amount => (
          <Button
            key={amount}
            {...buttonProps}
            label={formatRoundMoney(amount)}
            onPress={() => onPay(amount)}
          />
        ))}
        <Button {...buttonProps} label={t("pos.payment.other")} onPress={onEnterAmount} />
      </Row>
    </Section>
  );
}

interface PaymentSheetProps {
  cart: Pick<PricedCart, "total" | "itemCount">;
  customer: Cart["customer"];
  onSelectCustomer(customer: Cart["customer"]): void;
  isBusy: boolean;
  onPay(payment: Payment): Promise<void>;
  onClose(): void;
}

export function PaymentSheet({
  cart: { total, itemCount },
  customer,
  onSelectCustomer,
  isBusy,
  onPay,
  onClose
}: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney, hasPermission } = useWorkspace();
  const [typedMethods, setTypedMethods] = useState<TenderMethod[] | null>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);

  function payWith(handed: HandedAmounts): Promise<void> {
    return onPay(buildPayment(total, handed, business.currency));
  }

  if (isPickingCustomer)
    return (
      <CustomerPicker onSelect={onSelectCustomer} onClose={() => setIsPickingCustomer(false)} />
    );
  return (
    <Sheet title={t("pos.payment.title")} isTitleHidden onClose={onClose}>
      <Gutter gap="lg">
        <Column align="center">
          <Text variant="secondary">{t("pos.payment.totalFor", { count: itemCount })}</Text>
          <Text variant="amount">{formatMoney(total)}</Text>
        </Column>
        {typedMethods ? (
          <Column gap="md">
            <PaymentForm total={total} methods={typedMethods} onPay={payWith} />
            <Button
              label={t("pos.payment.back")}
              variant="plain"
              isDisabled={isBusy}
              onPress={() => setTypedMethods(null)}
            />
          </Column>
        ) : (
          <CashOptions
            total={total}
            isBusy={isBusy}
            onPay={cash => payWith({ cash })}
            onEnterAmount={() => setTypedMethods(["cash"])}
          />
        )}
      </Gutter>
      {!typedMethods && (
        <>
          <ListRow
            title={t("pos.methods.card")}
            subtitle={t("pos.payment.cardHint")}
            leading={<IconTile {...METHOD_STYLES.card} />}
            disabled={isBusy}
            onPress={() => payWith({ card: total })}
          />
          <Divider isInset />
          {hasPermission("contacts.view") && (
            <>
              <ListRow
                title={t("pos.methods.account")}
                subtitle={
                  customer
                    ? t("pos.payment.accountHint", { name: customer.name })
                    : t("pos.payment.chooseCustomer")
                }
                leading={<IconTile {...METHOD_STYLES.account} />}
                disabled={isBusy}
                onPress={() =>
                  customer ? payWith({ account: total }) : setIsPickingCustomer(true)
                }
              />
              <Divider isInset />
            </>
          )}
          <ListRow
            title={t("pos.payment.split")}
            subtitle={t(customer ? "pos.payment.splitWithAccountHint" : "pos.payment.splitHint")}
            leading={<IconTile icon="call-split" tone="amber" />}
            disabled={isBusy}
            onPress={() =>
              setTypedMethods(customer ? ["cash", "card", "account"] : ["cash", "card"])
            }
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexWrap: "wrap" },
  suggestion: { flexGrow: 1, paddingHorizontal: spacing.md }
});
