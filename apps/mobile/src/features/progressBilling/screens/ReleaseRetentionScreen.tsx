import {
  amountSchema,
  retentionReleaseInputSchema,
  toAmountString,
  type RetentionReleaseInput
} from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Chips, ValueRow } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { InvoicePreview } from "../components/InvoicePreview";
import { ScheduleGate } from "../components/ScheduleGate";
import { useReleaseRetention, type Schedule } from "../queries";

function ReleaseForm({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, formatMoney } = useWorkspace();
  const releaseRetention = useReleaseRetention(schedule.id);
  const { heldAmount } = schedule;
  const form = useSchemaForm(retentionReleaseInputSchema, {
    id: useGeneratedId(),
    amount: heldAmount
  });
  const amount =
    amountSchema.safeParse(useWatch({ control: form.control, name: "amount" })).data ?? "0";
  const halfAmount = toAmountString(new Big(heldAmount).div(2), business.currency);

  async function submitRelease(values: RetentionReleaseInput): Promise<void> {
    await releaseRetention.mutateAsync(values);
    navigation.replace("Document", { side: "sales", documentId: values.id });
  }

  return (
    <FormScreen
      title={t("progressBilling.release.title")}
      subtitle={schedule.name}
      form={form}
      submitLabel={t("documents.kinds.invoice.issue")}
      onSubmit={submitRelease}
    >
      <Card>
        <FormDecimalField
          control={form.control}
          name="amount"
          label={t("progressBilling.release.amount")}
          suffix={business.currency}
          hint={t("progressBilling.held", { amount: formatMoney(heldAmount) })}
        />
        {!new Big(halfAmount).eq(heldAmount) && (
          <Chips
            layout="inline"
            options={[
              { value: heldAmount, label: t("progressBilling.release.all") },
              { value: halfAmount, label: t("progressBilling.release.half") }
            ]}
            value={amount}
            onChange={value => form.setValue("amount", value, { shouldValidate: true })}
          />
        )}
      </Card>
      <InvoicePreview schedule={schedule} amounts={[amount]}>
        <ValueRow label={t("progressBilling.invoiceKinds.release")} value={formatMoney(amount)} />
      </InvoicePreview>
    </FormScreen>
  );
}

export function ReleaseRetentionScreen({ route }: ScreenProps<"ReleaseRetention">): ReactElement {
  return (
    <ScheduleGate projectId={route.params.projectId}>
      {schedule => <ReleaseForm schedule={schedule} />}
    </ScheduleGate>
  );
}
