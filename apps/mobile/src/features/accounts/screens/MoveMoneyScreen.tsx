import { amountSchema, MONEY_MOVEMENT_KINDS, moneyMovementInputSchema } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime, useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { FormAccountField } from "../components/FormAccountField";
import { useMoveMoney } from "../queries";

export function MoveMoneyScreen({ route }: ScreenProps<"MoveMoney">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { business, location, formatMoney, toCalendarDay } = useWorkspace();
  const today = toCalendarDay(useAppRuntime().clock.getNow());
  const moveMoney = useMoveMoney();
  // A deep link can name any kind.
  const kind = MONEY_MOVEMENT_KINDS.find(value => value === route.params.kind) ?? "transfer";
  const isTransfer = kind === "transfer";
  const accountKey = route.params.accountKey ?? (isTransfer ? "card" : "bank");
  const form = useSchemaForm(moneyMovementInputSchema, {
    id: useGeneratedId(),
    locationId: location.id,
    kind,
    accountKey,
    toAccountKey: isTransfer && accountKey !== "bank" ? "bank" : null,
    date: today,
    fee: null,
    note: ""
  });
  const { control } = form;
  const [amount, fee] = useWatch({ control, name: ["amount", "fee"] }).map(
    value => amountSchema.safeParse(value).data
  );
  const feeHint =
    amount && fee && new Big(fee).lt(amount)
      ? t("accounts.arrives", { amount: formatMoney(new Big(amount).minus(fee)) })
      : t("accounts.feeHint");

  return (
    <FormScreen
      title={t(`accounts.movements.${kind}.title`)}
      subtitle={t(`accounts.movements.${kind}.hint`)}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => moveMoney.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormAccountField
          control={control}
          name="accountKey"
          label={t(isTransfer ? "accounts.from" : "accounts.account")}
        />
        {isTransfer && (
          <FormAccountField control={control} name="toAccountKey" label={t("accounts.to")} />
        )}
        <FormDecimalField
          control={control}
          name="amount"
          label={t("accounts.amount")}
          suffix={business.currency}
        />
        {isTransfer && (
          <FormDecimalField
            control={control}
            name="fee"
            label={t("accounts.fee")}
            hint={feeHint}
            suffix={business.currency}
            isOptional
          />
        )}
        <FormDateField control={control} name="date" label={t("accounts.date")} maxDate={today} />
        <FormTextField control={control} name="note" label={t("accounts.note")} isOptional />
      </Card>
    </FormScreen>
  );
}
