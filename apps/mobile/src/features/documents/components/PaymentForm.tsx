import {
  allocatePayment,
  amountSchema,
  paymentInputSchema,
  sumDecimals,
  toAmountString,
  type DocumentSide,
  type PaymentInput
} from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Banner, Card, Icon, ListRow, RowGroup, Section, Text } from "../../../components/ui";
import { useGeneratedId } from "../../../services/appRuntime";
import { FormAccountField } from "../../accounts/components/FormAccountField";
import { useWorkspace } from "../../business/workspace";
import type { OpenAccount } from "../paymentQueries";
import { useToday } from "../../business/useToday";

/** Money that settles items, credit that settles items, or credit that is paid out. */
export type PaymentMode = "money" | "credit" | "refund";

interface PaymentFormProps {
  side: DocumentSide;
  mode: PaymentMode;
  contactId: string;
  locationId: string;
  account: OpenAccount;
  /** Selected at first. Without it, every open item is. */
  itemId?: string;
  onSubmit(input: PaymentInput): Promise<unknown>;
}

export function PaymentForm({
  side,
  mode,
  contactId,
  locationId,
  account,
  itemId,
  onSubmit
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney, formatDay } = useWorkspace();
  const today = useToday();
  const items = mode === "refund" ? [] : account.items;
  const [selectedIds, setSelectedIds] = useState(itemId ? [itemId] : items.map(item => item.id));

  function getSelectedItems(ids: string[]): OpenAccount["items"] {
    return items.filter(item => ids.includes(item.id));
  }

  function suggestAmount(ids: string[]): string | undefined {
    const openAmount = sumDecimals(getSelectedItems(ids).map(item => item.openAmount));
    const isLimitedByCredit =
      mode === "refund" || (mode === "credit" && openAmount.gt(account.credit));
    const amount = isLimitedByCredit ? new Big(account.credit) : openAmount;
    return amount.gt(0) ? toAmountString(amount, business.currency) : undefined;
  }

  const form = useSchemaForm(paymentInputSchema, {
    id: useGeneratedId(),
    contactId,
    locationId,
    accountKey: mode === "credit" ? null : "bank",
    isRefund: mode === "refund",
    amount: suggestAmount(selectedIds),
    paidOn: today,
    reference: ""
  });
  const { control } = form;
  const amount = amountSchema.safeParse(useWatch({ control, name: "amount" })).data ?? "0";
  const allocations = allocatePayment(amount, getSelectedItems(selectedIds));
  const excess = new Big(amount).minus(
    sumDecimals(allocations.map(allocation => allocation.amount))
  );
  const hasExcess = mode !== "refund" && excess.gt(0);

  function toggleItem(id: string): void {
    const ids = selectedIds.includes(id)
      ? selectedIds.filter(other => other !== id)
      : [...selectedIds, id];
    // An amount that the user has typed stays.
    if (form.getValues("amount") === suggestAmount(selectedIds) || amount === "0")
      form.setValue("amount", suggestAmount(ids) ?? "");
    setSelectedIds(ids);
  }

  return (
    <FormScreen
      title={t(`documents.payment.modes.${mode}`)}
      subtitle={account.contactName}
      form={form}
      submitLabel={t(`documents.payment.submit.${mode}`)}
      isSubmitDisabled={mode === "credit" && hasExcess}
      onSubmit={values => onSubmit({ ...values, allocations })}
    >
      <Card>
        <FormDecimalField
          control={control}
          name="amount"
          label={t("documents.payment.amount")}
          hint={
            mode === "money"
              ? undefined
              : t("documents.payment.creditAvailable", { amount: formatMoney(account.credit) })
          }
          suffix={business.currency}
        />
        {hasExcess && (
          <Banner
            tone="amber"
            icon="wallet-outline"
            message={t(
              mode === "money" ? "documents.payment.excess" : "documents.payment.creditExcess",
              { amount: formatMoney(excess) }
            )}
          />
        )}
        {mode !== "credit" && (
          <FormAccountField
            control={control}
            name="accountKey"
            label={t(
              (side === "sales") === (mode === "money")
                ? "documents.payment.paidInto"
                : "documents.payment.paidFrom"
            )}
          />
        )}
        <FormDateField
          control={control}
          name="paidOn"
          label={t("documents.payment.date")}
          maxDate={today}
        />
        <FormTextField
          control={control}
          name="reference"
          label={t("documents.payment.reference")}
          isOptional
        />
      </Card>
      {items.length > 0 && (
        <Section title={t("documents.payment.settles")}>
          <RowGroup>
            {items.map(item => {
              const isSelected = selectedIds.includes(item.id);
              const allocation = allocations.find(candidate => candidate.itemId === item.id);
              return (
                <ListRow
                  key={item.id}
                  role="checkbox"
                  aria-checked={isSelected}
                  title={item.number}
                  subtitle={t("documents.payment.itemDue", {
                    amount: formatMoney(item.openAmount),
                    date: formatDay(item.dueDate)
                  })}
                  leading={
                    <Icon
                      name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
                      color={isSelected ? "primary" : "textSecondary"}
                    />
                  }
                  trailing={
                    allocation ? (
                      <Text variant="rowTitle">{formatMoney(allocation.amount)}</Text>
                    ) : null
                  }
                  onPress={() => toggleItem(item.id)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
}
