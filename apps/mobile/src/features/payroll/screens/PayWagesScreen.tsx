import { wagePaymentInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormDateField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Text } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { FormAccountField } from "../../accounts/components/FormAccountField";
import { useToday } from "../../business/useToday";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { RunSummaryCard } from "../components/RunSummaryCard";
import { usePayPayrollRun, usePayrollRunQuery } from "../queries";

export function PayWagesScreen({ route }: ScreenProps<"PayWages">): ReactElement {
  const { t } = useTranslation();
  const { runId } = route.params;
  const goBack = useGoBack();
  const today = useToday();
  const payRun = usePayPayrollRun(runId);
  const form = useSchemaForm(wagePaymentInputSchema, { accountKey: "bank", date: today });
  const title = t("payroll.markPaid");
  return (
    <QueryScreen title={title} query={usePayrollRunQuery(runId)}>
      {run => (
        <FormScreen
          title={title}
          form={form}
          submitLabel={t("payroll.recordPayment")}
          onSubmit={values => payRun.mutateAsync(values).then(goBack)}
        >
          <RunSummaryCard run={run} />
          <Card>
            <FormAccountField
              control={form.control}
              name="accountKey"
              label={t("payroll.paidFrom")}
            />
            <FormDateField
              control={form.control}
              name="date"
              label={t("payroll.paidOn")}
              maxDate={today}
            />
          </Card>
          <Text variant="secondary">{t("payroll.paymentHint")}</Text>
        </FormScreen>
      )}
    </QueryScreen>
  );
}
