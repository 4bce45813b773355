import { payRateInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  useSchemaForm
} from "../../../components/form";
import { Card, IconButton, ListRow, RowGroup, Section } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useLinkedDate } from "../../hr/useLinkedDate";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useChangePayRate, usePayRatesQuery, useRemovePayRate, type PayRate } from "../queries";

function RateHistory({
  membershipId,
  rates
}: {
  membershipId: string;
  rates: PayRate[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const runConfirmedAction = useConfirmedAction();
  const removeRate = useRemovePayRate(membershipId);

  function confirmRemoval(effectiveDate: string): Promise<void> {
    return runConfirmedAction({
      title: t("payroll.rate.removeTitle", { date: formatDay(effectiveDate) }),
      message: t("payroll.rate.removeMessage"),
      confirmLabel: t("payroll.deleteConfirm"),
      run: () => removeRate.mutateAsync(effectiveDate)
    });
  }

  return (
    <Section title={t("payroll.rate.history")}>
      <RowGroup>
        {rates.map(({ rate, effectiveDate }) => {
          const date = formatDay(effectiveDate);
          return (
            <ListRow
              key={effectiveDate}
              title={t("payroll.rate.perHour", { rate: formatMoney(rate) })}
              subtitle={t("payroll.rate.from", { date })}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  label={t("payroll.rate.remove", { date })}
                  requiresConnection
                  onPress={() => confirmRemoval(effectiveDate)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function PayRateScreen({ route }: ScreenProps<"PayRate">): ReactElement {
  const { t } = useTranslation();
  const { membershipId, name, date } = route.params;
  const goBack = useGoBack();
  const { currency } = useWorkspace().business;
  const changeRate = useChangePayRate(membershipId);
  const form = useSchemaForm(payRateInputSchema, { effectiveDate: useLinkedDate(date) });
  const title = t("payroll.rate.title");
  return (
    <QueryScreen title={title} query={usePayRatesQuery(membershipId)}>
      {rates => (
        <FormScreen
          title={title}
          subtitle={name}
          form={form}
          submitLabel={t("payroll.rate.save")}
          onSubmit={values => changeRate.mutateAsync(values).then(goBack)}
        >
          <Card>
            <FormDecimalField
              control={form.control}
              name="rate"
              label={t("payroll.rate.field")}
              suffix={currency}
            />
            <FormDateField
              control={form.control}
              name="effectiveDate"
              label={t("payroll.rate.effectiveDate")}
              hint={t("payroll.rate.effectiveHint")}
            />
          </Card>
          {rates.length > 0 && <RateHistory membershipId={membershipId} rates={rates} />}
        </FormScreen>
      )}
    </QueryScreen>
  );
}
